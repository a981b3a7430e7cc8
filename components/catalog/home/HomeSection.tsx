import type { ComponentProps, PropsWithChildren } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';

export function HomeSection({ children, ...headerProps }: PropsWithChildren<ComponentProps<typeof SectionHeader>>) {
  return (
    <View role="region" aria-label={headerProps.title}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}
