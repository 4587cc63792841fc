export const scenarios = [
  {
    name: 'supervisor',
    member: 'supervisor',
    async run(app, demo) {
      await app.navigate('ShiftDetail', {
        shiftId: demo.getShiftId('assembly', demo.today, 'Early'),
      });
      await app.capture('detail');
      await app.press('More options');
      await app.press('Cancel shift');
      await app.capture('cancel');
      await app.press('Keep it');
      await app.press('Edit shift');
      await app.capture('edit');
      await app.goBack();
      await app.navigate('ShiftDetail', {
        shiftId: demo.getShiftId('assembly', demo.today, 'Late'),
      });
      await app.capture('overlap');
      await app.navigate('ShiftDetail', {
        shiftId: demo.getShiftId('packing', '2027-03-27', 'Night'),
      });
      await app.capture('clock-change');
      await app.navigate('ShiftDetail', { shiftId: 'deleted' });
      await app.capture('deleted');
      await app.navigate('ShiftDetail', {
        shiftId: demo.getShiftId('assembly', '2027-03-31', 'Early'),
      });
      await app.capture('draft');
      await app.press('Add a person');
      await app.capture('add-person');
    },
  },
  {
    name: 'worker',
    member: 'worker',
    async run(app, demo) {
      await app.navigate('ShiftDetail', {
        shiftId: demo.getShiftId('assembly', '2027-03-10', 'Early'),
      });
      await app.capture('worker');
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
      await app.press('Create a shift');
      await app.press('Night');
      await app.press('Publish');
      await app.capture('first-shift');
    },
  },
];
