import { createContext } from 'react';

/** False inside a `Screen` that leaves padding and scrolling to its children. */
export const ScreenPaddingContext = createContext(true);
