import { HOUR_MS, addDays, createPresetRotation, createTeamCrew } from '@rotaline/domain';
import { capitalize } from 'es-toolkit';

import { DEMO_DEPARTMENTS } from './plant/departments.js';
import { getDemoId } from './plant/identities.js';

const SETUP_AGE_MS = 140 * HOUR_MS;

const TEMPLATE_NAMES_BY_PRESET_ID = {
  fourOnFourOffDaysAndNights: '4-on/4-off days and nights',
  twoDaysTwoNights: '2 days, 2 nights, 4 off',
  weeklyThreeShift: 'Weekly three-shift',
  mondayToFriday: 'Monday to Friday days',
};

function listDemoTeams() {
  return DEMO_DEPARTMENTS.flatMap((department) =>
    department.teams.map((memberNames, teamIndex) => {
      const name = `Crew ${'ABCD'[teamIndex]}`;
      return {
        id: getDemoId(`${department.name} ${name}`),
        departmentId: getDemoId(department.name),
        name,
        memberIds: memberNames.map((memberName) => getDemoId(memberName)),
      };
    }),
  );
}

/** Adds every department's teams, four templates, and a run that continues Packing's roster. */
export async function addDemoData(demo) {
  const { manager, supervisor, weekStartDate } = demo;
  const callAs = (member, name, data) =>
    demo.callAs(member, name, data, { now: demo.now - SETUP_AGE_MS });
  const teams = listDemoTeams();
  await Promise.all([
    callAs(manager, 'saveTeams', { teams }),
    ...Object.entries(TEMPLATE_NAMES_BY_PRESET_ID).map(([id, name]) =>
      callAs(supervisor, 'saveTemplate', { id, name, ...createPresetRotation(id, capitalize) }),
    ),
  ]);

  const run = {
    runId: 'packing-rotation',
    templateId: 'fourOnFourOffDaysAndNights',
    departmentId: 'packing',
    anchorDate: addDays(weekStartDate, -7),
    fromDate: addDays(weekStartDate, 28),
    toDate: addDays(weekStartDate, 41),
    crews: teams.filter(({ departmentId }) => departmentId === 'packing').map(createTeamCrew),
  };
  const { conflictDigests } = await callAs(supervisor, 'previewTemplateRun', run);
  await callAs(supervisor, 'applyTemplate', {
    ...run,
    conflictDigests,
    acceptsEmptiedShifts: true,
  });
}
