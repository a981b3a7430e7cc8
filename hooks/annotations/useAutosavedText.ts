import { useMutation } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnLeave } from '@/hooks/useOnLeave';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

export interface AutosaveOptions {
  initialText: string;
  /** Text that fails this check is not saved. */
  isValid: (text: string) => boolean;
  savedMessage: string;
  saveText: (text: string) => Promise<void>;
}

/** Holds an editor's text, and saves a changed, valid one when the editor closes or the app leaves the foreground. */
export function useAutosavedText({ initialText, isValid, savedMessage, saveText }: AutosaveOptions) {
  const { t } = useTranslation(['annotations', 'common']);
  const { logger } = useServices();
  const showToast = useToast();
  const [text, setText] = useState(initialText);
  const submittedTextRef = useRef<string | null>(initialText);

  const saveMutation = useMutation({
    // Mutations of one scope run in order.
    scope: { id: useId() },
    mutationFn: saveText,
    onSuccess: () => showToast({ message: savedMessage }),
    onError(error, failedText) {
      logger.warn('Saving an annotation failed', error);
      submittedTextRef.current = null;
      const retryAction = { label: t('common:actions.retry'), onPress: () => submitText(failedText) };
      showToast({ message: t('saveFailed'), action: retryAction, isPersistent: true });
    },
  });

  function submitText(newText: string, onSaved?: () => void) {
    if (newText === submittedTextRef.current) return onSaved?.();
    submittedTextRef.current = newText;
    saveMutation.mutate(newText, { onSuccess: onSaved });
  }

  useOnLeave(() => {
    if (isValid(text)) submitText(text);
  });

  return { text, setText, submitText };
}
