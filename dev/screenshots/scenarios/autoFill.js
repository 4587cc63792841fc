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
      await app.captureScreen('suggestions');
      await app.pressControl(/^Can’t fill/);
      await app.captureScreen('reasons');
      await app.pressControl(/^Suggested/);
      await app.scrollBy(2_000);
      await app.pressControl(/that week/);
      await app.captureScreen('dropped');
      await app.pressControl(/^Fill \d+ places/);
      await app.waitForText(/^Filled/);
      await app.captureScreen('applied');
      await app.navigate('AutoFill', getWeekParams(demo));
      await app.pressControl('No overtime');
      await app.captureScreen('last-run');
      await app.pressControl('Undo', { index: 0 });
      await app.captureScreen('undo');
    },
  },
  {
    name: 'states',
    member: 'supervisor',
    async run(app, demo) {
      await app.navigate('AutoFill', getWeekParams(demo, 6));
      await app.captureScreen('empty');
      await app.pressControl('Dates');
      await app.captureScreen('dates');
      await app.pressControl('Next week');
      await app.captureScreen('offer');
      await app.stallCallable('applyAutoFill');
      await app.pressControl(/^Fill \d+ place/);
      await app.captureScreen('saving');
      await app.failCallable('proposeAutoFill', { code: 'tooManyVacancies', limit: 100_000 });
      await app.goBack();
      await app.navigate('AutoFill', getWeekParams(demo));
      await app.captureScreen('error');
      await app.stallCallable('proposeAutoFill');
      await app.pressControl('No overtime');
      await app.captureScreen('loading');
      await app.goOffline();
      await app.captureScreen('offline');
    },
  },
];
