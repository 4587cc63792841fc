import { useEffect, useRef } from 'react';

import { useServices } from '../../hooks/useServices';
import { Text } from './Text';

// These replace `aria-live`, which iOS ignores, and which Android ignores on a Text.

/** Has the screen reader speak `message` on mount and on each change. Renders nothing. */
export function Announcement({ message }) {
  const { screenReader } = useServices();
  useEffect(() => {
    screenReader.announce(message);
  }, [screenReader, message]);
  return null;
}

/** A Text whose string `children` the screen reader speaks on each change, but not on mount. */
export function LiveText({ children: text, ...textProps }) {
  const { screenReader } = useServices();
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== previousTextRef.current) screenReader.announce(text);
    previousTextRef.current = text;
  }, [screenReader, text]);
  return <Text {...textProps}>{text}</Text>;
}
