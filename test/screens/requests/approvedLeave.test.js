import { findText, pickDate, pressControl, renderApp } from '../../support/app';
import { createTestPlant } from '../../support/plant';
import { addTwoDayHoliday, NEXT_WEDNESDAY } from '../../support/requests';
import { callAs } from '../../support/server';

let plant;
let shifts;
let requestId;

beforeEach(async () => {
  plant = await createTestPlant();
  ({ shifts, requestId } = await addTwoDayHoliday(plant));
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
