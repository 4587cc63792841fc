import { sortBy } from 'es-toolkit';

import { addDays, countDays, getLaterDate } from '../time/index.js';

const DEFAULT_DAY_COUNT = 28;

/** Returns the crew in which `team` works the offset at `teamIndex`. */
export function createTeamCrew(team, teamIndex) {
  return { teamIndex, teamId: team.id, memberIds: [] };
}

function listDefaultCrews(teams, previousRun) {
  if (!previousRun) return teams.map(createTeamCrew);
  return previousRun.crews
    .filter(({ teamId }) => teamId === null || teams.some(({ id }) => id === teamId))
    .map(({ teamIndex, teamId, memberIds }) => ({
      teamIndex,
      teamId,
      memberIds: teamId ? [] : memberIds,
    }));
}

/**
 * Returns the dates, crews and requirements of a new run: those of `previousRun` from the day after
 * it ends, or else the department's teams in order for four weeks from tomorrow.
 * @param {object} parameters
 * @param {import('./entities.js').Template} parameters.template
 * @param {import('./entities.js').Team[]} parameters.teams The department's.
 * @param {?import('./entities.js').TemplateRun} parameters.previousRun
 * @param {string} parameters.today
 */
export function getDefaultRunSettings({ template, teams, previousRun, today }) {
  const nextDate = addDays(previousRun?.toDate ?? today, 1);
  const fromDate = getLaterDate(nextDate, today);
  const dayCount = previousRun
    ? countDays(previousRun.fromDate, previousRun.toDate)
    : DEFAULT_DAY_COUNT;
  return {
    fromDate,
    toDate: addDays(fromDate, dayCount - 1),
    crews: listDefaultCrews(teams, previousRun).filter(
      ({ teamIndex }) => teamIndex < template.teamOffsets.length,
    ),
    requiredCount: previousRun?.requiredCount ?? null,
    requiredSkills: previousRun?.requiredSkills ?? [],
  };
}

/** Returns `crews` without the crew at `teamIndex`. */
export function removeCrew(crews, teamIndex) {
  return crews.filter((crew) => crew.teamIndex !== teamIndex);
}

/** Returns `crews` with `newCrew`. A team that has another offset swaps with the replaced crew. */
export function setCrew(crews, newCrew) {
  const replacedCrew = crews.find(({ teamIndex }) => teamIndex === newCrew.teamIndex);
  const otherCrews = removeCrew(crews, newCrew.teamIndex).flatMap((crew) => {
    if (crew.teamId === null || crew.teamId !== newCrew.teamId) return [crew];
    return replacedCrew ? [{ ...replacedCrew, teamIndex: crew.teamIndex }] : [];
  });
  return sortBy([...otherCrews, newCrew], ['teamIndex']);
}
