import { ServicesContext } from '@/context/ServicesContext';
import type { AppServices } from '@/lib/appServices';

import { useRequiredContext } from './useRequiredContext';

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}
