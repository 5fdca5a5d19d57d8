import { createContext } from 'react';

import type { ThemeName } from './colors';

export const ThemeContext = createContext<ThemeName>('light');
