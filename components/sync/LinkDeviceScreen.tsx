import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { BackButton } from '@/components/navigation/BackButton';
import { navigateBack } from '@/components/navigation/routes';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { useLinkCodeForm } from '@/hooks/sync/useLinkCodeForm';
import { useToast } from '@/hooks/useToast';

import { LinkCodeForm } from './LinkCodeForm';
import { LinkCodePanel } from './LinkCodePanel';

const SEGMENTS = ['ownCode', 'enterCode'] as const;

export function LinkDeviceScreen() {
  const { t } = useTranslation('sync');
  const showToast = useToast();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('ownCode');
  // Held here, so that a partly typed code survives a look at the other segment.
  const form = useLinkCodeForm(() => {
    showToast({ message: t('link.linked') });
    navigateBack();
  });
  const options = SEGMENTS.map((value) => ({ value, label: t(`link.segments.${value}`) }));

  return (
    <Screen>
      <ScreenHeader title={t('link.title')} leading={<BackButton />} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScreenScrollView contentContainerStyle={styles.content}>
          <SegmentedControl options={options} value={segment} onChange={setSegment} />
          {segment === 'ownCode' ? <LinkCodePanel /> : <LinkCodeForm form={form} />}
        </ScreenScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.lg },
});
