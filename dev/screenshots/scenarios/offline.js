export const scenarios = [
  {
    name: 'offline',
    member: 'supervisor',
    async run(app) {
      await app.pressControl('Roster');
      await app.goOffline();
      await app.captureScreen('roster');
      await app.pressControl(/^Early, Assembly, Tue/);
      await app.captureScreen('shift');
      await app.goBack();
      await app.pressControl('Next week');
      await app.captureScreen('roster-not-loaded');
      for (const tabName of ['Home', 'Requests', 'Staff']) {
        await app.navigate('Tabs', { screen: tabName });
        await app.captureScreen(tabName.toLowerCase());
      }
    },
  },
];
