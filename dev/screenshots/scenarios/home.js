export const scenarios = [
  {
    name: 'worker',
    member: 'worker',
    async run(app) {
      await app.waitForText('Next 7 days');
      await app.capture('worker');
      await app.goOffline();
      await app.capture('worker-offline');
    },
  },
  { name: 'worker-empty', member: 'Kit Walsh', run: (app) => app.capture('worker-empty') },
  { name: 'supervisor', member: 'supervisor', run: (app) => app.capture('supervisor') },
  {
    name: 'manager',
    member: 'manager',
    plant: 'own',
    async prepare({ callAs, manager, getShiftId, today }) {
      const shiftId = getShiftId('assembly', today, 'Late');
      await callAs(manager, 'assign', { shiftId, memberId: manager.id });
    },
    async run(app) {
      await app.capture('manager');
      await app.scrollBy(600);
      await app.capture('manager-own-shift');
    },
  },
  {
    name: 'error',
    member: 'supervisor',
    async run(app) {
      await app.failQueries('shifts');
      await app.page.goto(new URL(app.page.url()).origin);
      await app.waitForText('Retry');
      await app.capture('error');
    },
  },
  { name: 'empty', member: 'manager', plant: 'empty', run: (app) => app.capture('empty') },
];
