export const scenarios = [
  {
    name: 'offline',
    member: 'supervisor',
    async run(app) {
      await app.press('Roster');
      await app.goOffline();
      await app.capture('roster');
      await app.press(/^Early, Assembly, Tue/);
      await app.capture('shift');
      await app.goBack();
      await app.press('Next week');
      await app.capture('roster-not-loaded');
      for (const tabName of ['Home', 'Requests', 'Staff']) {
        await app.navigate('Tabs', { screen: tabName });
        await app.capture(tabName.toLowerCase());
      }
    },
  },
];
