import Delete from 'lucide-react-native/icons/delete';
import Space from 'lucide-react-native/icons/space';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useIsKeyboardVisible } from '@/hooks/search/useIsKeyboardVisible';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** The 32 letters of the Bohairic alphabet. Search ignores case and marks, so neither has a key. */
const COPTIC_LETTERS = [...'ⲁⲃⲅⲇⲉⲋⲍⲏⲑⲓⲕⲗⲙⲛⲝⲟⲡⲣⲥⲧⲩⲫⲭⲯⲱϣϥϧϩϫϭϯ'];

/** Seven keys of the minimum touch size fit a window of 320 dp, if they extend into its gutters. */
const PHONE_COLUMN_COUNT = 7;
const TABLET_COLUMN_COUNT = 12;

/** Half the gap between two keys. It lies inside their touch targets. */
const KEY_INSET = 2;
/** A letter of this size fills its key, so it does not also follow the system's text size. */
const LETTER_SCALE = 1.6;

interface PanelKeyProps extends TouchableProps {
  children: ReactNode;
}

function PanelKey({ style, children, ...touchableProps }: PanelKeyProps) {
  const { colors } = useTheme();

  return (
    <Touchable {...touchableProps} style={[styles.key, style]}>
      <View style={[styles.keyFace, { backgroundColor: colors.surface }]}>{children}</View>
    </Touchable>
  );
}

interface CopticLetterPanelProps {
  onInsert: (character: string) => void;
  onDelete: () => void;
}

/** A grid of Coptic letters. Above the system keyboard, or in a short window, it is one scrolling row. */
export function CopticLetterPanel({ onInsert, onDelete }: CopticLetterPanelProps) {
  const { t } = useTranslation('search');
  const { DirectionView } = useServices();
  const { colors } = useTheme();
  const { isWide, isShort } = useWindowLayout();
  const columnCount = isWide ? TABLET_COLUMN_COUNT : PHONE_COLUMN_COUNT;
  const isSingleRow = useIsKeyboardVisible() || isShort;
  const gridStyle = [styles.grid, { minWidth: columnCount * MIN_TOUCH_SIZE + 2 * KEY_INSET }];
  // The columns total just under 100%, so that rounding cannot wrap the last key of a row.
  const keyStyle = !isSingleRow && ({ width: `${99.9 / columnCount}%` } as const);

  const letterKeys = COPTIC_LETTERS.map((letter) => (
    <PanelKey key={letter} onPress={() => onInsert(letter)} style={keyStyle}>
      <AppText scale={LETTER_SCALE} align="center" maxFontSizeMultiplier={1}>
        {letter}
      </AppText>
    </PanelKey>
  ));

  return (
    <DirectionView
      direction="ltr"
      style={[styles.panel, !isSingleRow && gridStyle, { backgroundColor: colors.surfaceVariant }]}
    >
      {isSingleRow ? (
        <ScrollView horizontal keyboardShouldPersistTaps="always">
          {letterKeys}
        </ScrollView>
      ) : (
        letterKeys
      )}
      <PanelKey aria-label={t('letters.space')} onPress={() => onInsert(' ')} style={!isSingleRow && styles.spaceKey}>
        <Icon icon={Space} color="textSecondary" />
      </PanelKey>
      <PanelKey aria-label={t('letters.delete')} onPress={onDelete} style={keyStyle}>
        <Icon icon={Delete} color="textSecondary" />
      </PanelKey>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', padding: KEY_INSET, borderRadius: RADIUS.card },
  grid: { flexWrap: 'wrap', alignSelf: 'center', width: '100%' },
  key: { minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: KEY_INSET },
  spaceKey: { flexGrow: 1 },
  keyFace: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
});
