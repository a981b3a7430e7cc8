import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps extends Omit<InputBoxProps, 'hasError'> {
  errorMessage?: string;
}

/** An input with a visible label, its error below it, and a character counter if it has a `maxLength`. */
export function TextField({ errorMessage, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const { label, value, maxLength } = inputProps;

  // On a phone, the `alert` role announces nothing by itself.
  useEffect(() => {
    if (errorMessage !== undefined) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText aria-hidden variant="secondaryStrong" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {maxLength !== undefined && (
          <AppText variant="caption" color={value.length < maxLength ? 'textSecondary' : 'error'}>
            {t('characterCount', { length: value.length, maxLength })}
          </AppText>
        )}
      </View>
      <InputBox {...inputProps} hasError={errorMessage !== undefined} />
      {errorMessage !== undefined && (
        <AppText role="alert" variant="secondary" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
