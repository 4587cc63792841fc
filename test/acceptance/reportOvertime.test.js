import { within } from '@testing-library/react-native';

import { findLabel, listVisibleTexts, pressControl, renderApp } from '../support/app';
import { createTestPlant } from '../support/plant';
import { list45HourWeekFields } from '../support/reportFactories';

it('shows 5.0 overtime hours for a 45 h week with overtime after 40 h', async () => {
  const plant = await createTestPlant({ constraints: { overtimeAfterHoursWeek: 40 } });
  await plant.addShifts(list45HourWeekFields(plant.worker));
  await renderApp({ member: plant.manager });

  await pressControl(/^More/);
  await pressControl('Reports');

  const overtimeRow = await findLabel('Asha Patel: Rostered 5.0 h, Claimed 0.0 h, Total 5.0 h');
  expect(listVisibleTexts(within(overtimeRow))).toEqual(['Asha Patel', '5.0', '0.0', '5.0']);
});
