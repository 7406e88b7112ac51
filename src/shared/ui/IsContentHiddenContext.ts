import { createContext } from 'react';

/** True for the components beneath the lock screen, which stay mounted but must announce nothing. */
export const IsContentHiddenContext = createContext(false);
