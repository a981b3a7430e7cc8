import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/navigation/BackButton';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { AppText } from '@/components/ui/AppText';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';

interface TitledProps {
  title: string;
  children: ReactNode;
}

/** The frame of Settings and of each page under it. */
export function SettingsPage({ title, children }: TitledProps) {
  return (
    <Screen>
      <ScreenHeader title={title} leading={<BackButton />} />
      <ScreenScrollView contentContainerStyle={styles.page}>{children}</ScreenScrollView>
    </Screen>
  );
}

export function SettingsSection({ title, children }: TitledProps) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color="accent">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.xl, paddingTop: SPACING.xs },
  section: { gap: SPACING.sm },
});
