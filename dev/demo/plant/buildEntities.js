import {
  addDays,
  addShiftMember,
  compareShiftsByStart,
  createMember,
  DAY_MS,
  getLocalDate,
  getWeekday,
  getWeekStartDate,
  listDates,
  removeShiftMember,
} from '@rotaline/domain';
import { uniq } from 'es-toolkit';

import { DEMO_DEPARTMENTS, DEMO_LEADERS } from './departments.js';
import { DEMO_ORG_ID, getDemoId, getDemoIdentity } from './identities.js';
import { buildRotationShifts } from './rotations.js';

const TIME_ZONE = 'Europe/London';
const SATURDAY = 5;

// Each vacancy falls on the first such shift that is at least dayOffset days from today.
const VACANCIES = [
  { departmentId: 'assembly', name: 'Early', dayOffset: 0 },
  { departmentId: 'dispatch', name: 'Late', dayOffset: 0, vacancyCount: 2 },
  { departmentId: 'assembly', name: 'Late', dayOffset: 1 },
  { departmentId: 'packing', name: 'Day', dayOffset: 4, isOpen: true },
  { departmentId: 'assembly', name: 'Late', dayOffset: 8, isOpen: true },
];

function buildMembers() {
  const workers = DEMO_DEPARTMENTS.flatMap(({ name, teams, reliefNames, jobTitle, skillTags }) =>
    [...teams.flat(), ...reliefNames].map((memberName, index) => ({
      name: memberName,
      jobTitle,
      departmentIds: [getDemoId(name)],
      skillTags: uniq([skillTags[0], skillTags[(index + 1) % skillTags.length]]),
      contractHoursWeek: reliefNames.includes(memberName) ? 16 : 40,
    })),
  );
  return [...DEMO_LEADERS, ...workers].map((fields, index) =>
    createMember({
      ...fields,
      ...getDemoIdentity(fields.name, fields.appRole),
      status: 'active',
      employeeNumber: String(1001 + index),
      // Ofcom reserves 07700 900000 to 900999 for fiction.
      phone: `07700 ${900101 + index}`,
    }),
  );
}

function buildRoster(today) {
  const weekStartDate = getWeekStartDate(today);
  const dates = listDates(addDays(weekStartDate, -7), addDays(weekStartDate, 27));
  const firstDraftDate = addDays(weekStartDate, 21);
  return DEMO_DEPARTMENTS.flatMap(({ name, rotation, teams, requiredSkills = [] }) =>
    buildRotationShifts({
      rotation,
      departmentId: getDemoId(name),
      teams: teams.map((names) => names.map((memberName) => getDemoIdentity(memberName))),
      dates,
      timeZone: TIME_ZONE,
    }).map((shift) => ({
      ...shift,
      requiredSkills,
      status: shift.startDate < firstDraftDate ? 'published' : 'draft',
    })),
  );
}

/** Assembly works Monday to Friday. An extra shift gives a weekend a vacancy and an overlap too. */
function buildWeekendShifts(today) {
  if (getWeekday(today) < SATURDAY) return [];
  return buildRotationShifts({
    rotation: { pattern: 'L', teamOffsets: [0] },
    departmentId: 'assembly',
    teams: [[getDemoIdentity('Rosa Jiménez'), getDemoIdentity('Kit Walsh')]],
    dates: [today],
    timeZone: TIME_ZONE,
  }).map((shift) => ({ ...shift, status: 'published', requiredCount: 3, notes: 'Rush order.' }));
}

function findNextShift(shifts, { departmentId, name }, fromDate) {
  return shifts.find(
    (shift) =>
      shift.departmentId === departmentId && shift.name === name && shift.startDate >= fromDate,
  );
}

function addVacancy(shifts, { dayOffset, vacancyCount = 1, isOpen = false, ...selector }, today) {
  const shift = findNextShift(shifts, selector, addDays(today, dayOffset));
  Object.assign(shift, shift.memberIds.slice(-vacancyCount).reduce(removeShiftMember, shift), {
    isOpen,
  });
}

/** Puts a packer who works the Day shift on Assembly's Late shift too, in an assembler's position. */
function addOverlap(shifts, today) {
  const lateShift = findNextShift(shifts, { departmentId: 'assembly', name: 'Late' }, today);
  const dayShift = findNextShift(
    shifts,
    { departmentId: 'packing', name: 'Day' },
    lateShift.startDate,
  );
  const [packerId] = dayShift.memberIds;
  const vacatedShift = removeShiftMember(lateShift, lateShift.memberIds.at(-1));
  Object.assign(
    lateShift,
    addShiftMember(vacatedShift, { id: packerId, name: dayShift.memberNames[packerId] }),
  );
}

/** Returns the demo plant at `now`: a roster from last week to three weeks ahead. */
export function buildEntities(now) {
  const today = getLocalDate(now, TIME_ZONE);
  const shifts = [...buildRoster(today), ...buildWeekendShifts(today)].sort(compareShiftsByStart);
  for (const vacancy of VACANCIES) addVacancy(shifts, vacancy, today);
  addOverlap(shifts, today);

  return {
    organisation: {
      id: DEMO_ORG_ID,
      name: 'Northfield Works',
      timeZone: TIME_ZONE,
      createdAt: now - 90 * DAY_MS,
    },
    sites: uniq(DEMO_DEPARTMENTS.map(({ siteName }) => siteName)).map((name) => ({
      id: getDemoId(name),
      orgId: DEMO_ORG_ID,
      name,
      archived: false,
    })),
    departments: DEMO_DEPARTMENTS.map(({ name, siteName }) => ({
      id: getDemoId(name),
      siteId: getDemoId(siteName),
      name,
      archived: false,
    })),
    members: buildMembers(),
    shifts,
  };
}
