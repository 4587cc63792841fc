import { screen } from '@testing-library/react-native';

import { CardList } from '../../../src/components';
import { findLabel, findText, pressControl, renderApp } from '../../support/app';
import { LATE_TIMES } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { approveRequest, submitCover, submitHoliday, submitOffer } from '../../support/requests';
import { callAs } from '../../support/server';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function renderTab(tabName, member = plant.worker) {
  return renderApp({ member, route: 'Tabs', params: { screen: tabName } });
}

describe('the requests of a worker', () => {
  it('show a decision and its note as soon as it is made', async () => {
    const requestId = await submitHoliday(plant.worker);
    await renderTab('Requests');
    await pressControl('Holiday');
    await findText('Waiting for a supervisor’s decision');

    await approveRequest(plant.supervisor, requestId, { note: 'Enjoy it' });

    expect(await findText('Approved by Nina Cole')).toBeOnTheScreen();
    expect(await findText('“Enjoy it”')).toBeOnTheScreen();
  });

  it('can be cancelled after a confirmation', async () => {
    await submitHoliday(plant.worker);
    await renderTab('Requests');
    await pressControl('Holiday');

    await pressControl('Cancel holiday');
    await findText('Cancel holiday?');
    await pressControl('Cancel holiday');

    expect(await findText('Cancelled by Asha Patel')).toBeOnTheScreen();
  });

  it('include a cover request that names them, which they can accept', async () => {
    const requester = await plant.addMember({ name: 'Tom Reid' });
    await submitCover(requester, await plant.addShift({ members: [requester] }), {
      colleague: plant.worker,
    });
    await renderTab('Requests');

    await pressControl('Asks you to cover Wed 10 March, Early');
    await pressControl('Accept');

    expect(await findText('Accepted by Asha Patel')).toBeOnTheScreen();
  });

  it('never include the absence of a colleague, even when opened by its id', async () => {
    const colleague = await plant.addMember({ name: 'Tom Reid' });
    const requestId = 'absence';
    await callAs(plant.supervisor, 'recordAbsence', {
      requestId,
      memberId: colleague.id,
      fromDate: '2027-03-09',
      toDate: '2027-03-09',
      reason: 'Migraine',
    });

    await renderApp({ member: plant.worker, route: 'RequestDetail', params: { requestId } });

    expect(await findText('This request isn’t available')).toBeOnTheScreen();
  });
});

describe('a cover request that awaits a colleague', () => {
  it('counts in neither the supervisor’s badge nor the Waiting tab', async () => {
    const shift = await plant.addShift({ members: [plant.worker] });
    await submitCover(plant.worker, shift, { colleague: await plant.addMember() });
    await submitHoliday(plant.worker);

    await renderTab('Requests', plant.supervisor);

    expect(await findLabel(/^Requests, 1 /)).toBeOnTheScreen();
    expect(await findText('Waiting (1)')).toBeOnTheScreen();
  });
});

describe('Open shifts', () => {
  it('lists only the shifts that match the skills of the worker', async () => {
    await plant.addShifts([
      { isOpen: true },
      { isOpen: true, ...LATE_TIMES, requiredSkills: ['Forklift'] },
    ]);

    await renderTab('OpenShiftsTab');

    expect(await findText('Early · Assembly')).toBeOnTheScreen();
    expect(screen.queryByText('Late · Assembly')).toBeNull();
  });

  it('sends an offer', async () => {
    const shift = await plant.addShift({ isOpen: true });
    await renderTab('OpenShiftsTab');

    await pressControl('Offer to take it');

    await findText('You’ve offered. Your supervisor confirms next.');
    expect(await plant.listDocuments('requests')).toMatchObject([
      { type: 'offer', shiftId: shift.id },
    ]);
  });

  it('withdraws an offer', async () => {
    await submitOffer(plant.worker, await plant.addShift({ isOpen: true }));
    await renderTab('OpenShiftsTab');

    await pressControl('Withdraw offer');

    await findLabel('Offer to take it');
    expect(await plant.listDocuments('requests')).toMatchObject([{ status: 'cancelled' }]);
  });

  it('shows the rule that would break, in place of the offer button', async () => {
    await plant.addShifts([
      { isOpen: true },
      { startDate: '2027-03-09', ...LATE_TIMES, members: [plant.worker] },
    ]);

    await renderTab('OpenShiftsTab');

    expect(await findText('You’d get 8 h of rest, and the minimum is 11 h.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Offer to take it')).toBeNull();
  });

  it('lists the shifts that the worker may take first', async () => {
    await plant.addShifts([
      { isOpen: true },
      { isOpen: true, ...LATE_TIMES },
      { startDate: '2027-03-09', ...LATE_TIMES, members: [plant.worker] },
    ]);

    await renderTab('OpenShiftsTab');

    await findLabel('Offer to take it');
    // FlashList positions its cells absolutely, so their tree order is not the displayed order.
    const { data } = screen.UNSAFE_getByType(CardList).props;
    expect(data.map(({ name }) => name)).toEqual(['Late', 'Early']);
  });

  it('leads to the roster when it is empty', async () => {
    await renderTab('OpenShiftsTab');

    await pressControl('Open roster');

    expect(await findText('No shifts this week')).toBeOnTheScreen();
  });

  it('opens from a supervisor’s Home, with the number of offers', async () => {
    await submitOffer(plant.worker, await plant.addShift({ isOpen: true }));

    await renderApp({ member: plant.supervisor });

    await pressControl('1 open shift to fill');

    expect(await findText('Tomorrow · Early · 1 offer')).toBeOnTheScreen();
  });
});
