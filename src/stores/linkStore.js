import { SIGN_IN_APP_URL } from '@rotaline/domain';
import { create } from 'zustand';

/**
 * Links that opened the app and have not been handled yet. A link to a screen waits here until
 * the user has signed in.
 */
export const useLinkStore = create(() => ({ signInUrl: null, screenUrl: null }));

export function receiveUrl(url) {
  useLinkStore.setState(url.startsWith(SIGN_IN_APP_URL) ? { signInUrl: url } : { screenUrl: url });
}

/** Returns the pending `signInUrl` or `screenUrl`, and clears it so that it is handled once. */
export function consumeUrl(fieldName) {
  const url = useLinkStore.getState()[fieldName];
  if (url) useLinkStore.setState({ [fieldName]: null });
  return url;
}
