import { addDays, listDates } from '@rotaline/domain';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { GroupedList } from '../../../src/components';
import {
  findLabel,
  findText,
  pressControl,
  renderApp,
  typeText,
  waitForScreen,
  waitForTextRemoval,
} from '../../support/app';
import { createTestLeave, LATE_TIMES } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import {
  approveRequest,
  NEXT_TUESDAY,
  submitCover,
  submitHoliday,
  submitOffer,
} from '../../support/requests';
import { callAs } from '../../support/server';

let plant;
let colleague;

beforeEach(async () => {
  plant = await createTestPlant();
  colleague = await plant.addMember({ name: 'Tom Reid' });
});

function renderQueue(member = plant.supervisor) {
  return renderApp({ member, route: 'Tabs', params: { screen: 'Requests' } });
}

function renderDetail(requestId) {
  return renderApp({ member: plant.supervisor, route: 'RequestDetail', params: { requestId } });
}

describe('the effect of a request', () => {
  it('names the shifts that fall short and who else is off', async () => {
    const toDate = addDays(NEXT_TUESDAY, 1);
    await plant.addShifts(
      [NEXT_TUESDAY, toDate].map((startDate) => ({
        startDate,
        ...LATE_TIMES,
        members: [plant.worker],
      })),
    );
    await plant.addDocument('requests', createTestLeave({ member: colleague, fromDate: toDate }));
    await submitHoliday(plant.worker, { toDate });

    await renderQueue();

    expect(
      await findText('Leaves Late at 0/1 on 2 days. Tom Reid is also off then.'),
    ).toBeOnTheScreen();
  });

  it('is updated when someone else approves another request', async () => {
    await plant.addShift({ startDate: NEXT_TUESDAY, members: [plant.worker, colleague] });
    await submitHoliday(plant.worker);
    const requestId = await submitHoliday(colleague);
    await renderQueue();
    await findText('No shift falls short.');

    await approveRequest(plant.manager, requestId);

    expect(await findText(/^Leaves Early on Tue 16 March at 0\/1/)).toBeOnTheScreen();
  });

  it('states the overtime that an offer creates', async () => {
    await plant.addShifts(
      listDates('2027-03-08', '2027-03-12').map((startDate) => ({
        startDate,
        members: [plant.worker],
      })),
    );
    await submitOffer(
      plant.worker,
      await plant.addShift({ startDate: '2027-03-13', isOpen: true }),
    );

    await renderQueue(plant.manager);

    expect(
      await findText('Breaks no rule. 48 h that week, adding 8 h of overtime.'),
    ).toBeOnTheScreen();
  });
});

describe('deciding', () => {
  it('leads from approved leave to cover for the vacated shift', async () => {
    await plant.addShift({ startDate: NEXT_TUESDAY, members: [plant.worker] });
    await submitHoliday(plant.worker);
    await renderQueue();

    await pressControl('Approve');
    await pressControl('Find cover');

    expect(await findText('Asha Patel is on holiday')).toBeOnTheScreen();
  });

  it('declines with a note', async () => {
    await submitHoliday(plant.worker);
    await renderQueue();

    await pressControl('Add a note');
    await typeText('Note', 'Stocktake that day');
    await pressControl('Done');
    await findText('Your note: “Stocktake that day”');
    await pressControl('Decline');

    await findText('Nothing is waiting');
    expect(await plant.listDocuments('requests')).toMatchObject([
      { status: 'declined', decisionNote: 'Stocktake that day' },
    ]);
  });

  it('shows a broken rule, and approves only with an override', async () => {
    const shift = await plant.addShift({ isOpen: true });
    await submitOffer(plant.worker, shift);
    await plant.addShift({ startDate: '2027-03-09', ...LATE_TIMES, members: [plant.worker] });
    await renderQueue();
    await findText(/Asha would get 8 h between shifts/);

    await pressControl('Approve');
    await typeText('Reason to override', 'Line stop');
    await pressControl('Override');

    await findText('Approved. Asha has been told.');
    expect(await plant.findShift(shift)).toMatchObject({
      memberIds: [plant.worker.id],
      overrideCount: 1,
    });
  });

  it('lets the supervisor pick cover when nobody is named', async () => {
    const shift = await plant.addShift({ members: [plant.worker] });
    await submitCover(plant.worker, shift);
    await renderQueue();

    await pressControl('Approve');
    await pressControl('Pick cover');
    await pressControl('Assign Tom Reid');

    await findText('Nothing is waiting');
    expect((await plant.findShift(shift)).memberIds).toEqual([colleague.id]);
  });

  it('disables Approve until the named colleague accepts', async () => {
    await submitCover(plant.worker, await plant.addShift({ members: [plant.worker] }), {
      colleague,
    });

    await renderQueue();

    await findText('Waiting for Tom Reid to accept.');
    expect(await findLabel('Approve')).toBeDisabled();
  });

  it('is disabled offline', async () => {
    await submitHoliday(plant.worker);
    const app = await renderQueue();
    await findText('No shifts are affected.');

    app.services.network.setConnected(false);

    await findText(/^Offline/);
    expect(await findLabel('Approve')).toBeDisabled();
  });

  it('is not offered on the own request of a supervisor', async () => {
    await renderDetail(await submitHoliday(plant.supervisor));

    await findText(/You can’t decide your own request/);
    expect(screen.queryByLabelText('Approve')).toBeNull();
  });
});

describe('the decided requests', () => {
  it('load older ones when the list is scrolled to its end', async () => {
    const requests = range(25).map((index) =>
      createTestLeave({
        member: colleague,
        fromDate: NEXT_TUESDAY,
        memberName: `Person ${index}`,
        decidedAt: index + 1,
      }),
    );
    await plant.addDocuments('requests', requests);
    await renderQueue();
    await pressControl('Decided');

    await fireEventAsync(await findText('Person 24'), 'endReached');

    // The list renders only its first rows, so the oldest is asserted in its data.
    const listRequests = () => screen.UNSAFE_getByType(GroupedList).props.data;
    await waitForScreen('25 rows', () => listRequests().length === 25);
    expect(listRequests().at(-1).memberName).toBe('Person 0');
  });
});

describe('filters', () => {
  it('narrow the queue by type', async () => {
    await submitHoliday(plant.worker);
    await submitOffer(colleague, await plant.addShift({ isOpen: true }));
    await renderQueue();
    await findText('Asha Patel');

    await pressControl('Filter');
    await pressControl('Type');
    await pressControl('Open shift');

    await waitForTextRemoval('Asha Patel');
    expect(await findText('Tom Reid')).toBeOnTheScreen();
  });

  it.each(['supervisor', 'manager'])(
    'narrow the decided requests of a %s by status',
    async (appRole) => {
      await approveRequest(plant.supervisor, await submitHoliday(plant.worker));
      await callAs(colleague, 'cancelRequest', { requestId: await submitHoliday(colleague) });
      await renderQueue(
        await plant.addMember({
          name: 'Helen Shaw',
          appRole,
          departmentIds: [plant.assembly.id, plant.packing.id],
        }),
      );
      await pressControl('Decided');
      await findText('Asha Patel');

      await pressControl('Filter');
      await pressControl('Status');
      await pressControl('Cancelled');

      await waitForTextRemoval('Asha Patel');
      expect(await findText('Tom Reid')).toBeOnTheScreen();
    },
  );
});
