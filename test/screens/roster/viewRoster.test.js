import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { denyCollection } from '../../../dev/backend/temporaryProjects';
import { lightTheme } from '../../../src/constants/theme';
import { findLabel, findText, pressControl, renderApp } from '../../support/app';
import { TEST_PROJECT_ID } from '../../support/emulators';
import { createTestLeave, createTestMember, DAY_TIMES } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { findShiftCard } from '../../support/rosterDrag';
import { callAs } from '../../support/server';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function openRoster(member, params) {
  return renderApp({ member, route: 'Tabs', params: { screen: 'Roster', params } });
}

describe('the week view', () => {
  it('shows an assignment that another supervisor makes', async () => {
    const shift = await plant.addShift();
    await openRoster(plant.supervisor);
    await findText('0/1');

    await callAs(plant.manager, 'assign', { shiftId: shift.id, memberId: plant.worker.id });

    expect(await findText('Asha P')).toBeOnTheScreen();
  });

  it('marks in orange an overlap with a department that is filtered out', async () => {
    await plant.addShifts([
      { members: [plant.worker] },
      { ...DAY_TIMES, departmentId: plant.packing.id, members: [plant.worker] },
    ]);

    await openRoster(plant.supervisor, { departmentId: plant.assembly.id });

    expect(await findLabel('Asha Patel, overlaps another shift')).toHaveStyle({
      borderColor: lightTheme.tones.warning.accent,
    });
  });

  it('expands a card with more than six members', async () => {
    const members = await plant.addDocuments(
      'members',
      range(30).map((index) => createTestMember({ name: `Packer${index}` })),
    );
    await plant.addShift({ members });
    await openRoster(plant.supervisor);

    await pressControl('+24');

    expect(screen.getAllByText(/^Packer\d/)).toHaveLength(30);
  });

  it('hides drafts from a worker', async () => {
    const [draft, publishedShift] = await plant.addShifts([
      { status: 'draft', members: [plant.worker] },
      DAY_TIMES,
    ]);

    await openRoster(plant.worker);

    await findShiftCard(publishedShift);
    expect(screen.queryByTestId(`shift-card-${draft.id}`)).toBeNull();
  });

  it.each([
    ['draft', 0],
    ['published', 1],
  ])('shows a worker the overlap with a %s shift %d times', async (status, markCount) => {
    const [shift] = await plant.addShifts([
      { members: [plant.worker] },
      { ...DAY_TIMES, status, members: [plant.worker] },
    ]);

    await openRoster(plant.worker);

    expect((await findShiftCard(shift)).queryAllByLabelText(/overlaps/)).toHaveLength(markCount);
  });

  it('shows a worker their shift in another department', async () => {
    const shift = await plant.addShift({ departmentId: plant.packing.id, members: [plant.worker] });

    await openRoster(plant.worker);

    expect((await findShiftCard(shift)).getByText('You')).toBeOnTheScreen();
  });

  it.each([
    ['supervisor', 'Off: Asha P'],
    ['worker', 'You’re on leave'],
  ])('shows approved leave to the %s', async (appRole, expectedText) => {
    await plant.addDocument(
      'requests',
      createTestLeave({ member: plant.worker, fromDate: '2027-03-11' }),
    );

    await openRoster(plant[appRole]);

    expect(await findText(expectedText)).toBeOnTheScreen();
  });

  it('shows the name of a closure', async () => {
    await plant.addDocument('departmentClosures', {
      name: 'Spring shutdown',
      departmentIds: [plant.assembly.id],
      fromDate: '2027-03-12',
      toDate: '2027-03-12',
    });

    await openRoster(plant.supervisor);

    expect(await findText('Spring shutdown')).toBeOnTheScreen();
  });

  it('lists all staff beside a department that has no members', async () => {
    await plant.addShift({ departmentId: plant.packing.id });
    await openRoster(plant.manager, { departmentId: plant.packing.id });

    await pressControl('Show staff list');

    expect(await findText('Asha Patel')).toBeOnTheScreen();
  });

  it('loads the next week', async () => {
    await plant.addShift({ startDate: '2027-03-15', name: 'Stocktake' });
    await openRoster(plant.supervisor);
    await findText('No shifts this week');

    await pressControl('Next week');

    expect(await findText('Stocktake')).toBeOnTheScreen();
  });

  it('reports a failed leave query', async () => {
    await openRoster(plant.supervisor);
    await findText('No shifts this week');
    await denyCollection(TEST_PROJECT_ID, 'requests');

    await pressControl('Next week');

    expect(await findText('Time off or closures may be missing')).toBeOnTheScreen();
  });

  it('publishes the drafts after the understaffing summary', async () => {
    const shift = await plant.addShift({ status: 'draft' });
    await openRoster(plant.supervisor);

    await pressControl('Publish');
    await findText('Still understaffed');
    await pressControl('Publish 1 shift');

    await findText('1 shift published');
    expect((await plant.findShift(shift)).status).toBe('published');
  });
});

describe('the month view', () => {
  it('marks only the days that the viewer works', async () => {
    await plant.addShifts([
      { startDate: '2027-03-25', name: 'Stocktake', members: [plant.worker] },
      { startDate: '2027-03-26', name: 'Stocktake', members: [plant.supervisor] },
    ]);
    await openRoster(plant.worker);

    await pressControl('Month');

    expect(await findLabel(/^Thursday 25 March · You’re on/)).toHaveTextContent(/Stocktake/);
    expect(await findLabel(/^Friday 26 March/)).not.toHaveTextContent(/Stocktake/);
  });

  it('marks the viewer’s leave', async () => {
    const leave = createTestLeave({ member: plant.worker, fromDate: '2027-03-25' });
    await plant.addDocument('requests', leave);
    await openRoster(plant.worker);

    await pressControl('Month');

    expect(await findLabel('Thursday 25 March · You’re on leave')).toHaveTextContent(/Leave/);
  });

  it('lists the shifts of the selected day', async () => {
    await plant.addShift({ startDate: '2027-03-25', requiredCount: 3, members: [plant.worker] });
    await openRoster(plant.supervisor);
    await pressControl('Month');

    await pressControl('Thursday 25 March · 1 of 3 places filled');

    expect(await findText('Early · Assembly')).toBeOnTheScreen();
  });
});
