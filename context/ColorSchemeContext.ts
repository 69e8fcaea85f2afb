import { createContext } from 'react';

import type { ColorScheme } from '@/lib/colors';

/** The scheme in effect: the user's choice, or the system's. */
export const ColorSchemeContext = createContext<ColorScheme>('light');
