import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { SelectionProps } from '@/components/ui/selection';
import { SORT_ORDERS, type SortOrder } from '@/lib/catalog/libraryEntries';

export function SortButton({ value, onChange }: Omit<SelectionProps<SortOrder>, 'options'>) {
  const { t } = useTranslation('catalog');
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`sort.orders.${value}`);
  const options = SORT_ORDERS.map((order) => ({
    value: order,
    label: t(`sort.orders.${order}`),
    description: t(`sort.descriptions.${order}`),
  }));

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Button
        variant="text"
        size="small"
        icon={ArrowUpDown}
        label={label}
        aria-label={t('sort.label', { order: label })}
        onPress={openSheet}
      />
      {isOpen && (
        <OptionSheet
          title={t('sort.heading')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
