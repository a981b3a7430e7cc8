import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { PageText } from '@/lib/search/fetchPageTexts';

import { SnippetText } from './SnippetText';

interface HitRowProps {
  hit: PageText;
  query: string;
  onPress: () => void;
}

export function HitRow({ hit, query, onPress }: HitRowProps) {
  const { t } = useTranslation();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <AppText variant="secondaryStrong" color="accent">
        {t('page', { page: hit.page })}
      </AppText>
      <SnippetText pageText={hit.text} query={query} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: SPACING.md },
});
