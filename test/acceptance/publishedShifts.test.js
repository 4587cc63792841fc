import { MINUTE_MS } from '@rotaline/domain';
import { within } from '@testing-library/react-native';

import { sendDueReminders } from '../../functions/notifications/sendDueReminders';
import {
  closeApp,
  findLabel,
  findText,
  listVisibleTexts,
  pickDateRange,
  pressControl,
  renderApp,
} from '../support/app';
import { FROZEN_NOW, serverDependencies } from '../support/emulators';
import { parseIcalFile } from '../support/exportFiles';
import { EARLY_TIMES, LATE_TIMES, NIGHT_TIMES } from '../support/factories';
import { createTestPlant } from '../support/plant';
import { list45HourWeekFields } from '../support/reportFactories';
import { NEXT_TUESDAY } from '../support/requests';
import { waitUntil } from '../support/waitUntil';

it('unassigns and notifies a worker, and opens the shift, when their holiday is approved', async () => {
  const plant = await createTestPlant();
  const shift = await plant.addShift({ startDate: NEXT_TUESDAY, members: [plant.worker] });

  await renderApp({ member: plant.worker });
  await pressControl('Ask for time off');
  await pickDateRange('Tuesday 16 March');
  await pressControl('Send request');
  await findText('Request sent');

  await renderApp({ member: plant.supervisor, route: 'Tabs', params: { screen: 'Requests' } });
  await findText('Leaves Early on Tue 16 March at 0/1.');
  await pressControl('Approve');
  await findText('Approved. Asha has been told.');

  expect(await plant.findShift(shift)).toMatchObject({ memberIds: [], isOpen: true });

  await renderApp({ member: plant.worker, route: 'Notifications' });

  expect(await findText('Holiday approved')).toBeOnTheScreen();
});

it('shows 5.0 overtime hours for a 45 h week with overtime after 40 h', async () => {
  const plant = await createTestPlant({ constraints: { overtimeAfterHoursWeek: 40 } });
  await plant.addShifts(list45HourWeekFields(plant.worker));
  await renderApp({ member: plant.manager });

  await pressControl(/^More/);
  await pressControl('Reports');

  const overtimeRow = await findLabel('Asha Patel: Rostered 5.0 h, Claimed 0.0 h, Total 5.0 h');
  expect(listVisibleTexts(within(overtimeRow))).toEqual(['Asha Patel', '5.0', '0.0', '5.0']);
});

it('exports a worker’s 3 published shifts as 3 VEVENTs with their start and end', async () => {
  const plant = await createTestPlant();
  const members = [plant.worker];
  await plant.addShifts([
    { ...EARLY_TIMES, startDate: '2027-03-10', members },
    { ...NIGHT_TIMES, startDate: '2027-03-12', members },
    { ...LATE_TIMES, startDate: '2027-04-01', members },
    { ...LATE_TIMES, startDate: '2027-03-11', members: [plant.supervisor] },
  ]);
  const { services } = await renderApp({ member: plant.worker });

  await pressControl(/^More/);
  await pressControl('Export');
  await pressControl('My shifts');
  await pressControl(/^iCal/);
  await pressControl('Export and share');

  await findText('Exported 3 shifts');
  expect(parseIcalFile(services.files.sharedFiles[0]).events).toMatchObject([
    { start: '2027-03-10T06:00:00.000Z', end: '2027-03-10T14:00:00.000Z' },
    { start: '2027-03-12T22:00:00.000Z', end: '2027-03-13T06:00:00.000Z' },
    { start: '2027-04-01T13:00:00.000Z', end: '2027-04-01T21:00:00.000Z' },
  ]);
});

describe('a shift that starts in 61 minutes', () => {
  const EXPECTED_REMINDER = { title: 'Your shift starts at 06:33' };

  // The other platform's run shares this project, and its reminder job may send the reminder first.
  async function startAppBeforeShift() {
    const plant = await createTestPlant();
    const { services } = await renderApp({ member: plant.worker });
    await waitUntil(async () => (await plant.listDocuments('deviceTokens'))[0]);
    // The clock reads 05:32.
    await plant.addShift({ members: [plant.worker], startDate: '2027-03-09', startTime: '06:33' });
    const { notifier } = services;
    await waitUntil(() => notifier.listScheduled()[0] ?? notifier.displayedNotifications[0]);
    return services;
  }

  it('pushes one reminder a minute later, 60 minutes before the shift', async () => {
    const { clock, notifier } = await startAppBeforeShift();

    clock.setNow(FROZEN_NOW + MINUTE_MS);
    await sendDueReminders({ ...serverDependencies, clock });
    await waitUntil(() => notifier.displayedNotifications[0]);
    notifier.fireDueNotifications(clock.now());

    expect(notifier.displayedNotifications).toMatchObject([EXPECTED_REMINDER]);
  });

  it('shows the reminder when the app is closed', async () => {
    const { notifier } = await startAppBeforeShift();
    await closeApp();

    notifier.fireDueNotifications(FROZEN_NOW + MINUTE_MS);

    expect(notifier.displayedNotifications).toMatchObject([EXPECTED_REMINDER]);
  });
});
