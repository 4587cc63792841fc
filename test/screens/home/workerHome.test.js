import { listDates } from '@rotaline/domain';
import { screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import {
  findLabel,
  findText,
  listVisibleTexts,
  pressControl,
  renderApp,
  waitForScreen,
} from '../../support/app';
import { countClientReads } from '../../support/clientReads';
import { createTestId, createTestLeave, LATE_TIMES, NIGHT_TIMES } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { submitHoliday } from '../../support/requests';
import { callAs } from '../../support/server';

const TODAY = '2027-03-09';
let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

afterEach(() => jest.restoreAllMocks());

const addOwnShift = (fields) => plant.addShift({ members: [plant.worker], ...fields });
const renderHome = () => renderApp({ member: plant.worker });

function requestHoliday(date) {
  return submitHoliday(plant.worker, { fromDate: date, toDate: date });
}

it('shows the next published shift with its countdown and colleagues', async () => {
  const colleague = await plant.addMember({ name: 'Tom Reid' });
  await addOwnShift({ startDate: TODAY, members: [plant.worker, colleague] });

  await renderHome();

  await findText('Your next shift');
  expect(listVisibleTexts(within(screen.getByTestId('next-shift')))).toEqual([
    'Your next shift',
    'Starts in 28 min',
    '06:00 – 14:00',
    'Today · Early · Assembly, Leeds',
    'With Tom Reid',
  ]);
});

it('shows a running night shift as the current shift', async () => {
  await addOwnShift({ ...NIGHT_TIMES, startDate: '2027-03-08' });

  await renderHome();

  expect(await findText('Ends in 28 min')).toBeOnTheScreen();
});

it('totals the paid hours of the next 7 days only', async () => {
  await addOwnShift({ startDate: TODAY, breakMinutes: 30 });
  await addOwnShift({ startDate: '2027-03-15' });
  await addOwnShift({ startDate: '2027-03-16' });

  await renderHome();

  expect(await findText('15.5 h')).toBeOnTheScreen();
});

it('keeps today’s shift in the strip after it has ended', async () => {
  await addOwnShift({ startDate: TODAY });
  await addOwnShift(LATE_TIMES);
  const { services } = await renderHome();

  services.clock.setNow(Date.parse('2027-03-09T15:00:00Z'));

  await findText('Tomorrow · Late · Assembly, Leeds');
  expect(screen.getByLabelText('Tuesday 9 March: Early 06:00–14:00')).toBeOnTheScreen();
});

it('distinguishes approved leave from a day off', async () => {
  await addOwnShift();
  await plant.addDocument(
    'requests',
    createTestLeave({ member: plant.worker, fromDate: '2027-03-11' }),
  );

  await renderHome();

  expect(await findLabel('Thursday 11 March: Leave')).toBeOnTheScreen();
  expect(screen.getByLabelText('Friday 12 March: Off')).toBeOnTheScreen();
});

it('opens a shift from its day in the strip', async () => {
  const shift = await addOwnShift();
  const app = await renderHome();

  await pressControl('Wednesday 10 March: Early 06:00–14:00');

  expect((await app.waitForRoute('ShiftDetail')).params).toEqual({ shiftId: shift.id });
});

it('shows the empty state without a create button when the only shift is a draft', async () => {
  await addOwnShift({ status: 'draft' });

  await renderHome();

  expect(await findText('No shifts yet')).toBeOnTheScreen();
  expect(screen.queryByText('Create a shift')).toBeNull();
});

it('shows the status of the worker’s requests', async () => {
  await requestHoliday('2027-04-05');

  await renderHome();

  expect(await findText('Your requests')).toBeOnTheScreen();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

it('counts the open shifts that match the worker’s skills', async () => {
  await plant.addShifts([{ isOpen: true }, { isOpen: true, requiredSkills: ['Forklift'] }]);

  await renderHome();

  expect(await findText('1 open shift matches your skills')).toBeOnTheScreen();
});

it('marks the bell when a notification is unread', async () => {
  const shift = await plant.addShift();
  await renderHome();
  expect(await findLabel('Notifications')).not.toHaveAccessibilityValue({ text: 'Unread' });

  await callAs(plant.supervisor, 'assign', { shiftId: shift.id, memberId: plant.worker.id });

  await waitForScreen('the unread bell', () =>
    screen.queryByRole('button', { name: 'Notifications', value: { text: 'Unread' } }),
  );
});

it('disables the request buttons while offline', async () => {
  await addOwnShift();
  const { services } = await renderHome();
  await findText('Your next shift');

  services.network.setConnected(false);

  await findText(/^Offline/);
  expect(screen.getByRole('button', { name: 'Ask for time off' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Ask for cover' })).toBeDisabled();
});

it('reads at most 60 documents on a cold start in a large organisation', async () => {
  const dates = listDates('2027-03-01', '2027-05-31');
  await plant.addDocuments(
    'departments',
    range(80).map((index) => ({ ...plant.packing, id: createTestId(), name: `Line ${index}` })),
  );
  await plant.addShifts(
    dates.flatMap((startDate) => [
      { startDate, members: [plant.worker] },
      { ...LATE_TIMES, startDate, isOpen: true },
    ]),
  );
  for (const date of listDates('2027-06-01', '2027-06-08')) await requestHoliday(date);
  const counter = countClientReads();

  await renderHome();

  for (const text of ['Your next shift', 'Your requests', /open shifts match/])
    await findText(text);
  expect(counter.readCount).toBeGreaterThan(20);
  expect(counter.readCount).toBeLessThanOrEqual(60);
});
