import { getShiftKind, normaliseSearchText } from '@rotaline/domain';
import { range } from 'es-toolkit';
import { t } from 'i18next';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** "Team A" to "Team Z", then "Team 27". */
export function formatTeamName(teamIndex) {
  return t('templates.teamName', { letter: LETTERS[teamIndex] ?? teamIndex + 1 });
}

/** Returns the first `count` default team names that none of `teams` has. */
export function listUnusedTeamNames(teams, count) {
  const usedNames = new Set(teams.map(({ name }) => normaliseSearchText(name)));
  return range(teams.length + count)
    .map(formatTeamName)
    .filter((name) => !usedNames.has(normaliseSearchText(name)))
    .slice(0, count);
}

/** Returns the letter and the tone that stand for a shift in a chart. */
export function getShiftSymbol({ name, startTime, endTime }) {
  const [firstCharacter] = name;
  return { text: firstCharacter.toUpperCase(), tone: getShiftKind({ startTime, endTime }) };
}

/** As `getShiftSymbol`, for a pattern entry or a shift type. */
export function getEntrySymbol({ off, name, start, end }) {
  if (off) return { text: '', tone: 'neutral' };
  return getShiftSymbol({ name, startTime: start, endTime: end });
}

/** Returns the i18next `context` of a run's deletion texts: a run that keeps shifts only ends. */
export function getDeletionTextContext({ keptCount }) {
  return keptCount > 0 ? 'partial' : undefined;
}
