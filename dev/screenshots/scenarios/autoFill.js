import { addDays } from '@rotaline/domain';

const DEPARTMENT_IDS = ['assembly', 'packing'];

function getWeekParams({ weekStartDate }, weekOffset = 0) {
  const fromDate = addDays(weekStartDate, weekOffset * 7);
  return { departmentIds: DEPARTMENT_IDS, fromDate, toDate: addDays(fromDate, 6) };
}

// More positions than the departments can fill, so the proposal has overtime and vacancies.
async function addExtraShifts(demo) {
  const extraShifts = [
    { name: 'Rush order', departmentId: 'packing', dayOffset: 2, requiredCount: 6 },
    {
      name: 'Stocktake',
      departmentId: 'assembly',
      dayOffset: 5,
      requiredCount: 8,
      requiredSkills: ['Forklift'],
    },
  ];
  for (const { dayOffset, ...fields } of extraShifts) {
    await demo.callAs(demo.supervisor, 'saveShift', {
      ...fields,
      shiftId: `extra-${dayOffset}`,
      status: 'published',
      startDate: addDays(demo.weekStartDate, dayOffset),
      startTime: '08:00',
      endTime: '16:00',
    });
  }
}

export const scenarios = [
  {
    name: 'proposal',
    member: 'supervisor',
    plant: 'own',
    prepare: addExtraShifts,
    async run(app, demo) {
      await app.navigate('Tabs', { screen: 'Roster' });
      await app.navigate('AutoFill', getWeekParams(demo));
      await app.waitForText(/^Suggested/);
      await app.capture('suggestions');
      await app.press(/^Can’t fill/);
      await app.capture('reasons');
      await app.press(/^Suggested/);
      await app.scrollBy(2_000);
      await app.press(/that week/);
      await app.capture('dropped');
      await app.press(/^Fill \d+ places/);
      await app.waitForText(/^Filled/);
      await app.capture('applied');
      await app.navigate('AutoFill', getWeekParams(demo));
      await app.press('No overtime');
      await app.capture('last-run');
      await app.press('Undo', { index: 0 });
      await app.capture('undo');
    },
  },
  {
    name: 'states',
    member: 'supervisor',
    async run(app, demo) {
      await app.navigate('AutoFill', getWeekParams(demo, 6));
      await app.capture('empty');
      await app.press('Dates');
      await app.capture('dates');
      await app.press('Next week');
      await app.capture('offer');
      await app.stallCallable('applyAutoFill');
      await app.press(/^Fill \d+ place/);
      await app.capture('saving');
      await app.failCallable('proposeAutoFill', { code: 'tooManyVacancies', limit: 100_000 });
      await app.goBack();
      await app.navigate('AutoFill', getWeekParams(demo));
      await app.capture('error');
      await app.stallCallable('proposeAutoFill');
      await app.press('No overtime');
      await app.capture('loading');
      await app.goOffline();
      await app.capture('offline');
    },
  },
];
