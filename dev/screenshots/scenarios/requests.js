export const scenarios = [
  {
    name: 'queue',
    member: 'supervisor',
    async run(app) {
      await app.openTab('Requests');
      await app.captureScreen('queue');
      await app.pressControl('Add a note', { index: 0 });
      await app.captureScreen('queue-note');
      await app.pressControl('Cancel');
      await app.scrollBy(900);
      await app.captureScreen('queue-end');
      await app.pressControl('Decided');
      await app.pressControl('Filter');
      await app.captureScreen('decided');
      await app.captureRoute('detail-holiday', 'RequestDetail', { requestId: 'mei-holiday' });
      await app.captureRoute('detail-approved', 'RequestDetail', { requestId: 'asha-holiday' });
      await app.captureRoute('open-shifts-supervisor', 'OpenShifts');
      await app.navigate('RequestDetail', { requestId: 'asha-cover' });
      await app.pressControl('Approve');
      await app.captureScreen('cover-choice');
    },
  },
  {
    name: 'sickCall',
    member: 'supervisor',
    plant: 'own',
    async run(app) {
      await app.pressControl('Record absence');
      await app.captureScreen('absence-people');
      await app.pressControl('Tom Reid');
      await app.captureScreen('absence-form');
      await app.pressControl('Record and find cover');
      await app.waitForText('Best matches');
      await app.captureScreen('find-cover');
      await app.scrollBy(1_800);
      await app.captureScreen('find-cover-blocked');
      await app.scrollBy(-1_800);
      await app.pressControl('Assign Dev Nair');
      await app.waitForText('2/3');
      await app.pressControl('Assign Kit Walsh');
      await app.waitForText('Shift covered');
      await app.captureScreen('find-cover-done');
    },
  },
  {
    name: 'recordLeave',
    member: 'supervisor',
    plant: 'own',
    async run(app) {
      await app.pressControl('Record absence');
      await app.pressControl('Ola Nowak');
      await app.pressControl('Holiday');
      await app.captureScreen('record-holiday');
      await app.pressControl('Absence');
      await app.pressControl('Went home');
      await app.captureScreen('absence-mid-shift');
      await app.pressControl('Record and find cover');
      await app.waitForText('Ola Nowak is off for part of the shift');
      await app.captureScreen('find-cover-mid-shift');
      await app.pressControl('Back');
      await app.openTab('Requests');
      await app.pressControl('Decided');
      await app.pressControl(/Ola Nowak/, { index: 0 });
      await app.waitForText('Shift on now');
      await app.captureScreen('detail-mid-shift');
      await app.pressControl(/Assembly/, { index: 0 });
      await app.waitForText('Off for part');
      await app.captureScreen('shift-mid-shift');
    },
  },
  {
    name: 'restore',
    member: 'supervisor',
    plant: 'own',
    async run(app) {
      await app.navigate('RequestDetail', { requestId: 'asha-holiday' });
      await app.pressControl('Back early');
      await app.captureScreen('end-leave');
      await app.pressControl('Cancel');
      await app.pressControl('Cancel holiday');
      await app.captureScreen('cancel-leave');
      await app.pressControl('Cancel holiday');
      await app.waitForText('Put Asha back on');
      await app.captureScreen('restore');
    },
  },
  {
    name: 'worker',
    member: 'worker',
    async run(app) {
      await app.openTab('OpenShiftsTab');
      await app.captureScreen('open-shifts-blocked');
      await app.openTab('Requests');
      await app.captureScreen('own');
      await app.captureRoute('detail-swap', 'RequestDetail', { requestId: 'ola-swap' });
      await app.captureRoute('form-absence', 'RequestForm', { type: 'absence' });
      await app.pressControl('New request');
      await app.captureScreen('new-request');
      await app.pressControl('Overtime');
      await app.pressControl('Send request');
      await app.captureScreen('form-overtime-invalid');
      await app.goBack();
      await app.navigate('RequestForm', { type: 'holiday' });
      await app.pressControl('Dates');
      await app.pressControl('Tuesday 16 March');
      await app.pressControl('Wednesday 17 March');
      await app.pressControl('Done');
      await app.captureScreen('form-holiday');
    },
  },
  {
    name: 'coverForm',
    member: 'worker',
    async run(app, demo) {
      await app.navigate('RequestForm', {
        type: 'cover',
        shiftId: demo.getShiftId('assembly', '2027-03-12', 'Early'),
      });
      await app.pressControl('Who covers');
      await app.captureScreen('form-colleagues');
      await app.pressControl('Ben Okafor');
      await app.pressControl('Shift in return');
      await app.pressControl('Fri 12 March · Late');
      await app.captureScreen('form-swap');
    },
  },
  {
    name: 'openShifts',
    member: 'Dev Nair',
    async run(app) {
      await app.openTab('OpenShiftsTab');
      await app.captureScreen('open-shifts');
    },
  },
  {
    name: 'states',
    member: 'supervisor',
    async run(app, demo) {
      const shiftId = demo.getShiftId('assembly', demo.today, 'Early');
      await app.failCallable('listCoverCandidates', { code: 'unexpected' });
      await app.captureRoute('find-cover-error', 'FindCover', { shiftId });
      await app.stallCallable('previewRequest');
      await app.openTab('Requests');
      await app.waitForText('Add a note');
      await app.captureScreen('queue-loading');
      await app.goOffline();
      await app.captureScreen('queue-offline');
    },
  },
  {
    name: 'empty',
    member: 'manager',
    plant: 'empty',
    async run(app) {
      await app.openTab('Requests');
      await app.captureScreen('queue-empty');
      await app.pressControl('Mine');
      await app.captureScreen('own-empty');
      await app.captureRoute('open-shifts-empty', 'OpenShifts');
    },
  },
];
