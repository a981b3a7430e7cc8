import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { navigateBack } from '@/components/navigation/routes';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLinkCodeForm } from '@/hooks/sync/useLinkCodeForm';
import { useSyncState } from '@/hooks/sync/useSync';
import { useToast } from '@/hooks/useToast';
import { isSyncActive } from '@/lib/sync/syncStatus';

import { LinkCodeForm } from './LinkCodeForm';
import { LinkCodePanel } from './LinkCodePanel';

const SEGMENTS = ['ownCode', 'enterCode'] as const;

export function LinkDeviceScreen() {
  const { t } = useTranslation('sync');
  const showToast = useToast();
  const { status } = useSyncState();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('ownCode');
  // Held here, so that a partly typed code survives a look at the other segment.
  const form = useLinkCodeForm(() => {
    showToast({ message: t('link.linked') });
    navigateBack();
  });
  const options = SEGMENTS.map((value) => ({ value, label: t(`link.segments.${value}`) }));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {/* The key resets the scroll offset when the code appears at the top of the page. */}
      <SettingsPage key={String(isSyncActive(status))} title={t('link.title')}>
        <SegmentedControl options={options} value={segment} onChange={setSegment} />
        {segment === 'ownCode' ? <LinkCodePanel /> : <LinkCodeForm form={form} />}
      </SettingsPage>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
