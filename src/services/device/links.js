import * as Linking from 'expo-linking';

export function createLinks() {
  let previousInitialUrl = null;
  return {
    // Android reports the launch URL again whenever it recreates the activity.
    async getInitialUrl() {
      const url = await Linking.getInitialURL();
      if (url === previousInitialUrl) return null;
      previousInitialUrl = url;
      return url;
    },
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
