import { createContext } from 'react';

import { typography } from '../constants/theme';

/** The text styles for the script of the current language. */
export const TypographyContext = createContext(typography);
