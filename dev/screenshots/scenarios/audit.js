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
      await app.capture('log');
      await app.scrollBy(700);
      await app.capture('log-scrolled');
      await app.press('Shift');
      await app.capture('shift-filter');
      await app.press('Next day');
      await app.press(/^Late · Assembly/);
      await app.capture('log-of-shift');
      await app.press('Person');
      await app.capture('person-filter');
      await app.press(/^Asha Patel/);
      await app.capture('no-matches');
    },
  },
  {
    name: 'loading',
    member: 'supervisor',
    async run(app) {
      await app.stallQueries();
      await app.navigate('AuditLog');
      await app.capture('loading');
    },
  },
  {
    name: 'error',
    member: 'supervisor',
    async run(app) {
      await app.failQueries('auditEntries');
      await app.navigate('AuditLog');
      await app.capture('error');
    },
  },
];
