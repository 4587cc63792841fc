import { listDates } from '@rotaline/domain';
import { screen } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';

import { formatDate } from '../../src/utils';
import { findLabel, findText, pickDate, pressControl, renderApp, typeText } from '../support/app';
import { createTestPlant } from '../support/plant';

function countWorkingTeams(date) {
  return screen.queryAllByLabelText(new RegExp(`^Team [AB], ${formatDate(date)}: Day$`)).length;
}

it('applies a 4-on/4-off template to two teams for 4 weeks, as drafts with one team a day', async () => {
  const plant = await createTestPlant();
  await plant.addMember({ name: 'Tom Reid' });
  const dates = listDates('2027-04-01', '2027-04-28');
  await renderApp({ member: plant.supervisor });

  await pressControl('More');
  await pressControl('Templates');
  await pressControl('Build your own');
  await typeText('Name', '4-on/4-off');
  await pressControl('Increase Cycle length');
  for (const dayNumber of [1, 2, 3, 4]) await pressControl(`Day ${dayNumber}: Off`);
  await pressControl('Edit teams');
  await pressControl('Increase Teams');
  await pressControl('Done');
  await pressControl('Save and apply');
  await pickDate('First day', dates[0]);
  await pressControl('4 weeks');
  await pressControl('Split 2 people into 2 teams');
  await findText('Starts on day 5 · 1 person');
  await pressControl('Preview');

  expect(await findLabel('28 days')).toBeOnTheScreen();
  expect(dates.slice(0, 14).map(countWorkingTeams)).toEqual(Array(14).fill(1));
  await pressControl('Later days');
  expect(dates.slice(14).map(countWorkingTeams)).toEqual(Array(14).fill(1));

  await pressControl('Create 28 draft shifts');
  await findText('28 draft shifts created');
  expect(sortBy(await plant.listDocuments('shifts'), ['start'])).toMatchObject(
    dates.map((startDate) => ({
      startDate,
      startTime: '06:00',
      endTime: '18:00',
      status: 'draft',
    })),
  );
});
