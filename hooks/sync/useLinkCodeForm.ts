import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { convertDigits } from '@/lib/i18n/digits';
import { groupCharacters, parseLinkCode, type LinkCodeProblem } from '@/lib/sync/linkCode';

export type LinkCodeFormState = ReturnType<typeof useLinkCodeForm>;

export function useLinkCodeForm(onLinked: () => void) {
  const { clipboard, logger, sync } = useServices();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<LinkCodeProblem | { code: 'failed' } | null>(null);
  const linkMutation = useMutation({
    mutationFn: sync.linkDevice,
    onError(error) {
      logger.warn('Linking the device failed', error);
      setProblem({ code: 'failed' });
    },
  });
  const pasteMutation = useMutation({ mutationFn: () => clipboard.readText(), onSuccess: changeCode });

  function changeCode(text: string) {
    // Groups of Arabic-Indic digits would be displayed from right to left.
    setCode(convertDigits(text, 'western'));
    setProblem(null);
  }

  function submitCode() {
    // A refused code is easier to compare in the form that the other device shows.
    setCode(groupCharacters(code.toUpperCase()));
    const result = parseLinkCode(code);
    if ('problem' in result) setProblem(result.problem);
    else linkMutation.mutate(result.syncKey, { onSuccess: onLinked });
  }

  return {
    code,
    problem,
    isLinking: linkMutation.isPending,
    changeCode,
    pasteCode: () => pasteMutation.mutate(),
    submitCode,
  };
}
