const LARGE_SHIFT_DATE = '2027-03-10';

export const scenarios = [
  {
    name: 'roster',
    member: 'supervisor',
    plant: 'longNames',
    async run(app, demo) {
      await app.capture('home');
      await app.openTab('Roster', { date: LARGE_SHIFT_DATE });
      await app.capture('week');
      await app.press(/^Show all 30/);
      await app.capture('week-expanded');
      await app.press('Month');
      await app.scrollBy(300);
      await app.capture('month');
      const shiftId = demo.getShiftId('assembly', LARGE_SHIFT_DATE, 'Early');
      await app.navigate('ShiftDetail', { shiftId });
      await app.capture('shift');
      await app.scrollBy(3_000);
      await app.capture('shift-end');
      await app.captureRoute('shift-edit', 'ShiftEdit', { shiftId });
    },
  },
  {
    name: 'planning',
    member: 'manager',
    plant: 'longNames',
    async run(app, demo) {
      await app.openTab('Requests');
      await app.capture('requests');
      await app.openTab('Staff');
      await app.capture('staff');
      await app.captureRoute('profile', 'StaffProfile', { memberId: demo.worker.id });
      await app.captureRoute('find-cover', 'FindCover', {
        shiftId: demo.getShiftId('assembly', demo.today, 'Early'),
      });
      await app.captureRoute('auto-fill', 'AutoFill', {
        departmentIds: ['assembly'],
        fromDate: demo.today,
        toDate: LARGE_SHIFT_DATE,
      });
      await app.captureRoute('reports', 'Reports');
      await app.captureRoute('audit', 'AuditLog');
      await app.captureRoute('sites', 'Sites');
    },
  },
  {
    name: 'worker',
    member: 'worker',
    plant: 'longNames',
    async run(app) {
      await app.capture('worker-home');
      await app.openTab('OpenShiftsTab');
      await app.capture('open-shifts');
      await app.openTab('More');
      await app.capture('more');
      await app.captureRoute('swap', 'RequestDetail', { requestId: 'ola-swap' });
    },
  },
];
