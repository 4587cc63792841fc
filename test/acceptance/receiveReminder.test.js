import { MINUTE_MS } from '@rotaline/domain';

import { sendDueReminders } from '../../functions/notifications/sendDueReminders';
import { closeApp, renderApp } from '../support/app';
import { FROZEN_NOW, serverDependencies } from '../support/emulators';
import { createTestPlant } from '../support/plant';
import { waitUntil } from '../support/waitUntil';

const EXPECTED_REMINDER = { title: 'Your shift starts at 06:33' };

async function startAppBeforeShift() {
  const plant = await createTestPlant();
  // The clock reads 05:32, so this shift starts in 61 minutes.
  await plant.addShift({ members: [plant.worker], startDate: '2027-03-09', startTime: '06:33' });
  const { services } = await renderApp({ member: plant.worker });
  await waitUntil(
    async () =>
      services.notifier.listScheduled()[0] && (await plant.listDocuments('deviceTokens'))[0],
  );
  return { plant, ...services };
}

it('pushes one reminder a minute later, 60 minutes before the shift', async () => {
  const { plant, clock, notifier } = await startAppBeforeShift();
  await sendDueReminders({ ...serverDependencies, clock });
  expect(await plant.listDocuments('notifications')).toEqual([]);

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
