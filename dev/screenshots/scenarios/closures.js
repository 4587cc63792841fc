export const scenarios = [
  {
    name: 'manager',
    member: 'manager',
    async run(app) {
      await app.navigate('Closures');
      await app.captureScreen('list');
      await app.pressControl('Delete Stocktake');
      await app.captureScreen('delete');
      await app.pressControl('Cancel');
      await app.pressControl('Add a closure');
      await app.pressControl('Continue');
      await app.captureScreen('form-invalid');
      await app.typeText('Name', 'Power outage');
      await app.pressControl('Dates');
      await app.pressControl('Thursday 11 March');
      await app.pressControl('Tuesday 16 March');
      await app.captureScreen('form-dates');
      await app.pressControl('Done');
      await app.pressControl('Departments');
      await app.captureScreen('form-departments');
      await app.pressControl('Done');
      await app.captureScreen('form');
      await app.pressControl('Continue');
      await app.captureScreen('form-confirmation');
      await app.stallCallable('createClosure');
      await app.pressControl('Add closure');
      await app.captureScreen('form-saving');
    },
  },
  {
    name: 'empty',
    member: 'manager',
    plant: 'empty',
    async run(app) {
      await app.navigate('Closures');
      await app.captureScreen('empty');
    },
  },
  {
    name: 'loading',
    member: 'manager',
    async run(app) {
      await app.stallQueries();
      await app.navigate('Closures');
      await app.captureScreen('loading');
      await app.goOffline();
      await app.captureScreen('offline');
    },
  },
  {
    name: 'error',
    member: 'manager',
    async run(app) {
      await app.failQueries('departmentClosures');
      await app.navigate('Closures');
      await app.captureScreen('error');
    },
  },
];
