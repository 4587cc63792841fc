import { setTimeout as delay } from 'node:timers/promises';

import { uniq } from 'es-toolkit';
import { Profiler } from 'react';

import { findText, renderApp, waitForScreen } from '../../support/app';
import { LATE_TIMES } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { findShiftCard, locateShiftCard, touchMember } from '../../support/rosterDrag';
import { callAs } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

// Each render of a card that has members also renders its CardPeople.
const cardPeopleModule = require('../../../src/screens/roster/week/CardPeople');

const IDLE_MS = 300;
// Inside the first column, and beyond the edge at which the grid scrolls.
const POINTER_X = 80;

const handleCommit = jest.fn();
let cardPeopleSpy;
let plant;
let sourceShift;
let targetShift;
let otherShift;

function CommitProfiler({ children }) {
  return (
    <Profiler id="app" onRender={handleCommit}>
      {children}
    </Profiler>
  );
}

function waitUntilIdle() {
  return waitUntil(async () => {
    const commitCount = handleCommit.mock.calls.length;
    await delay(IDLE_MS);
    return handleCommit.mock.calls.length === commitCount;
  });
}

beforeEach(async () => {
  cardPeopleSpy = jest.spyOn(cardPeopleModule, 'CardPeople');
  plant = await createTestPlant();
  const colleague = await plant.addMember({ name: 'Tom Reid' });
  [sourceShift, targetShift, otherShift] = await plant.addShifts([
    { startDate: '2027-03-09', members: [plant.worker, colleague] },
    { startDate: '2027-03-10', members: [colleague], requiredCount: 2 },
    { ...LATE_TIMES, startDate: '2027-03-10', members: [plant.supervisor] },
  ]);
  await renderApp({ member: plant.supervisor, route: 'Roster', wrapper: CommitProfiler });
  await locateShiftCard(targetShift);
});

afterEach(() => jest.restoreAllMocks());

describe('an assignment from another device', () => {
  async function listRenderedShiftIds(input) {
    await waitUntilIdle();
    cardPeopleSpy.mockClear();
    await callAs(plant.manager, 'assign', { memberId: plant.worker.id, ...input });
    const card = await findShiftCard(targetShift);
    await waitForScreen('the new chip', () => card.queryByLabelText(plant.worker.name));
    await waitUntilIdle();
    return uniq(cardPeopleSpy.mock.calls.map(([{ shift }]) => shift.id)).sort();
  }

  it('renders only the card of its shift', async () => {
    expect(await listRenderedShiftIds({ shiftId: targetShift.id })).toEqual([targetShift.id]);
  });

  it('renders only the source and the target card of a move', async () => {
    const input = { shiftId: targetShift.id, fromShiftId: sourceShift.id };

    expect(await listRenderedShiftIds(input)).toEqual([sourceShift.id, targetShift.id].sort());
  });
});

describe('during a drag', () => {
  let handlers;
  let targetPoint;
  let otherPoint;

  beforeEach(async () => {
    targetPoint = { ...(await locateShiftCard(targetShift)), absoluteX: POINTER_X };
    otherPoint = { ...(await locateShiftCard(otherShift)), absoluteX: POINTER_X };
    ({ handlers } = await touchMember({ member: plant.worker, fromShift: sourceShift }));
    handlers.onStart(targetPoint);
    handlers.onUpdate(targetPoint);
    await findText(/^Fits/);
    await waitUntilIdle();
    handleCommit.mockClear();
  });

  it('commits nothing while the pointer moves within one card', async () => {
    const { absoluteX, absoluteY } = targetPoint;
    for (let offset = 1; offset <= 20; offset += 1)
      handlers.onUpdate({ absoluteX: absoluteX + offset, absoluteY: absoluteY + offset });
    await waitUntilIdle();

    expect(handleCommit).not.toHaveBeenCalled();
  });

  it('renders the verdict, but no card, when the pointer enters another card', async () => {
    cardPeopleSpy.mockClear();

    handlers.onUpdate(otherPoint);
    const card = await findShiftCard(otherShift);
    await waitForScreen('the verdict', () => card.queryByText(/^Fits/));

    expect(handleCommit).toHaveBeenCalled();
    expect(cardPeopleSpy).not.toHaveBeenCalled();
  });
});
