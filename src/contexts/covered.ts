import { createContext } from 'react';

/** True while the app lock hides the screens. Sheets float above everything, so they hide themselves. */
export const CoveredContext = createContext(false);
