import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing' | 'titleColor'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps) {
  const icon = ICONS[rowProps.role][isChecked ? 'checked' : 'unchecked'];

  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      titleColor={isChecked ? 'accent' : 'textPrimary'}
      trailing={<Icon icon={icon} size={22} color={isChecked ? 'accent' : 'textSecondary'} />}
    />
  );
}
