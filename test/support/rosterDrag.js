import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CARD_GAP } from '../../src/screens/roster/week/gridLayout';
import { findLabel, waitForScreen } from './screenQueries';

const ROW_HEIGHT = 180;
const CARD_HEIGHT = 50;
// In the first column, but outside the edge zone that scrolls the grid.
const POINTER_X = 100;

/** Resolves to the queries of the shift's card in the week grid. */
export async function findShiftCard(shift) {
  return within(
    await waitForScreen(`the card of shiftId ${shift.id}`, () =>
      screen.queryByTestId(`shift-card-${shift.id}`),
    ),
  );
}

async function reportHeights(testIdPattern, height) {
  for (const element of screen.getAllByTestId(testIdPattern)) {
    await fireEventAsync(element, 'layout', { nativeEvent: { layout: { height } } });
  }
}

/** Lays the grid out, which Jest does not, and returns a point on the card of a shift in the first column. */
export async function locateShiftCard(shift) {
  await findShiftCard(shift);
  await reportHeights(/^roster-row-/, ROW_HEIGHT);
  await reportHeights(/^shift-card-/, CARD_HEIGHT);
  const rows = screen.getAllByTestId(/^roster-row-/);
  const rowIndex = rows.findIndex(({ props }) => props.testID.endsWith(shift.startDate));
  const cardIndex = within(rows[rowIndex])
    .getAllByTestId(/^shift-card-/)
    .findIndex(({ props }) => props.testID.endsWith(shift.id));
  return {
    absoluteX: POINTER_X,
    absoluteY: rowIndex * ROW_HEIGHT + cardIndex * (CARD_HEIGHT + CARD_GAP) + CARD_HEIGHT / 2,
  };
}

/** Touches the member's chip on `fromShift`, or their row in the staff list, and returns its gesture. */
export async function touchMember({ member, fromShift }) {
  if (!fromShift) {
    await findLabel(new RegExp(`^${member.name}, \\d`));
    return getByGestureTestId(`drag-staff-${member.id}`);
  }
  const card = await findShiftCard(fromShift);
  await fireEventAsync(card.getByLabelText(member.name), 'pressIn');
  return getByGestureTestId(`drag-from-${fromShift.id}`);
}

/** Drags `member` from `fromShift`, or from the open staff list, and drops them on `toShift`. */
export async function dragMember({ member, fromShift, toShift }) {
  const point = await locateShiftCard(toShift);
  fireGestureHandler(await touchMember({ member, fromShift }), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.ACTIVE, ...point },
    { state: State.END, ...point },
  ]);
}
