export const scenarios = [
  {
    name: 'worker',
    member: 'worker',
    async run(app) {
      await app.waitForText('Next 7 days');
      await app.captureScreen('worker');
      await app.goOffline();
      await app.captureScreen('worker-offline');
    },
  },
  { name: 'worker-empty', member: 'Kit Walsh', run: (app) => app.captureScreen('worker-empty') },
  { name: 'supervisor', member: 'supervisor', run: (app) => app.captureScreen('supervisor') },
  {
    name: 'manager',
    member: 'manager',
    plant: 'own',
    async prepare({ callAs, manager, getShiftId, today }) {
      const shiftId = getShiftId('assembly', today, 'Late');
      await callAs(manager, 'assign', { shiftId, memberId: manager.id });
    },
    async run(app) {
      await app.captureScreen('manager');
      await app.scrollBy(600);
      await app.captureScreen('manager-own-shift');
    },
  },
  {
    name: 'error-and-loading',
    member: 'supervisor',
    async run(app) {
      await app.failQueries('shifts');
      await app.page.goto(new URL(app.page.url()).origin);
      await app.waitForText('Retry');
      await app.captureScreen('error');
      await app.stallQueries();
      await app.pressControl('Retry');
      await app.captureScreen('loading');
    },
  },
  { name: 'empty', member: 'manager', plant: 'empty', run: (app) => app.captureScreen('empty') },
];
