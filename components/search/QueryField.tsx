import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { InputBoxProps } from '@/components/ui/InputBox';
import { SearchField } from '@/components/ui/SearchField';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useCaretEditing } from '@/hooks/search/useCaretEditing';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MAX_QUERY_LENGTH } from '@/lib/search/searchPages';

import { CopticLetterPanel } from './CopticLetterPanel';

/** Alpha and omega, as the icon of the Coptic letter panel. */
const PANEL_SYMBOL = 'ⲁⲱ';
const PANEL_SYMBOL_SCALE = 1.2;

interface QueryFieldProps extends Pick<InputBoxProps, 'label' | 'value' | 'onChangeText' | 'autoFocus'> {
  onSubmit?: () => void;
}

/** The full-text search field and, below it, its panel of Coptic letters. The parent sets the gap between them. */
export function QueryField({ onSubmit, ...fieldProps }: QueryFieldProps) {
  const { t } = useTranslation(['search', 'common']);
  const { isStacked } = useWindowLayout();
  const { colors } = useTheme();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const editing = useCaretEditing(fieldProps.value, fieldProps.onChangeText, MAX_QUERY_LENGTH);

  function togglePanel() {
    if (!isPanelOpen) Keyboard.dismiss();
    setIsPanelOpen(!isPanelOpen);
  }

  const panelToggle = (
    <Touchable aria-label={t('letters.toggle')} aria-expanded={isPanelOpen} onPress={togglePanel} style={styles.toggle}>
      <View style={[styles.toggleFace, isPanelOpen && { backgroundColor: colors.accentContainer }]}>
        <AppText color="accent" scale={PANEL_SYMBOL_SCALE} align="center" maxFontSizeMultiplier={1}>
          {PANEL_SYMBOL}
        </AppText>
      </View>
    </Touchable>
  );

  return (
    <>
      <SearchField
        {...fieldProps}
        {...editing.inputProps}
        placeholder={isStacked ? t('common:screens.search') : fieldProps.label}
        maxLength={MAX_QUERY_LENGTH}
        onSubmitEditing={onSubmit}
        trailing={panelToggle}
      />
      {isPanelOpen && <CopticLetterPanel onInsert={editing.insertCharacter} onDelete={editing.deleteCharacter} />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: SPACING.xs },
  toggleFace: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.tile },
});
