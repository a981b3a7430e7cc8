import type { SheetBaseProps } from '@/context/SheetContext';

import { CardList } from './CardList';
import { ChoiceRow } from './ChoiceRow';
import type { SelectionProps } from './selection';
import { Sheet } from './Sheet';

type OptionSheetProps<Value extends string> = SheetBaseProps & SelectionProps<Value>;

/** Selects one option and closes. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectOption(selectedValue: Value) {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <CardList role="radiogroup">
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            role="radio"
            title={option.label}
            subtitle={option.description}
            isChecked={option.value === value}
            onPress={() => selectOption(option.value)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
