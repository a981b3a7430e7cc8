import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useAutosavedText, type AutosaveOptions } from '@/hooks/annotations/useAutosavedText';

interface AnnotationFormProps extends AutosaveOptions {
  label: string;
  invalidMessage?: string;
  inputProps: Pick<TextInputProps, 'maxLength' | 'multiline' | 'placeholder' | 'style'>;
  onSaved: () => void;
}

/** The field and Save button of a note or a bookmark label. Closing its sheet also saves. */
export function AnnotationForm({
  label,
  invalidMessage,
  inputProps,
  onSaved,
  ...autosaveOptions
}: AnnotationFormProps) {
  const { t } = useTranslation();
  const { text, setText, submitText } = useAutosavedText(autosaveOptions);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = autosaveOptions.isValid(text);

  function submitForm() {
    setWasSubmitted(true);
    if (isValid) submitText(text, onSaved);
  }

  return (
    <>
      <TextField
        {...inputProps}
        autoFocus
        label={label}
        variant={inputProps.multiline ? 'bookText' : 'body'}
        value={text}
        errorMessage={wasSubmitted && !isValid ? invalidMessage : undefined}
        onChangeText={setText}
        onSubmitEditing={inputProps.multiline ? undefined : submitForm}
      />
      <Button label={t('actions.save')} onPress={submitForm} />
    </>
  );
}
