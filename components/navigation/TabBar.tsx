import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarButton } from '@/components/ui/BarButton';
import { SIDE_RAIL_WIDTH, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const TABS = [
  { routeName: 'index', labelKey: 'screens.home', icon: House },
  { routeName: 'library', labelKey: 'screens.library', icon: LibraryBig },
  { routeName: 'search', labelKey: 'screens.search', icon: Search },
  { routeName: 'my-books', labelKey: 'screens.myBooks', icon: Heart },
] as const;

/** A bottom bar on a phone, and a rail on the starting side of a wide window. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isWide, insets } = useWindowLayout();
  const activeRouteName = state.routes[state.index]?.name;
  const layoutStyle = isWide
    ? [styles.rail, { paddingTop: insets.top + SPACING.xxl }]
    : [styles.bar, { paddingBottom: insets.bottom }];

  function selectTab(routeName: string) {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== activeRouteName) navigation.navigate(routeName, undefined, { merge: true });
  }

  return (
    <View role="tablist" style={[layoutStyle, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      {TABS.map(({ routeName, labelKey, icon }) => (
        <BarButton
          key={routeName}
          role="tab"
          icon={icon}
          label={t(labelKey)}
          isActive={routeName === activeRouteName}
          aria-selected={routeName === activeRouteName}
          onPress={() => selectTab(routeName)}
          style={!isWide && styles.barItem}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  barItem: { flex: 1 },
  rail: { width: SIDE_RAIL_WIDTH, gap: SPACING.sm, borderEndWidth: 1 },
});
