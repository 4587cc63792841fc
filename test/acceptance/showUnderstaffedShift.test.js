import { screen, within } from '@testing-library/react-native';

import { lightTheme } from '../../src/constants/theme';
import { findText, pressControl, renderApp } from '../support/app';
import { createTestPlant } from '../support/plant';
import { findShiftCard } from '../support/rosterDrag';

describe('a shift that requires 3 people and has 2', () => {
  let shift;

  beforeEach(async () => {
    const plant = await createTestPlant();
    const members = [plant.worker, await plant.addMember({ name: 'Tom Reid' })];
    shift = await plant.addShift({ startDate: '2027-03-09', requiredCount: 3, members });
    await renderApp({ member: plant.supervisor });
  });

  it('shows 2/3 in red in the week view', async () => {
    await pressControl('Open roster');

    expect((await findShiftCard(shift)).getByText('2/3')).toHaveStyle({
      color: lightTheme.tones.danger.text,
    });
  });

  it('is listed as understaffed on Home', async () => {
    await findText('Understaffed today');

    expect(within(screen.getByTestId('understaffed-shifts')).getByText('2/3')).toBeOnTheScreen();
  });
});
