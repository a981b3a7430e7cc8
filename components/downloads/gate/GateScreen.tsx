import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/navigation/BackButton';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';

/** The frame of each state that the Reader shows in place of its pages. */
export function GateScreen({ children }: { children?: ReactNode }) {
  return (
    <Screen>
      <View style={styles.header}>
        <BackButton />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
