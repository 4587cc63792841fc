import { createTestShift } from '../../test/support/factories.js';
import { DEFAULT_CONSTRAINTS } from '../rules/index.js';
import { buildAutoFillPreview } from './index.js';

// Asha already has 30 h. Two 8 h suggestions take her to 46 h.
const proposal = {
  shifts: [
    createTestShift({ id: 'saturday', startDate: '2027-03-13', requiredCount: 2 }),
    createTestShift({ id: 'friday', startDate: '2027-03-12' }),
  ],
  assignments: ['saturday', 'friday'].map((shiftId) => ({
    shiftId,
    memberId: 'asha',
    weekMinutes: 46 * 60,
    isOutsideAvailability: false,
  })),
  unfilledShifts: [{ shiftId: 'saturday', vacancyCount: 1, reasons: [] }],
};

function buildPreview(droppedIds) {
  return buildAutoFillPreview({
    proposal,
    droppedIds: new Set(droppedIds),
    constraints: DEFAULT_CONSTRAINTS,
  });
}

describe('buildAutoFillPreview', () => {
  it('attributes overtime to the suggestion that passes the threshold', () => {
    expect(buildPreview([])).toMatchObject({
      overtimeHours: 6,
      filledShifts: [
        { shift: { id: 'friday' }, suggestions: [{ weeklyHours: 46, overtimeHours: 0 }] },
        { shift: { id: 'saturday' }, suggestions: [{ weeklyHours: 46, overtimeHours: 6 }] },
      ],
    });
  });

  it('recomputes the rest of the week when a suggestion is dropped', () => {
    expect(buildPreview(['friday/asha'])).toMatchObject({
      overtimeHours: 0,
      filledShifts: [
        { suggestions: [{ isDropped: true }] },
        { suggestions: [{ weeklyHours: 38, overtimeHours: 0 }] },
      ],
    });
  });

  it('counts a dropped suggestion as a vacancy instead of an assignment', () => {
    expect(buildPreview(['friday/asha'])).toMatchObject({
      assignments: [{ shiftId: 'saturday', memberId: 'asha' }],
      droppedCount: 1,
      vacancyCount: 2,
    });
  });
});
