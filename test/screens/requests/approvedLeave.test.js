import { screen } from '@testing-library/react-native';

import { findText, pickDate, pressControl, renderApp } from '../../support/app';
import { createTimedAbsence, NIGHT_TIMES } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { addTwoDayHoliday, NEXT_WEDNESDAY } from '../../support/requests';
import { callAs } from '../../support/server';

let plant;
let shifts;
let requestId;

beforeEach(async () => {
  plant = await createTestPlant();
});

function renderDetail() {
  return renderApp({ member: plant.supervisor, route: 'RequestDetail', params: { requestId } });
}

async function restoreOneShift() {
  await pressControl('Restore 1 shift');
  await findText('Asha is back on 1 shift.');
  const storedShifts = await Promise.all(shifts.map(plant.findShift));
  return storedShifts.map(({ memberIds }) => memberIds);
}

describe('approved leave', () => {
  beforeEach(async () => {
    ({ shifts, requestId } = await addTwoDayHoliday(plant));
  });

  it('leads to cover for each vacated shift', async () => {
    const app = await renderDetail();

    await pressControl('Find cover', { index: 0 });

    expect(await app.waitForRoute('FindCover')).toMatchObject({
      params: { shiftId: shifts[0].id },
    });
  });

  it('once cancelled, restores by default only the shifts that are still understaffed', async () => {
    const colleague = await plant.addMember({ name: 'Tom Reid' });
    await callAs(plant.supervisor, 'assign', { shiftId: shifts[1].id, memberId: colleague.id });
    await callAs(plant.worker, 'cancelRequest', { requestId });

    await renderDetail();

    expect(await restoreOneShift()).toEqual([[plant.worker.id], [colleague.id]]);
  });

  it('once ended early, restores only the shifts from the first day back', async () => {
    await renderDetail();

    await pressControl('Back early');
    await pickDate('First day back', NEXT_WEDNESDAY);
    await pressControl('Save');

    expect(await restoreOneShift()).toEqual([[], [plant.worker.id]]);
  });
});

describe('a full running shift from which a member went home', () => {
  let night;
  let colleague;

  function addAbsence(member) {
    return plant.addDocument(
      'requests',
      createTimedAbsence({ member, date: '2027-03-09', fromTime: '03:00', toTime: '06:00' }),
    );
  }

  function assignColleague() {
    return callAs(plant.supervisor, 'assign', { shiftId: night.id, memberId: colleague.id });
  }

  function renderShiftDetail() {
    return renderApp({
      member: plant.supervisor,
      route: 'ShiftDetail',
      params: { shiftId: night.id },
    });
  }

  beforeEach(async () => {
    colleague = await plant.addMember({ name: 'Dev Nair' });
    night = await plant.addShift({
      startDate: '2027-03-08',
      ...NIGHT_TIMES,
      members: [plant.worker],
    });
    ({ id: requestId } = await addAbsence(plant.worker));
  });

  it.each([
    ['the request', renderDetail],
    ['Shift Detail', renderShiftDetail],
  ])('gets cover from %s', async (_screenName, renderScreen) => {
    await renderScreen();

    await pressControl('Find cover');
    await pressControl('Assign Dev Nair');

    await findText('Shift covered');
    expect((await plant.findShift(night)).memberIds).toEqual([plant.worker.id, colleague.id]);
  });

  it('has no Find cover once it is covered', async () => {
    await assignColleague();

    await renderShiftDetail();

    await findText('Off for part');
    expect(screen.queryByText('Find cover')).toBeNull();
  });

  it('needs cover again when a second member goes home', async () => {
    await assignColleague();
    await renderApp({
      member: plant.supervisor,
      route: 'RecordAbsence',
      params: { memberId: colleague.id },
    });

    await pressControl('Record and find cover');

    expect(await findText('0/1')).toBeOnTheScreen();
  });
});
