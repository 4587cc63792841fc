import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export function useIsScreenReaderEnabled() {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.subscribe(setIsEnabled), [screenReader]);
  return isEnabled;
}
