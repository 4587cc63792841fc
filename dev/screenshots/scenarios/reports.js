export const scenarios = [
  {
    name: 'report',
    member: 'manager',
    async run(app) {
      await app.navigate('Reports');
      await app.captureScreen('report');
      await app.scrollBy(2000);
      await app.captureScreen('report-tables');
      await app.pressControl(/: Rostered /, { index: 0 });
      await app.captureScreen('member-report');
      await app.goBack();
      await app.pressControl('Dates');
      await app.captureScreen('report-dates');
      await app.pressControl('This month');
      await app.pressControl(/^Show all/, { index: 0 });
      await app.captureScreen('report-expanded');
      await app.pressControl('Search');
      await app.typeText('Find a person', 'tom');
      await app.waitForText('Tom Reid');
      await app.captureScreen('report-search');
      await app.typeText('Find a person', 'xyz');
      await app.waitForText('No matches');
      await app.captureScreen('report-no-matches');
      await app.pressControl('Close search');
      await app.pressControl('Dates');
      await app.pressControl('Last month');
      await app.captureScreen('report-empty');
    },
  },
  {
    name: 'report-loading',
    member: 'supervisor',
    async run(app) {
      await app.stallCallable('getReport');
      await app.navigate('Reports');
      await app.captureScreen('report-loading');
    },
  },
  {
    name: 'report-error',
    member: 'supervisor',
    async run(app) {
      await app.failCallable('getReport', { code: 'unexpected' });
      await app.navigate('Reports');
      await app.captureScreen('report-error');
      await app.goOffline();
      await app.captureScreen('report-offline');
    },
  },
  {
    name: 'export',
    member: 'worker',
    async run(app) {
      await app.navigate('Export');
      await app.captureScreen('export');
      await app.pressControl('Department');
      await app.pressControl('Dates');
      await app.pressControl('Last month');
      await app.pressControl('Export and share');
      await app.waitForText('No published shifts on these dates');
      await app.captureScreen('export-empty');
      await app.pressControl('Add my shifts to calendar');
      await app.captureScreen('calendar-picker');
      await app.pressControl(/^Personal/);
      await app.waitForText(/shifts added/);
      await app.captureScreen('calendar-added');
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
      await app.pressControl('Add my shifts to calendar');
      await app.captureScreen('calendar-denied');
    },
  },
];
