import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from './CardList';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuButtonProps {
  /** The name of the item that the actions apply to. */
  title: string;
  subtitle?: string;
  actions: MenuAction[];
}

/** The "more" button of a row, with the sheet of actions that it opens. */
export function MenuButton({ title, subtitle, actions }: MenuButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: MenuAction) {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('actions.moreOptions', { name: title })}
        variant="plain"
        color="textSecondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} subtitle={subtitle} onClose={() => setIsOpen(false)}>
          <CardList>
            {actions.map((action) => (
              <ListRow
                key={action.label}
                icon={action.icon}
                title={action.label}
                titleColor={action.isDestructive ? 'error' : 'textPrimary'}
                onPress={() => runAction(action)}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}
