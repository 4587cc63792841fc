import { startElementDrag, movePointerTo } from '../dragPointer.js';

function locateCard(app, demo, date, shiftName) {
  return app.page.getByTestId(`shift-card-${demo.getShiftId('assembly', date, shiftName)}`);
}

export const scenarios = [
  {
    name: 'browse',
    member: 'supervisor',
    async run(app) {
      await app.openTab('Roster');
      await app.captureScreen('week');
      await app.pressControl('Ben Okafor', { index: 1 });
      await app.captureScreen('person-actions');
      await app.pressControl('Move to another shift');
      await app.waitForText(/Fits/);
      await app.captureScreen('choose-shift');
      await app.page.mouse.click(20, 50);
      await app.pressControl('Month');
      await app.captureScreen('month');
      await app.pressControl('Week');
      await app.openTab('Roster', { date: '2027-03-30' });
      await app.captureScreen('drafts');
      await app.pressControl('Publish');
      await app.captureScreen('publish');
      await app.goBack();
      await app.openTab('Roster', { date: '2027-09-06' });
      await app.captureScreen('empty');
      await app.openTab('Roster', { date: '2027-03-09', departmentId: 'dispatch' });
      await app.captureScreen('read-only');
      await app.pressControl('More options');
      await app.captureScreen('menu');
    },
  },
  {
    name: 'drag',
    member: 'supervisor',
    plant: 'own',
    async run(app, demo) {
      const { page } = app;
      await app.openTab('Roster', { date: '2027-03-10' });
      const earlyCard = locateCard(app, demo, '2027-03-10', 'Early');
      await earlyCard.waitFor();
      if (await page.getByLabel('Show staff list').isVisible())
        await app.pressControl('Show staff list');
      await startElementDrag(page, page.getByLabel(/^Dev Nair, /));
      await movePointerTo(page, locateCard(app, demo, '2027-03-10', 'Late'));
      await app.waitForText(/^Fits/);
      await app.captureScreen('dragging', { isPointerKept: true });
      await page.mouse.up();
      await app.waitForText('Undo');
      await app.captureScreen('dropped');

      await startElementDrag(
        page,
        locateCard(app, demo, '2027-03-10', 'Late').getByLabel('Ben Okafor'),
      );
      await movePointerTo(page, earlyCard);
      await app.waitForText('Only 8 h rest');
      await app.captureScreen('dragging-violation', { isPointerKept: true });
      await page.mouse.up();
      await app.typeText('Reason to override', 'Emergency line stop');
      await app.captureScreen('override');
    },
  },
  {
    name: 'edge-scroll',
    member: 'manager',
    async run(app, demo) {
      const { page } = app;
      await app.openTab('Roster', { date: '2027-03-08' });
      await startElementDrag(
        page,
        locateCard(app, demo, '2027-03-08', 'Early').getByLabel('Asha Patel'),
      );
      const { width, height } = page.viewportSize();
      await page.mouse.move(width - 4, height - 40, { steps: 8 });
      await page.waitForTimeout(2_000);
      await app.captureScreen('edge-scroll', { isPointerKept: true });
    },
  },
  {
    name: 'worker',
    member: 'worker',
    async run(app) {
      await app.openTab('Roster');
      await app.captureScreen('worker');
    },
  },
  {
    name: 'states',
    member: 'supervisor',
    async run(app) {
      await app.openTab('Roster');
      await app.waitForText('Asha P');
      await app.failQueries('requests');
      await app.openTab('Roster', { date: '2027-03-15' });
      await app.waitForText('Retry');
      await app.captureScreen('leave-error');
      await app.failQueries('shifts');
      await app.openTab('Roster', { date: '2027-06-07' });
      await app.captureScreen('error');
      await app.stallQueries();
      await app.openTab('Roster', { date: '2027-05-03' });
      await app.captureScreen('loading');
      await app.goOffline();
      await app.captureScreen('never-loaded');
      await app.openTab('Roster', { date: '2027-03-09' });
      await app.captureScreen('offline');
    },
  },
];
