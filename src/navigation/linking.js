import { APP_URL_PREFIX } from '@rotaline/domain';

import { consumeUrl, useLinkStore } from '../stores/linkStore';

/** React Navigation's deep link configuration for a signed-in member. */
export const linking = {
  prefixes: [APP_URL_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: 'home', Roster: 'roster', Requests: 'requests' } },
      ShiftDetail: 'shifts/:shiftId',
      RequestDetail: 'requests/:requestId',
      Notifications: 'notifications',
    },
  },
  // Screens trust their parameters, so a link may not supply any through a query string.
  filter: (url) => !url.includes('?'),
  getInitialURL: () => consumeUrl('screenUrl'),
  subscribe: (openUrl) =>
    useLinkStore.subscribe(({ screenUrl }) => {
      if (screenUrl) openUrl(consumeUrl('screenUrl'));
    }),
};
