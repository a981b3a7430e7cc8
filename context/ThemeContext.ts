import { createContext } from 'react';

import type { ThemeName } from '@/lib/settings/settings';

/** The Reader provides its own theme. `null` follows the system's light or dark appearance. */
export const ThemeContext = createContext<ThemeName | null>(null);
