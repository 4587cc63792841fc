import { getDistinctNames } from '@rotaline/domain';
import { mapValues, uniqBy } from 'es-toolkit';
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

/** Returns `getDistinctNames` for the members of `items`, each `{ memberId, memberName }`. */
export function getDistinctMemberNames(items) {
  const members = items.map(({ memberId, memberName }) => ({ id: memberId, name: memberName }));
  return getDistinctNames(uniqBy(members, ({ id }) => id));
}

/** Returns short names by id. People who share a short name get their distinct full name. */
export function getDistinctShortNames(namesById) {
  const shortNamesById = mapValues(namesById, getShortName);
  const countsByShortName = new Map();
  for (const shortName of Object.values(shortNamesById)) {
    countsByShortName.set(shortName, (countsByShortName.get(shortName) ?? 0) + 1);
  }
  const ambiguousPeople = Object.entries(namesById)
    .filter(([id]) => countsByShortName.get(shortNamesById[id]) > 1)
    .map(([id, name]) => ({ id, name }));
  return { ...shortNamesById, ...getDistinctNames(ambiguousPeople) };
}

/** "America/New_York" becomes "New York". */
export function getCityName(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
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
