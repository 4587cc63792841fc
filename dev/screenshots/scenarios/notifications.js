function createStateScenario(name, enterState) {
  return {
    name,
    member: 'worker',
    async run(app) {
      await enterState(app);
      await app.navigate('Notifications');
      await app.capture(name);
    },
  };
}

export const scenarios = [
  {
    name: 'feed',
    member: 'worker',
    plant: 'own',
    permissionStatus: 'undetermined',
    async run(app) {
      await app.capture('home-prompt');
      await app.navigate('Settings');
      await app.capture('settings-prompt');
      await app.navigate('Notifications');
      await app.capture('feed-prompt');
      await app.press('Turn on notifications');
      await app.press('Holiday approved');
      await app.goBack();
      await app.capture('feed');
    },
  },
  {
    name: 'settings',
    member: 'worker',
    permissionStatus: 'denied',
    async run(app) {
      await app.navigate('Settings');
      await app.capture('settings-denied');
      await app.press('Remind me');
      await app.capture('lead-picker');
      await app.stallCallable('updateReminderLead');
      await app.press('2 hours before a shift');
      await app.capture('lead-saving');
    },
  },
  { ...createStateScenario('empty', () => {}), member: 'manager', plant: 'empty' },
  createStateScenario('loading', (app) => app.stallQueries()),
  createStateScenario('error', (app) => app.failQueries('notifications')),
  createStateScenario('offline', (app) => app.goOffline()),
];
