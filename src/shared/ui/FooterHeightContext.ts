import { createContext } from 'react';

/** Receives the footer height of the focused screen, including the bottom inset, or 0 for none. */
export const FooterHeightContext = createContext<(height: number) => void>(() => {});
