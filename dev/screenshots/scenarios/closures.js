export const scenarios = [
  {
    name: 'manager',
    member: 'manager',
    async run(app) {
      await app.navigate('Closures');
      await app.capture('list');
      await app.press('Delete Stocktake');
      await app.capture('delete');
      await app.press('Cancel');
      await app.press('Add a closure');
      await app.press('Continue');
      await app.capture('form-invalid');
      await app.typeText('Name', 'Power outage');
      await app.press('Dates');
      await app.press('Thursday 11 March');
      await app.press('Tuesday 16 March');
      await app.capture('form-dates');
      await app.press('Done');
      await app.press('Departments');
      await app.capture('form-departments');
      await app.press('Done');
      await app.capture('form');
      await app.press('Continue');
      await app.capture('form-confirmation');
      await app.stallCallable('createClosure');
      await app.press('Add closure');
      await app.capture('form-saving');
    },
  },
  {
    name: 'empty',
    member: 'manager',
    plant: 'empty',
    async run(app) {
      await app.navigate('Closures');
      await app.capture('empty');
    },
  },
  {
    name: 'loading',
    member: 'manager',
    async run(app) {
      await app.stallQueries();
      await app.navigate('Closures');
      await app.capture('loading');
      await app.goOffline();
      await app.capture('offline');
    },
  },
  {
    name: 'error',
    member: 'manager',
    async run(app) {
      await app.failQueries('departmentClosures');
      await app.navigate('Closures');
      await app.capture('error');
    },
  },
];
