import {
  findShiftAt,
  getColumnLayout,
  getHeightChangeAbove,
  getMountedColumnRange,
} from './gridLayout';

describe('getColumnLayout', () => {
  it.each([
    [320, 5, 1, 2],
    [390, 5, 1, 2],
    [390, 1, 1, 1],
    [390, 5, 2, 1],
  ])(
    'at gridWidth %d with %d columns and fontScale %d shows %d',
    (gridWidth, columnCount, fontScale, expectedCount) => {
      expect(getColumnLayout({ gridWidth, columnCount, fontScale }).visibleCount).toBe(
        expectedCount,
      );
    },
  );
});

describe('getHeightChangeAbove', () => {
  const rows = {
    dates: ['2027-03-08', '2027-03-09'],
    previousHeights: { '2027-03-08': 300, '2027-03-09': 200 },
    rowHeights: { '2027-03-08': 240, '2027-03-09': 210 },
  };

  it.each([
    [150, 0],
    [300, -60],
    [500, -50],
  ])('at offsetY %d is %d', (offsetY, expectedChange) => {
    expect(getHeightChangeAbove(offsetY, rows)).toBe(expectedChange);
  });

  it('is 0 for rows that are measured for the first time', () => {
    expect(getHeightChangeAbove(500, { ...rows, previousHeights: {} })).toBe(0);
  });
});

describe('getMountedColumnRange', () => {
  it('reaches the last of 31 departments', () => {
    expect(
      getMountedColumnRange({ firstVisibleIndex: 29, visibleCount: 2, columnCount: 31 }),
    ).toEqual({ startIndex: 25, endIndex: 31 });
  });
});

describe('findShiftAt', () => {
  const layout = {
    columnWidth: 100,
    departments: [{ id: 'assembly' }, { id: 'packing' }],
    days: [
      { date: '2027-03-08', shiftsByDepartmentId: {} },
      { date: '2027-03-09', shiftsByDepartmentId: { packing: [{ id: 'early' }, { id: 'late' }] } },
    ],
    rowHeights: { '2027-03-08': 60, '2027-03-09': 300 },
    cardHeights: new Map([
      ['early', 80],
      ['late', 80],
    ]),
  };

  it.each([
    [150, 100, 'early'],
    [150, 190, 'late'],
    [150, 300, undefined],
    [50, 100, undefined],
    [250, 100, undefined],
  ])('at x %d and y %d returns %s', (x, y, expectedId) => {
    expect(findShiftAt(layout, { x, y })?.id).toBe(expectedId);
  });
});
