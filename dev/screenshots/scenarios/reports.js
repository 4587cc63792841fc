export const scenarios = [
  {
    name: 'report',
    member: 'manager',
    async run(app) {
      await app.navigate('Reports');
      await app.capture('report');
      await app.scrollBy(2000);
      await app.capture('report-tables');
      await app.press(/: Rostered /, { index: 0 });
      await app.capture('member-report');
      await app.goBack();
      await app.press('Dates');
      await app.capture('report-dates');
      await app.press('This month');
      await app.press(/^Show all/, { index: 0 });
      await app.capture('report-expanded');
      await app.press('Search');
      await app.typeText('Find a person', 'tom');
      await app.waitForText('Tom Reid');
      await app.capture('report-search');
      await app.typeText('Find a person', 'xyz');
      await app.waitForText('No matches');
      await app.capture('report-no-matches');
      await app.press('Close search');
      await app.press('Dates');
      await app.press('Last month');
      await app.capture('report-empty');
    },
  },
  {
    name: 'report-loading',
    member: 'supervisor',
    async run(app) {
      await app.stallCallable('getReport');
      await app.navigate('Reports');
      await app.capture('report-loading');
    },
  },
  {
    name: 'report-error',
    member: 'supervisor',
    async run(app) {
      await app.failCallable('getReport', { code: 'unexpected' });
      await app.navigate('Reports');
      await app.capture('report-error');
      await app.goOffline();
      await app.capture('report-offline');
    },
  },
  {
    name: 'export',
    member: 'worker',
    async run(app) {
      await app.navigate('Export');
      await app.capture('export');
      await app.press('Department');
      await app.press('Dates');
      await app.press('Last month');
      await app.press('Export and share');
      await app.waitForText('No published shifts on these dates');
      await app.capture('export-empty');
      await app.press('Add my shifts to calendar');
      await app.capture('calendar-picker');
      await app.press(/^Personal/);
      await app.waitForText(/shifts added/);
      await app.capture('calendar-added');
    },
  },
  {
    name: 'calendar-denied',
    member: 'worker',
    async run(app) {
      await app.navigate('Export');
      await app.page.evaluate(() => {
        globalThis.rotaline.services.calendar.requestPermission = async () => false;
      });
      await app.press('Add my shifts to calendar');
      await app.capture('calendar-denied');
    },
  },
];
