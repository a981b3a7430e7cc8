import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import type { LinkCodeFormState } from '@/hooks/sync/useLinkCodeForm';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { LINK_CODE_LENGTH } from '@/lib/sync/linkCode';

import { LinkSteps } from './LinkSteps';

/** Three lines of unscaled text, which hold a whole code. */
const INPUT_HEIGHT = 88;

export function LinkCodeForm({ form }: { form: LinkCodeFormState }) {
  const { t } = useTranslation('sync');
  const { fontScale } = useWindowLayout();

  function getErrorMessage(): string | undefined {
    if (form.problem === null) return undefined;
    if (form.problem.code === 'mistyped') return t('link.mistyped');
    if (form.problem.code === 'failed') return t('link.failed');
    return t('link.wrongLength', { length: form.problem.length, expectedLength: LINK_CODE_LENGTH });
  }

  return (
    <>
      <TextField
        label={t('link.codeLabel')}
        value={form.code}
        errorMessage={getErrorMessage()}
        multiline
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={form.changeCode}
        onSubmitEditing={form.submitCode}
        style={[styles.input, { minHeight: INPUT_HEIGHT * fontScale }]}
      />
      <View style={styles.actions}>
        <Button
          icon={ClipboardPaste}
          label={t('link.paste')}
          variant="outline"
          onPress={form.pasteCode}
          style={styles.action}
        />
        <Button label={t('link.submit')} isLoading={form.isLinking} onPress={form.submitCode} style={styles.action} />
      </View>
      <Notice icon={Merge} title={t('link.merge.title')} message={t('link.merge.message')} />
      <LinkSteps steps={[t('link.steps.enableSync'), t('link.steps.openScreen'), t('link.steps.revealCode')]} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { letterSpacing: 1, textAlign: 'left', writingDirection: 'ltr' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
