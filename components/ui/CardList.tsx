import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface CardListItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row's slice of a card. Virtualized lists render it directly. */
export function CardListItem({ index, itemCount, children }: CardListItemProps) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <View style={[styles.item, colorStyle, index === 0 && styles.first, index === itemCount - 1 && styles.last]}>
      {index > 0 && <View style={[styles.divider, { backgroundColor: colors.outline }]} />}
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function CardList({ children, ...viewProps }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <CardListItem key={row.key} index={index} itemCount={rows.length}>
          {row}
        </CardListItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderStartWidth: 1, borderEndWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
  divider: { height: 1, marginHorizontal: SPACING.md },
});
