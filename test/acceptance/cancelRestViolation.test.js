import { findText, pressControl, waitForTextRemoval } from '../support/app';
import { dropWorkerAfterLateShift } from '../support/restViolation';
import { findShiftCard } from '../support/rosterDrag';

it('leaves the roster unchanged when the rest warning is cancelled', async () => {
  const { plant, earlyShift } = await dropWorkerAfterLateShift();
  await findText('Asha would get 8 h between shifts. The minimum is 11 h.');

  await pressControl('Cancel');

  await waitForTextRemoval('Not enough rest');
  expect((await findShiftCard(earlyShift)).getByText('0/1')).toBeOnTheScreen();
  expect(await plant.findShift(earlyShift)).toEqual(earlyShift);
});
