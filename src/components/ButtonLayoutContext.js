import { createContext } from 'react';

/** The style that a container gives its buttons, however deeply components wrap them. */
export const ButtonLayoutContext = createContext(null);
