export const scenarios = [
  {
    name: 'queue',
    member: 'supervisor',
    async run(app) {
      await app.openTab('Requests');
      await app.capture('queue');
      await app.press('Add a note', { index: 0 });
      await app.capture('queue-note');
      await app.press('Cancel');
      await app.scrollBy(900);
      await app.capture('queue-end');
      await app.press('Decided');
      await app.press('Filter');
      await app.capture('decided');
      await app.captureRoute('detail-holiday', 'RequestDetail', { requestId: 'mei-holiday' });
      await app.captureRoute('detail-approved', 'RequestDetail', { requestId: 'asha-holiday' });
      await app.captureRoute('open-shifts-supervisor', 'OpenShifts');
      await app.navigate('RequestDetail', { requestId: 'asha-cover' });
      await app.press('Approve');
      await app.capture('cover-choice');
    },
  },
  {
    name: 'sickCall',
    member: 'supervisor',
    plant: 'own',
    async run(app) {
      await app.press('Record absence');
      await app.capture('absence-people');
      await app.press('Ola Nowak');
      await app.capture('absence-mid-shift');
      await app.goBack();
      await app.press('Tom Reid');
      await app.capture('absence-form');
      await app.press('Record and find cover');
      await app.waitForText('Best matches');
      await app.capture('find-cover');
      await app.scrollBy(1_000);
      await app.capture('find-cover-blocked');
      await app.scrollBy(-1_000);
      await app.press('Assign Dev Nair');
      await app.waitForText('2/3');
      await app.press('Assign Kit Walsh');
      await app.waitForText('Shift covered');
      await app.capture('find-cover-done');
    },
  },
  {
    name: 'restore',
    member: 'supervisor',
    plant: 'own',
    async run(app) {
      await app.navigate('RequestDetail', { requestId: 'asha-holiday' });
      await app.press('Back early');
      await app.capture('end-leave');
      await app.press('Cancel');
      await app.press('Cancel holiday');
      await app.capture('cancel-leave');
      await app.press('Cancel holiday');
      await app.waitForText('Put Asha back on');
      await app.capture('restore');
    },
  },
  {
    name: 'worker',
    member: 'worker',
    async run(app) {
      await app.openTab('OpenShiftsTab');
      await app.capture('open-shifts-blocked');
      await app.openTab('Requests');
      await app.capture('own');
      await app.captureRoute('detail-swap', 'RequestDetail', { requestId: 'ola-swap' });
      await app.captureRoute('form-absence', 'RequestForm', { type: 'absence' });
      await app.press('New request');
      await app.capture('new-request');
      await app.press('Overtime');
      await app.press('Send request');
      await app.capture('form-overtime-invalid');
      await app.goBack();
      await app.navigate('RequestForm', { type: 'holiday' });
      await app.press('Dates');
      await app.press('Tuesday 16 March');
      await app.press('Wednesday 17 March');
      await app.press('Done');
      await app.capture('form-holiday');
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
      await app.press('Who covers');
      await app.capture('form-colleagues');
      await app.press('Ben Okafor');
      await app.press('Shift in return');
      await app.press('Fri 12 March · Late');
      await app.capture('form-swap');
    },
  },
  {
    name: 'openShifts',
    member: 'Dev Nair',
    async run(app) {
      await app.openTab('OpenShiftsTab');
      await app.capture('open-shifts');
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
      await app.capture('queue-loading');
      await app.goOffline();
      await app.capture('queue-offline');
    },
  },
  {
    name: 'empty',
    member: 'manager',
    plant: 'empty',
    async run(app) {
      await app.openTab('Requests');
      await app.capture('queue-empty');
      await app.press('Mine');
      await app.capture('own-empty');
      await app.captureRoute('open-shifts-empty', 'OpenShifts');
    },
  },
];
