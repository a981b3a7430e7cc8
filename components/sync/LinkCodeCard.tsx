import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { useOnLeave } from '@/hooks/useOnLeave';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { LinkCodeGrid } from './LinkCodeGrid';

/** The code is a secret: it is read only on request, and masked again when the app leaves the foreground. */
export function LinkCodeCard() {
  const { t } = useTranslation('sync');
  const { clipboard, sync } = useServices();
  const showToast = useToast();
  const { data: code, mutate: revealCode, reset: maskCode } = useMutation({ mutationFn: sync.getLinkCode });
  const { mutate: copyCode } = useMutation({
    mutationFn: (text: string) => clipboard.writeText(text),
    onSuccess: () => showToast({ message: t('link.copied') }),
  });
  useOnLeave(maskCode);

  return (
    <Card style={styles.card}>
      <LinkCodeGrid code={code} />
      {code === undefined ? (
        <Button icon={Eye} label={t('link.reveal')} onPress={() => revealCode()} />
      ) : (
        <Button icon={Copy} label={t('link.copy')} variant="outline" onPress={() => copyCode(code)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
});
