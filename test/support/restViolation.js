import { pressControl, renderApp } from './app';
import { EARLY_TIMES, LATE_TIMES } from './factories';
import { createTestPlant } from './plant';
import { dragMember } from './rosterDrag';

/** As the supervisor, drops a worker whose shift ends at 22:00 on the next day's 06:00 shift. */
export async function dropWorkerAfterLateShift() {
  const plant = await createTestPlant();
  const [, earlyShift] = await plant.addShifts([
    { ...LATE_TIMES, startDate: '2027-03-09', members: [plant.worker] },
    { ...EARLY_TIMES, startDate: '2027-03-10' },
  ]);
  await renderApp({ member: plant.supervisor });
  await pressControl('Open roster');
  await pressControl('Show staff list');
  await dragMember({ member: plant.worker, toShift: earlyShift });
  return { plant, earlyShift };
}
