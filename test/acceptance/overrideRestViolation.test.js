import { findText, pressControl, typeText } from '../support/app';
import { dropWorkerAfterLateShift } from '../support/restViolation';

it('saves an overridden assignment and shows its reason in the audit log', async () => {
  const { plant, earlyShift } = await dropWorkerAfterLateShift();

  await typeText('Reason to override', 'Emergency line stop');
  await pressControl('Override');
  await findText('Asha Patel is on Early, Wed 10 March.');
  await pressControl('More');
  await pressControl('Audit log');

  expect(await findText('Overrode minimum rest (8 h of 11 h)')).toBeOnTheScreen();
  expect(await findText('“Emergency line stop”')).toBeOnTheScreen();
  expect((await plant.findShift(earlyShift)).memberIds).toEqual([plant.worker.id]);
});
