function createStateScenario(name, enterState) {
  return {
    name,
    member: 'worker',
    async run(app) {
      await enterState(app);
      await app.navigate('Notifications');
      await app.captureScreen(name);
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
      await app.captureScreen('home-prompt');
      await app.navigate('Settings');
      await app.captureScreen('settings-prompt');
      await app.navigate('Notifications');
      await app.captureScreen('feed-prompt');
      await app.pressControl('Turn on notifications');
      await app.pressControl('Holiday approved');
      await app.goBack();
      await app.captureScreen('feed');
    },
  },
  {
    name: 'settings',
    member: 'worker',
    permissionStatus: 'denied',
    async run(app) {
      await app.navigate('Settings');
      await app.captureScreen('settings-denied');
      await app.pressControl('Remind me');
      await app.captureScreen('lead-picker');
      await app.stallCallable('updateReminderLead');
      await app.pressControl('2 hours before a shift');
      await app.captureScreen('lead-saving');
    },
  },
  { ...createStateScenario('empty', () => {}), member: 'manager', plant: 'empty' },
  createStateScenario('loading', (app) => app.stallQueries()),
  createStateScenario('error', (app) => app.failQueries('notifications')),
  createStateScenario('offline', (app) => app.goOffline()),
];
