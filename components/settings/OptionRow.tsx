import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { SelectionProps } from '@/components/ui/selection';

interface OptionRowProps<Value extends string> extends SelectionProps<Value> {
  icon: LucideIcon;
  title: string;
}

/** Shows a setting's value, and opens a sheet of its options. */
export function OptionRow<Value extends string>({ icon, title, ...selection }: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);

  return (
    <>
      <ListRow icon={icon} title={title} value={selectedOption?.label} hasChevron onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...selection} title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}
