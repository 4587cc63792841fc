import { screen } from '@testing-library/react-native';

import { findText, pressControl, renderApp, waitForTextRemoval } from '../../support/app';
import { createTestLeave, LATE_TIMES } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { dragMember, findShiftCard, locateShiftCard, touchMember } from '../../support/rosterDrag';

let plant;
let lateShift;
let earlyShift;

beforeEach(async () => {
  plant = await createTestPlant();
  [lateShift, earlyShift] = await plant.addShifts([
    { ...LATE_TIMES, startDate: '2027-03-09', members: [plant.worker] },
    { startDate: '2027-03-10', isOpen: true },
  ]);
});

function openRoster() {
  return renderApp({ member: plant.supervisor, route: 'Tabs', params: { screen: 'Roster' } });
}

function dragWorkerToEarlyShift() {
  return dragMember({ member: plant.worker, fromShift: lateShift, toShift: earlyShift });
}

// fireGestureHandler always ends the gesture, so a drag in progress is driven through its callbacks.
async function holdWorkerOverEarlyShift(fromShift) {
  const point = await locateShiftCard(earlyShift);
  const { handlers } = await touchMember({ member: plant.worker, fromShift });
  handlers.onStart(point);
  handlers.onUpdate(point);
  return { dropWorker: () => handlers.onEnd(point, true) };
}

describe('before the drop', () => {
  it('shows that the member fits, without counting the source shift', async () => {
    await openRoster();

    await holdWorkerOverEarlyShift(lateShift);

    expect(await findText('Fits · 8 h this week')).toBeOnTheScreen();
  });

  it('shows a rest violation', async () => {
    await openRoster();
    await pressControl('Show staff list');

    await holdWorkerOverEarlyShift();

    expect(await findText('Only 8 h rest')).toBeOnTheScreen();
  });

  it('shows approved leave', async () => {
    await plant.addDocument(
      'requests',
      createTestLeave({ member: plant.worker, fromDate: '2027-03-10' }),
    );
    await openRoster();

    await holdWorkerOverEarlyShift(lateShift);

    expect(await findText('On leave')).toBeOnTheScreen();
  });
});

it('cancels a drag whose source unmounts when the app goes offline', async () => {
  const app = await openRoster();
  await holdWorkerOverEarlyShift(lateShift);
  const draggedChip = await findText('Asha Patel');

  app.services.network.setConnected(false);

  await waitForTextRemoval('Asha Patel');
  expect(draggedChip).not.toBeOnTheScreen();
});

it('ignores a second gesture while a drag is in progress', async () => {
  await openRoster();
  await pressControl('Show staff list');
  const { handlers } = await touchMember({ member: plant.worker });
  const { dropWorker } = await holdWorkerOverEarlyShift(lateShift);
  const secondPoint = await locateShiftCard(lateShift);

  handlers.onStart(secondPoint);
  handlers.onUpdate(secondPoint);
  handlers.onEnd(secondPoint, true);
  dropWorker();

  await findText('Asha Patel is on Early, Wed 10 March.');
  expect(await plant.listDocuments('assignments')).toMatchObject([{ shiftId: earlyShift.id }]);
});

describe('a drop', () => {
  it('moves the assignment', async () => {
    await openRoster();

    await dragWorkerToEarlyShift();

    await findText('Asha Patel is on Early, Wed 10 March.');
    expect(await plant.listDocuments('assignments')).toMatchObject([{ shiftId: earlyShift.id }]);
  });

  it('is reverted by Undo, which also reopens the target', async () => {
    await openRoster();

    await dragWorkerToEarlyShift();

    await pressControl('Undo');

    await findText('Asha Patel is on Late, Tue 9 March.');
    expect(await plant.findShift(earlyShift)).toMatchObject({ memberIds: [], isOpen: true });
  });

  it('rolls back when the server refuses it', async () => {
    await plant.updateDocument('members', plant.worker.id, { status: 'removed' });
    await openRoster();

    await dragWorkerToEarlyShift();

    await findText('Asha Patel has been removed from the organisation.');
    expect((await findShiftCard(earlyShift)).getByText('0/1')).toBeOnTheScreen();
  });

  it('cannot be overridden with a blank reason', async () => {
    await openRoster();
    await pressControl('Show staff list');
    await dragMember({ member: plant.worker, toShift: earlyShift });

    await pressControl('Override');

    expect(await findText('Reason is required.')).toBeOnTheScreen();
  });
});

describe('taps', () => {
  it('move a member to another shift', async () => {
    await openRoster();

    await pressControl('Asha Patel');
    await pressControl('Move to another shift');
    await pressControl('Early, Wed 10 March');

    await findText('Undo');
    expect(await plant.listDocuments('assignments')).toMatchObject([{ shiftId: earlyShift.id }]);
  });

  it('list the shifts that the member fits before those that break a rule', async () => {
    await plant.addShift({ startDate: '2027-03-12' });
    await openRoster();
    await pressControl('Show staff list');

    await pressControl(/^Asha Patel, 8 of 40/);

    await findText(/Fits/);
    const [firstOption] = screen.getAllByText(/^Early, /);
    expect(firstOption).toHaveTextContent('Early, Fri 12 March');
  });

  it('unassign a member', async () => {
    await openRoster();

    await pressControl('Asha Patel');
    await pressControl('Take off this shift');

    await findText('Asha Patel is off Late, Tue 9 March.');
    expect(screen.queryByText('Asha P')).toBeNull();
  });

  it('assign a member from the staff list', async () => {
    await openRoster();
    await pressControl('Show staff list');
    await pressControl(/^Nina Cole, 0 of 40/);
    await pressControl('Early, Wed 10 March');

    await findText('Undo');
    expect((await plant.findShift(earlyShift)).memberIds).toEqual([plant.supervisor.id]);
  });
});
