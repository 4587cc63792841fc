import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  findText,
  pickDateRange,
  pressControl,
  renderApp,
  typeText,
  waitForTextRemoval,
} from '../../support/app';
import { createTimedAbsence, LATE_TIMES, NIGHT_TIMES } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { submitOffer } from '../../support/requests';

const TODAY = '2027-03-09';
const YESTERDAY = '2027-03-08';

let plant;
let colleague;

beforeEach(async () => {
  plant = await createTestPlant();
  colleague = await plant.addMember({ name: 'Dev Nair', phone: '07700 900123' });
});

describe('Record absence', () => {
  function renderAbsenceForm() {
    return renderApp({
      member: plant.supervisor,
      route: 'RecordAbsence',
      params: { memberId: plant.worker.id },
    });
  }

  it('goes from Home to a recorded absence with legal cover in four taps', async () => {
    const unrestedMember = await plant.addMember({ name: 'Ben Okafor' });
    const [shift] = await plant.addShifts([
      { startDate: TODAY, members: [plant.worker] },
      { startDate: YESTERDAY, ...LATE_TIMES, members: [unrestedMember] },
    ]);
    await renderApp({ member: plant.supervisor });
    const countedPress = jest.fn(pressControl);

    await countedPress('Record absence');
    await countedPress('Asha Patel');
    await countedPress('Record and find cover');
    await findText('Asha Patel is absent');
    await countedPress(/^Assign /, { index: 0 });
    await findText('Shift covered');

    expect(countedPress).toHaveBeenCalledTimes(4);
    expect(await plant.listDocuments('requests')).toMatchObject([
      { type: 'absence', status: 'approved', memberId: plant.worker.id },
    ]);
    expect(await plant.findShift(shift)).toMatchObject({
      memberIds: [colleague.id],
      overrideCount: 0,
    });
  });

  it('leads through each shift of a longer absence, and then back to Home', async () => {
    const shifts = await plant.addShifts(
      [TODAY, '2027-03-10'].map((startDate) => ({ startDate, members: [plant.worker] })),
    );
    const app = await renderApp({ member: plant.supervisor, route: 'RecordAbsence' });
    await pressControl('Asha Patel');
    await pickDateRange('Tuesday 9 March', 'Wednesday 10 March');
    await pressControl('Record and find cover');

    await pressControl('Assign Dev Nair');
    await pressControl('Cover the last shift');
    await pressControl('Assign Dev Nair');
    await findText('Dev Nair is on Early, Wed 10 March.');
    await pressControl('Done');

    await app.waitForRoute('Home');
    expect(await Promise.all(shifts.map(plant.findShift))).toMatchObject([
      { memberIds: [colleague.id] },
      { memberIds: [colleague.id] },
    ]);
  });

  it.each([
    ['Went home', true],
    ['Didn’t come in', false],
  ])('with “%s” during a shift leaves the person on it: %s', async (label, isStillAssigned) => {
    const night = await plant.addShift({
      startDate: YESTERDAY,
      ...NIGHT_TIMES,
      members: [plant.worker, colleague],
    });
    await renderAbsenceForm();

    await pressControl(label);
    await pressControl('Record absence');

    await findText('Asha Patel is marked absent.');
    expect((await plant.findShift(night)).memberIds.includes(plant.worker.id)).toBe(
      isStillAssigned,
    );
  });

  it('leads to cover for the rest of a full shift', async () => {
    const night = await plant.addShift({
      startDate: YESTERDAY,
      ...NIGHT_TIMES,
      members: [plant.worker],
    });
    await renderAbsenceForm();

    await pressControl('Record and find cover');
    await findText('Asha Patel is off for part of the shift');
    await pressControl('Assign Dev Nair');

    await findText('On it: Dev Nair');
    await findText('Dev Nair is on Night, Mon 8 March.');
    expect((await plant.findShift(night)).memberIds).toEqual([plant.worker.id, colleague.id]);
  });

  it('shows that a whole day keeps a shift from which the person already went home', async () => {
    await plant.addShift({ startDate: YESTERDAY, ...NIGHT_TIMES, members: [plant.worker] });
    await plant.addDocument(
      'requests',
      createTimedAbsence({ member: plant.worker, date: TODAY, fromTime: '03:00', toTime: '06:00' }),
    );
    await renderAbsenceForm();

    await pressControl('Didn’t come in');

    expect(await findText('Part of it')).toBeOnTheScreen();
  });

  it('records a holiday', async () => {
    await renderAbsenceForm();

    await pressControl('Holiday');
    await pressControl('Record holiday');

    await findText('Asha Patel’s holiday is recorded.');
    expect(await plant.listDocuments('requests')).toMatchObject([{ type: 'holiday' }]);
  });

  it('finds a person who is not rostered by name', async () => {
    await renderApp({ member: plant.manager, route: 'RecordAbsence' });
    await findText('Asha Patel');

    await typeText('Who is absent?', 'nair');

    await waitForTextRemoval('Asha Patel');
    expect(await findText('Dev Nair')).toBeOnTheScreen();
  });
});

describe('Find cover', () => {
  let shift;

  beforeEach(async () => {
    shift = await plant.addShift({ isOpen: true });
  });

  function renderFindCover() {
    return renderApp({
      member: plant.supervisor,
      route: 'FindCover',
      params: { shiftId: shift.id },
    });
  }

  it('says why each person fits', async () => {
    await plant.addShift({ startDate: YESTERDAY, members: [colleague] });

    await renderFindCover();

    expect(await findText('No overtime · 16 h week')).toBeOnTheScreen();
  });

  it('dials the number of a candidate', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderFindCover();

    await pressControl('Call Dev Nair');

    expect(openUrl).toHaveBeenCalledWith('tel:07700900123');
  });

  it('asks for an override before assigning someone who would break a rule', async () => {
    await plant.addShift({ startDate: TODAY, ...LATE_TIMES, members: [colleague] });
    await renderFindCover();

    await pressControl('Only 8 h rest');

    expect(await findText('This breaks a working-time rule')).toBeOnTheScreen();
  });

  it('approves the offer of a candidate who made one', async () => {
    await submitOffer(colleague, shift);
    await renderFindCover();
    await findText('Offered');

    await pressControl('Assign Dev Nair');

    await findText('Shift covered');
    expect(await plant.listDocuments('requests')).toMatchObject([{ status: 'approved' }]);
  });

  it('notifies the eligible people with one button', async () => {
    await renderFindCover();

    await pressControl('Tell 2 people in the department');

    expect(await findText('Told 2 people. Offers will appear in Requests.')).toBeOnTheScreen();
  });

  it('says so when only some of the eligible people have signed in', async () => {
    await plant.addMember({ status: 'invited', userId: null });

    await renderFindCover();

    expect(await findText('Tell the 2 who use the app')).toBeOnTheScreen();
  });

  it('has no such button for a draft', async () => {
    shift = await plant.addShift({ status: 'draft' });

    await renderFindCover();

    await findText('Best matches');
    expect(screen.queryByText(/^Tell the/)).toBeNull();
  });
});
