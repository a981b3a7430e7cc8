import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useToast } from './useToast';

/** Reports each failed mutation that has no `onError` of its own. */
export function useMutationErrorToast(): void {
  const { t } = useTranslation();
  const { logger } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();

  useEffect(() => {
    return queryClient.getMutationCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error' || event.mutation.options.onError) return;
      logger.warn('Mutation failed', event.action.error);
      showToast({ message: t('errors.actionFailed') });
    });
  }, [queryClient, logger, showToast, t]);
}
