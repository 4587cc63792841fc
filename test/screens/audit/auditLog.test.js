import { DAY_MS, MINUTE_MS } from '@rotaline/domain';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import {
  findLabel,
  findText,
  listVisibleTexts,
  pickDateRange,
  pressControl,
  renderApp,
  waitForScreen,
} from '../../support/app';
import { countClientReads } from '../../support/clientReads';
import { FROZEN_NOW } from '../../support/emulators';
import { createTestId, LATE_TIMES } from '../../support/factories';
import { openRouteAfterHome } from '../../support/openRouteAfterHome';
import { createTestPlant } from '../../support/plant';
import { callAs } from '../../support/server';

let plant;
let shift;

beforeEach(async () => {
  plant = await createTestPlant();
  shift = await plant.addShift(LATE_TIMES);
});

afterEach(() => jest.restoreAllMocks());

function renderAuditLog(member = plant.supervisor, params) {
  return renderApp({ member, route: 'AuditLog', params });
}

/** Returns an entry titled "Assigned `memberName`". */
function createEntry(memberName, fields) {
  return {
    id: createTestId(),
    actorName: 'Nina Cole',
    entity: 'assignment',
    action: 'assign',
    eventName: 'memberAssigned',
    messageParams: { memberName, shiftName: 'Late', startDate: '2027-03-10' },
    before: null,
    after: null,
    departmentId: plant.assembly.id,
    shiftIds: [],
    memberIds: [],
    overrideReason: null,
    at: FROZEN_NOW,
    ...fields,
  };
}

const addEntries = (entries) => plant.addDocuments('auditEntries', entries);

function listTitles() {
  return listVisibleTexts()
    .filter((text) => text.startsWith('Assigned '))
    .sort();
}

async function expectMemberNames(memberNames) {
  await waitForScreen(
    `${memberNames.length} entries`,
    () => listTitles().length === memberNames.length,
  );
  expect(listTitles()).toEqual(memberNames.map((name) => `Assigned ${name}`));
}

describe('an entry', () => {
  it('shows the time, the actor, the action and the changed fields of an update', async () => {
    await callAs(plant.manager, 'saveShift', {
      ...shift,
      shiftId: shift.id,
      expectedUpdatedAt: shift.updatedAt,
      endTime: '23:00',
      requiredCount: 4,
    });

    await renderAuditLog();

    await findText('Changed a shift');
    for (const text of [
      'Today',
      '05:32',
      'Late, Wed 10 March · by Paul Grant',
      'End 22:00 → 23:00',
      'People needed 1 → 4',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the fields of a creation on a press', async () => {
    await callAs(plant.manager, 'saveShift', {
      ...shift,
      shiftId: createTestId(),
      expectedUpdatedAt: null,
      requiredCount: 4,
    });
    await renderAuditLog();

    await pressControl('Created a shift');

    expect(await findText('People needed 4')).toBeOnTheScreen();
  });

  it('shows the worst violation of an overridden rule, and the reason', async () => {
    const overriddenViolations = [10, 8].map((actualValue) => ({
      ruleName: 'minRestHours',
      actualValue,
      limitValue: 11,
    }));
    await addEntries([
      createEntry('Ben', { overrideReason: 'Emergency line stop', overriddenViolations }),
    ]);

    await renderAuditLog();

    expect(await findText('Overrode minimum rest (8 h of 11 h)')).toBeOnTheScreen();
    expect(screen.getByText('“Emergency line stop”')).toBeOnTheScreen();
  });
});

it.each([
  ['supervisor', ['Assembly']],
  ['manager', ['Assembly', 'Organisation', 'Packing']],
])('shows a %s the entries of %j', async (appRole, expectedNames) => {
  await addEntries([
    createEntry('Assembly'),
    createEntry('Packing', { departmentId: plant.packing.id }),
    createEntry('Organisation', { departmentId: null }),
  ]);

  await renderAuditLog(plant[appRole]);

  await expectMemberNames(expectedNames);
});

it('shows a change once when it is stored for two departments', async () => {
  await addEntries([createEntry('Ben'), createEntry('Ben', { departmentId: plant.packing.id })]);

  await renderAuditLog(plant.manager);

  await expectMemberNames(['Ben']);
});

describe.each(['supervisor', 'manager'])('the filters of a %s', (appRole) => {
  beforeEach(async () => {
    const memberIds = [plant.worker.id];
    const shiftIds = [shift.id];
    await addEntries([
      createEntry('Both', { memberIds, shiftIds }),
      createEntry('Person', { memberIds }),
      createEntry('Shift', { shiftIds }),
      createEntry('Old', { at: FROZEN_NOW - 7 * DAY_MS }),
    ]);
    await renderAuditLog(plant[appRole]);
    await expectMemberNames(['Both', 'Old', 'Person', 'Shift']);
  });

  it('select by date', async () => {
    await pickDateRange('Tuesday 2 March');

    await expectMemberNames(['Old']);
  });

  it('select by person', async () => {
    await pressControl('Person');
    await pressControl(/^Asha Patel/);

    await expectMemberNames(['Both', 'Person']);
  });

  it('select by shift', async () => {
    await pressControl('Shift');
    await pressControl('Next day');
    await pressControl(/^Late · Assembly/);

    await expectMemberNames(['Both', 'Shift']);
  });
});

it('finds the entry of a person and a shift beyond the first page', async () => {
  const shiftIds = [shift.id];
  await addEntries([
    ...range(35).map((index) => createEntry(`Other ${index}`, { shiftIds })),
    createEntry('Asha', { shiftIds, memberIds: [plant.worker.id], at: FROZEN_NOW - 60 * DAY_MS }),
  ]);

  await renderAuditLog(plant.supervisor, { shiftId: shift.id, memberId: plant.worker.id });

  await expectMemberNames(['Asha']);
});

it('reads one page, and the next at the end of the list', async () => {
  await addEntries(
    range(100).map((index) =>
      createEntry(`Member ${index}`, { at: FROZEN_NOW - index * MINUTE_MS }),
    ),
  );
  await openRouteAfterHome(plant.manager, 'AuditLog');
  await findText('Assigned Member 0');
  const counter = countClientReads();

  await fireEventAsync(screen.getByTestId('audit-entries'), 'endReached');

  await waitForScreen('the next page', () => counter.readCount > 0);
  expect(counter.readCount).toBe(30);
});

it('clears the filters from the no-matches state', async () => {
  await addEntries([createEntry('Old', { at: FROZEN_NOW - 400 * DAY_MS })]);
  await renderAuditLog();
  await pressControl('Dates');
  await pressControl('Last 7 days');

  await pressControl('Show all changes');

  await expectMemberNames(['Old']);
  expect(await findLabel('Dates')).toHaveTextContent(/Any time/);
});
