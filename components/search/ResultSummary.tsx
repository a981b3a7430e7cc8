import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { SearchResult } from '@/lib/search/searchPages';

/** Counts the matching pages, and says so if the hit limits left some out. */
export function ResultSummary({ result }: { result: SearchResult }) {
  const { t } = useTranslation('search');
  const hitCount = result.books.reduce((sum, { hits }) => sum + hits.length, 0);
  const count = result.totalPageCount;
  const truncationKey = result.isCountPartial ? 'results.truncatedAtLeast' : 'results.truncated';

  return (
    <View role="status" aria-live="polite" collapsable={false}>
      <AppText variant="secondary" color="textSecondary">
        {hitCount < count ? t(truncationKey, { hitCount, pageCount: count }) : t('results.pageCount', { count })}
      </AppText>
    </View>
  );
}
