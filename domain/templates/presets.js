import { createPatternEntry } from './pattern.js';

const SHIFT_TYPES_BY_CODE = {
  D: { kind: 'day', start: '06:00', end: '18:00', breakMinutes: 0 },
  N: { kind: 'night', start: '18:00', end: '06:00', breakMinutes: 0 },
  e: { kind: 'early', start: '06:00', end: '14:00', breakMinutes: 0 },
  l: { kind: 'late', start: '14:00', end: '22:00', breakMinutes: 0 },
  n: { kind: 'night', start: '22:00', end: '06:00', breakMinutes: 0 },
  d: { kind: 'day', start: '08:00', end: '16:30', breakMinutes: 30 },
};

// One code per day: upper case is a 12-hour shift, lower case an 8-hour shift, and `-` a day off.
const PRESETS = {
  twoDaysTwoNights: { dayCodes: 'DDNN----', teamOffsets: [0, 2, 4, 6] },
  fourOnFourOffDays: { dayCodes: 'DDDD----', teamOffsets: [0, 4] },
  fourOnFourOffDaysAndNights: { dayCodes: 'DDDD----NNNN----', teamOffsets: [0, 4, 8, 12] },
  mondayToFriday: { dayCodes: 'ddddd--', teamOffsets: [0] },
  weeklyTwoShift: { dayCodes: 'eeeee--lllll--', teamOffsets: [0, 7] },
  weeklyThreeShift: { dayCodes: 'eeeee--lllll--nnnnn--', teamOffsets: [0, 7, 14] },
  metropolitan: { dayCodes: 'eellnn--', teamOffsets: [0, 2, 4, 6] },
  continental: { dayCodes: 'eelllnn--eeellnn---eellnnn--', teamOffsets: [0, 7, 14, 21] },
  duPont: { dayCodes: 'NNNN---DDD-NNN---DDDD-------', teamOffsets: [0, 7, 14, 21] },
  pitmanDays: { dayCodes: 'DD--DDD--DD---', teamOffsets: [0, 7] },
  pitmanNights: { dayCodes: 'NN--NNN--NN---', teamOffsets: [0, 7] },
  panama: {
    dayCodes: 'DD--DDD--DD---DD--DDD--DD---NN--NNN--NN---NN--NNN--NN---',
    teamOffsets: [0, 7, 28, 35],
  },
  southernSwing: { dayCodes: 'eeeeeee--lllllll--nnnnnnn---', teamOffsets: [0, 7, 14, 21] },
};

export const TEMPLATE_PRESET_IDS = Object.keys(PRESETS);

/**
 * Returns the `cycleDays`, `pattern` and `teamOffsets` of a standard rotation.
 * @param {string} presetId One of `TEMPLATE_PRESET_IDS`.
 * @param {(kind: 'early' | 'day' | 'late' | 'night') => string} getShiftName
 */
export function createPresetRotation(presetId, getShiftName) {
  const { dayCodes, teamOffsets } = PRESETS[presetId];
  const pattern = [...dayCodes].map((code, day) => {
    if (code === '-') return createPatternEntry(day, null);
    const { kind, ...times } = SHIFT_TYPES_BY_CODE[code];
    return createPatternEntry(day, { name: getShiftName(kind), ...times });
  });
  return { cycleDays: pattern.length, pattern, teamOffsets };
}
