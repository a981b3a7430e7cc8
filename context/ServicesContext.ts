import { createContext } from 'react';

import type { AppServices } from '@/lib/appServices';

export const ServicesContext = createContext<AppServices | null>(null);
ServicesContext.displayName = 'ServicesContext';
