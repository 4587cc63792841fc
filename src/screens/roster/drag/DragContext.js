import { createContext } from 'react';

/** Holds the value of `useRosterDrag`. It never changes, so reading it causes no render. */
export const DragContext = createContext(null);
