import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  findLabel,
  findText,
  pickDate,
  pickDateRange,
  pickTime,
  pressControl,
  renderApp,
  typeText,
} from '../../support/app';
import { LATE_TIMES, NIGHT_TIMES } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { NEXT_TUESDAY, submitHoliday } from '../../support/requests';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function renderForm(type, params) {
  return renderApp({ member: plant.worker, route: 'RequestForm', params: { type, ...params } });
}

async function sendRequest() {
  await pressControl('Send request');
  await findText('Request sent');
  return plant.listDocuments('requests');
}

describe('the leave form', () => {
  it('lists the published shifts that the dates touch, and no draft', async () => {
    await plant.addShifts([
      { startDate: NEXT_TUESDAY, members: [plant.worker] },
      { startDate: NEXT_TUESDAY, members: [plant.worker], ...NIGHT_TIMES, status: 'draft' },
    ]);
    await renderForm('holiday');

    await pickDateRange('Tuesday 16 March');

    expect(await findText('Tue 16 March · 06:00–14:00')).toBeOnTheScreen();
    expect(screen.queryByText('Night · Assembly')).toBeNull();
  });

  it('warns of a night that runs into the first day', async () => {
    await plant.addShift({ startDate: '2027-03-15', members: [plant.worker], ...NIGHT_TIMES });
    await renderForm('holiday');

    await pickDateRange('Tuesday 16 March');

    expect(
      await findText(/Night on Mon 15 March runs until 06:00 on the first day/),
    ).toBeOnTheScreen();
  });

  it('requires the dates', async () => {
    await renderForm('holiday');

    await pressControl('Send request');

    expect(await findText('Choose the dates.')).toBeOnTheScreen();
  });

  it('sends an absence with its kind, times and reason', async () => {
    await renderForm('absence');

    await pressControl('Other');
    await fireEventAsync(await findLabel('Whole days'), 'valueChange', false);
    await pickTime('From', '10:00');
    await pickTime('Until', '12:00');
    await typeText('Note (optional)', 'Dentist');

    expect(await sendRequest()).toMatchObject([
      {
        type: 'absence',
        absenceKind: 'other',
        from: Date.parse('2027-03-09T10:00:00Z'),
        reason: 'Dentist',
      },
    ]);
  });

  it('shows a refusal and keeps the typed note', async () => {
    await submitHoliday(plant.worker);
    await renderForm('holiday');
    await pickDateRange('Tuesday 16 March');
    await typeText('Note (optional)', 'Wedding');

    await pressControl('Send request');

    expect(await findText(/overlaps a holiday .* Tue 16 March/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Wedding')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await renderForm('holiday');
    await typeText('Note (optional)', 'Wedding');

    await pressControl('Back');

    expect(await findText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the cover form', () => {
  it('sends a request that names nobody for the shift it was opened from', async () => {
    const shift = await plant.addShift({ members: [plant.worker] });
    await renderForm('cover', { shiftId: shift.id });

    expect(await sendRequest()).toMatchObject([{ shiftId: shift.id, coverMemberId: null }]);
  });

  it('sends a swap for one of the shifts of a colleague', async () => {
    const colleague = await plant.addMember({ name: 'Tom Reid' });
    const [shift, swapShift] = await plant.addShifts([
      { members: [plant.worker] },
      { members: [colleague], ...LATE_TIMES },
    ]);
    await renderForm('cover');

    await pressControl('Shift');
    await pressControl('Wed 10 March · Early');
    await pressControl('Who covers');
    await pressControl('Tom Reid');
    await pressControl('Shift in return');
    await pressControl('Wed 10 March · Late');

    expect(await sendRequest()).toMatchObject([
      { shiftId: shift.id, coverMemberId: colleague.id, swapShiftId: swapShift.id },
    ]);
  });

  it('warns of a swap shift that would break a rule, without counting the shift given up', async () => {
    const colleague = await plant.addMember({ name: 'Tom Reid' });
    const [shift] = await plant.addShifts([
      { members: [plant.worker] },
      { members: [plant.worker], startDate: '2027-03-12' },
      { members: [colleague], ...LATE_TIMES },
      { members: [colleague], ...LATE_TIMES, startDate: '2027-03-11' },
    ]);
    await renderForm('cover', { shiftId: shift.id });

    await pressControl('Who covers');
    await pressControl('Tom Reid');
    await pressControl('Shift in return');

    expect(await findText('14:00–22:00 · Assembly · Only 8 h rest')).toBeOnTheScreen();
    expect(screen.getByText('14:00–22:00 · Assembly')).toBeOnTheScreen();
  });

  it('shows an empty state to a worker with no shifts', async () => {
    await renderForm('cover');

    expect(await findText('No shifts to cover')).toBeOnTheScreen();
  });
});

describe('the overtime form', () => {
  it('sends the date, the hours and the department of the worker', async () => {
    await renderForm('overtime');

    await pickDate('Date', '2027-03-08');
    await typeText('Hours', '1.5');

    expect(await sendRequest()).toMatchObject([
      { fromDate: '2027-03-08', hours: 1.5, departmentIds: [plant.assembly.id] },
    ]);
  });

  it('names the limit on hours', async () => {
    await renderForm('overtime');
    await typeText('Hours', '30');

    await pressControl('Send request');

    expect(await findText('Hours must be at most 24.')).toBeOnTheScreen();
  });
});
