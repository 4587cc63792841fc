export const scenarios = [
  {
    name: 'supervisor',
    member: 'supervisor',
    async run(app, demo) {
      await app.navigate('ShiftDetail', {
        shiftId: demo.getShiftId('assembly', demo.today, 'Early'),
      });
      await app.captureScreen('detail');
      await app.pressControl('More options');
      await app.pressControl('Cancel shift');
      await app.captureScreen('cancel');
      await app.pressControl('Keep it');
      await app.pressControl('Edit shift');
      await app.captureScreen('edit');
      await app.goBack();
      await app.navigate('ShiftDetail', {
        shiftId: demo.getShiftId('assembly', demo.today, 'Late'),
      });
      await app.captureScreen('overlap');
      await app.navigate('ShiftDetail', {
        shiftId: demo.getShiftId('packing', '2027-03-27', 'Night'),
      });
      await app.captureScreen('clock-change');
      await app.navigate('ShiftDetail', { shiftId: 'deleted' });
      await app.captureScreen('deleted');
      await app.navigate('ShiftDetail', {
        shiftId: demo.getShiftId('assembly', '2027-03-31', 'Early'),
      });
      await app.captureScreen('draft');
      await app.pressControl('Add a person');
      await app.captureScreen('add-person');
    },
  },
  {
    name: 'worker',
    member: 'worker',
    async run(app, demo) {
      await app.navigate('ShiftDetail', {
        shiftId: demo.getShiftId('assembly', '2027-03-10', 'Early'),
      });
      await app.captureScreen('worker');
      await app.goBack();
      await app.stallQueries();
      await app.captureRoute('loading', 'ShiftDetail', { shiftId: 'stalled' });
    },
  },
  {
    name: 'first-shift',
    member: 'manager',
    plant: 'empty',
    async run(app) {
      await app.pressControl('Create a shift');
      await app.pressControl('Night');
      await app.pressControl('Publish');
      await app.captureScreen('first-shift');
    },
  },
];
