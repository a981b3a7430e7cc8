import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/navigation/TabBar';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export default function TabsLayout() {
  const { isWide } = useWindowLayout();

  // `left` puts the rail first in a flex row, which is the starting side in either direction.
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    />
  );
}
