import { addDays, DAY_MS, getViolationKey, MINUTE_MS } from '@rotaline/domain';

async function addAuditEntries({
  callAs,
  getMember,
  getShiftId,
  manager,
  supervisor,
  store,
  today,
  now,
}) {
  const tomorrow = addDays(today, 1);
  const shift = await store.getDocument('shifts', getShiftId('assembly', tomorrow, 'Late'));
  const changes = {
    shiftId: shift.id,
    expectedUpdatedAt: shift.updatedAt,
    endTime: '23:00',
    requiredCount: 4,
  };
  await callAs(manager, 'saveShift', { ...shift, ...changes }, { now: now - DAY_MS / 2 });

  const assignment = {
    shiftId: getShiftId('assembly', tomorrow, 'Early'),
    memberId: getMember('Ben Okafor').id,
  };
  const refusal = await callAs(supervisor, 'assign', assignment).catch((error) => error);
  const override = {
    reason: 'Emergency line stop',
    violationKeys: refusal.details.violations.map(getViolationKey),
  };
  await callAs(supervisor, 'assign', { ...assignment, override }, { now: now + MINUTE_MS / 2 });
}

export const scenarios = [
  {
    name: 'log',
    member: 'manager',
    plant: 'own',
    prepare: addAuditEntries,
    async run(app) {
      await app.navigate('AuditLog');
      await app.captureScreen('log');
      await app.scrollBy(700);
      await app.captureScreen('log-scrolled');
      await app.pressControl('Shift');
      await app.captureScreen('shift-filter');
      await app.pressControl('Next day');
      await app.pressControl(/^Late · Assembly/);
      await app.captureScreen('log-of-shift');
      await app.pressControl('Person');
      await app.captureScreen('person-filter');
      await app.pressControl(/^Asha Patel/);
      await app.captureScreen('no-matches');
    },
  },
  {
    name: 'namesakes',
    member: 'manager',
    plant: 'own',
    async prepare({ callAs, manager, getShiftId, today, now }) {
      const shiftId = getShiftId('assembly', addDays(today, 1), 'Late');
      for (const employeeNumber of ['9041', '9077']) {
        const memberId = `namesake-${employeeNumber}`;
        await callAs(manager, 'addMember', { memberId, name: 'John Smith', employeeNumber });
        await callAs(manager, 'assign', { shiftId, memberId }, { now: now + MINUTE_MS / 2 });
      }
    },
    async run(app) {
      await app.navigate('AuditLog');
      await app.waitForText('Assigned John Smith (9041)');
      await app.captureScreen('namesakes');
    },
  },
  {
    name: 'loading',
    member: 'supervisor',
    async run(app) {
      await app.stallQueries();
      await app.navigate('AuditLog');
      await app.captureScreen('loading');
    },
  },
  {
    name: 'error',
    member: 'supervisor',
    async run(app) {
      await app.failQueries('auditEntries');
      await app.navigate('AuditLog');
      await app.captureScreen('error');
    },
  },
];
