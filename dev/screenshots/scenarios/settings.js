export const scenarios = [
  {
    name: 'manager',
    member: 'manager',
    async run(app) {
      await app.navigate('Tabs', { screen: 'More' });
      await app.capture('more');
      await app.press('Settings');
      await app.capture('settings');
      await app.press('Delete organisation');
      await app.typeText('Organisation name', 'Northfield Works');
      await app.capture('delete-organisation');
      await app.press('Cancel');
      await app.press('Sign out');
      await app.capture('sign-out');
      await app.press('Cancel');
      await app.press('Name and time zone');
      await app.capture('organisation');
      await app.navigate('Constraints');
      await app.capture('constraints');
      await app.typeText('Averaging period', '30');
      await app.press('Save');
      await app.capture('constraints-invalid');
      await app.press('Back');
      await app.capture('constraints-discard');
    },
  },
  {
    name: 'sites',
    member: 'manager',
    plant: 'own',
    async run(app) {
      await app.navigate('Sites');
      await app.capture('sites');
      await app.press('Options for Maintenance');
      await app.capture('sites-menu');
      await app.press('Archive');
      await app.capture('sites-archive');
      await app.press('Archive');
      await app.waitForText('Maintenance archived');
      await app.capture('sites-archived');
      await app.press('Add a department to Leeds');
      await app.typeText('Department name', 'Packing');
      await app.press('Add');
      await app.capture('sites-duplicate');
      await app.press('Cancel');
      await app.goOffline();
      await app.capture('sites-offline');
    },
  },
  {
    name: 'empty',
    member: 'manager',
    plant: 'empty',
    async run(app) {
      await app.navigate('Sites');
      await app.capture('sites-empty');
      await app.navigate('OrganisationSettings');
      await app.press('Time zone');
      await app.capture('organisation-time-zone');
    },
  },
  {
    name: 'supervisor',
    member: 'supervisor',
    async run(app) {
      await app.navigate('Constraints');
      await app.capture('constraints-read-only');
    },
  },
  {
    name: 'worker',
    member: 'worker',
    async run(app) {
      await app.navigate('Tabs', { screen: 'More' });
      await app.capture('more-worker');
      await app.press('Settings');
      await app.capture('settings-worker');
      await app.captureRoute('switch-organisation', 'SwitchOrganisation');
    },
  },
];
