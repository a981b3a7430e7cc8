import { memo } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getFontFamily } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { createSnippet } from '@/lib/search/createSnippet';
import { splitSnippetSpans } from '@/lib/search/snippetSpans';

interface SnippetTextProps {
  pageText: string;
  query: string;
}

/** The excerpt of `pageText` around `query`. It is memoized because locating the match folds the whole page. */
export const SnippetText = memo(function SnippetText({ pageText, query }: SnippetTextProps) {
  const { colors } = useTheme();
  const spans = splitSnippetSpans(createSnippet(pageText, query));
  const highlightStyle = { backgroundColor: colors.highlight };

  return (
    <AppText variant="bookText" align="script" plainText={spans.map(({ text }) => text).join('')}>
      {spans.map(({ text, script, isHighlighted }, index) => {
        // Only Latin text turns bold: the connecting strokes of two Arabic weights do not line up.
        const variant = isHighlighted && script === 'latin' ? 'bookTitle' : 'bookText';
        return (
          <Text key={index} style={[{ fontFamily: getFontFamily(variant, script) }, isHighlighted && highlightStyle]}>
            {text}
          </Text>
        );
      })}
    </AppText>
  );
});
