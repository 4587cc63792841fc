export const scenarios = [
  {
    name: 'manager',
    member: 'manager',
    async run(app) {
      await app.navigate('Tabs', { screen: 'More' });
      await app.captureScreen('more');
      await app.pressControl('Settings');
      await app.captureScreen('settings');
      await app.pressControl('Delete organisation');
      await app.typeText('Organisation name', 'Northfield Works');
      await app.captureScreen('delete-organisation');
      await app.pressControl('Cancel');
      await app.pressControl('Sign out');
      await app.captureScreen('sign-out');
      await app.pressControl('Cancel');
      await app.pressControl('Name and time zone');
      await app.captureScreen('organisation');
      await app.navigate('Constraints');
      await app.captureScreen('constraints');
      await app.typeText('Averaging period', '30');
      await app.pressControl('Save');
      await app.captureScreen('constraints-invalid');
      await app.pressControl('Back');
      await app.captureScreen('constraints-discard');
    },
  },
  {
    name: 'sites',
    member: 'manager',
    plant: 'own',
    async run(app) {
      await app.navigate('Sites');
      await app.captureScreen('sites');
      await app.pressControl('Options for Maintenance');
      await app.captureScreen('sites-menu');
      await app.pressControl('Archive');
      await app.captureScreen('sites-archive');
      await app.pressControl('Archive');
      await app.waitForText('Maintenance archived');
      await app.captureScreen('sites-archived');
      await app.pressControl('Add a department to Leeds');
      await app.typeText('Department name', 'Packing');
      await app.pressControl('Add');
      await app.captureScreen('sites-duplicate');
      await app.pressControl('Cancel');
      await app.goOffline();
      await app.captureScreen('sites-offline');
    },
  },
  {
    name: 'empty',
    member: 'manager',
    plant: 'empty',
    async run(app) {
      await app.navigate('Sites');
      await app.captureScreen('sites-empty');
      await app.navigate('OrganisationSettings');
      await app.pressControl('Time zone');
      await app.captureScreen('organisation-time-zone');
    },
  },
  {
    name: 'supervisor',
    member: 'supervisor',
    async run(app) {
      await app.navigate('Constraints');
      await app.captureScreen('constraints-read-only');
    },
  },
  {
    name: 'worker',
    member: 'worker',
    async run(app) {
      await app.navigate('Tabs', { screen: 'More' });
      await app.captureScreen('more-worker');
      await app.pressControl('Settings');
      await app.captureScreen('settings-worker');
      await app.captureRoute('switch-organisation', 'SwitchOrganisation');
    },
  },
];
