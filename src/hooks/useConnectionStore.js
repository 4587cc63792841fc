import { createContext, useContext } from 'react';

import { createConnectionStore } from '../stores/connectionStore';

export const ConnectionStoreContext = createContext(createConnectionStore());

export function useConnectionStore() {
  return useContext(ConnectionStoreContext);
}
