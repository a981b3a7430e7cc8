import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  /** The row's current value or count. Large text moves it below the title. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  value,
  trailing,
  hasChevron,
  ...containerProps
}: ListRowProps) {
  const { isStacked } = useWindowLayout();
  const Container = containerProps.onPress ? Touchable : View;
  const valueText = value !== undefined && (
    <AppText
      variant="secondary"
      color="textSecondary"
      align={isStacked ? 'start' : 'end'}
      style={!isStacked && styles.value}
    >
      {value}
    </AppText>
  );

  return (
    <Container {...containerProps} style={styles.row}>
      {icon && !isStacked && <IconTile icon={icon} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textSecondary" isDirectional />
        </View>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '35%' },
  chevron: { marginStart: -SPACING.sm },
});
