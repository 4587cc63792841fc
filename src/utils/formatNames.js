import { getNamesakeLabels } from '@rotaline/domain';
import { mapValues } from 'es-toolkit';
import { t } from 'i18next';

function splitName(name) {
  const [firstName, ...otherNames] = name.trim().split(/\s+/);
  return { firstName, lastName: otherNames.pop() ?? '' };
}

// Destructuring iterates by code point, so a surrogate pair is not split.
function getInitial([firstCharacter = '']) {
  return firstCharacter.toUpperCase();
}

export function getFirstName(name) {
  return splitName(name).firstName;
}

/** "Asha Patel" becomes "AP". */
export function getInitials(name) {
  const { firstName, lastName } = splitName(name);
  return getInitial(firstName) + getInitial(lastName);
}

/** "Asha Patel" becomes "Asha P". */
export function getShortName(name) {
  const { firstName, lastName } = splitName(name);
  return `${firstName} ${getInitial(lastName)}`.trim();
}

/** Returns full names by id. A namesake's name has a suffix, as in "Tom Reid (1042)". */
export function getDistinctNames(people) {
  const labels = getNamesakeLabels(people);
  return Object.fromEntries(
    people.map(({ id, name }) => [id, labels.has(id) ? `${name} ${labels.get(id)}` : name]),
  );
}

/** Returns short names by id. People who share a short name get their distinct full name. */
export function getDistinctShortNames(namesById) {
  const shortNamesById = mapValues(namesById, getShortName);
  const useCounts = new Map();
  for (const shortName of Object.values(shortNamesById)) {
    useCounts.set(shortName, (useCounts.get(shortName) ?? 0) + 1);
  }
  const ambiguousPeople = Object.entries(namesById)
    .filter(([id]) => useCounts.get(shortNamesById[id]) > 1)
    .map(([id, name]) => ({ id, name }));
  return { ...shortNamesById, ...getDistinctNames(ambiguousPeople) };
}

/** "Ivan K, Zoe H, +10" */
export function formatList(names, maxCount = names.length) {
  const hiddenCount = names.length - maxCount;
  const suffix = hiddenCount > 0 ? [t('common.moreCount', { count: hiddenCount })] : [];
  return [...names.slice(0, maxCount), ...suffix].join(', ');
}

/** "Today · Early · Assembly". Falsy parts are omitted. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
