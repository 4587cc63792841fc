const LARGE_SHIFT_DATE = '2027-03-10';

export const scenarios = [
  {
    name: 'roster',
    member: 'supervisor',
    plant: 'longNames',
    async run(app, demo) {
      await app.captureScreen('home');
      await app.openTab('Roster', { date: LARGE_SHIFT_DATE });
      await app.captureScreen('week');
      await app.pressControl(/^Show all 30/);
      await app.captureScreen('week-expanded');
      await app.pressControl('Month');
      await app.scrollBy(300);
      await app.captureScreen('month');
      const shiftId = demo.getShiftId('assembly', LARGE_SHIFT_DATE, 'Early');
      await app.navigate('ShiftDetail', { shiftId });
      await app.captureScreen('shift');
      await app.scrollBy(3_000);
      await app.captureScreen('shift-end');
      await app.captureRoute('shift-edit', 'ShiftEdit', { shiftId });
    },
  },
  {
    name: 'planning',
    member: 'manager',
    plant: 'longNames',
    async run(app, demo) {
      await app.openTab('Requests');
      await app.captureScreen('requests');
      await app.openTab('Staff');
      await app.captureScreen('staff');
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
      await app.captureScreen('worker-home');
      await app.openTab('OpenShiftsTab');
      await app.captureScreen('open-shifts');
      await app.openTab('More');
      await app.captureScreen('more');
      await app.captureRoute('swap', 'RequestDetail', { requestId: 'ola-swap' });
    },
  },
];
