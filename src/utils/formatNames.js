import { t } from 'i18next';

function splitName(name) {
  const [firstName, ...otherNames] = name.trim().split(/\s+/);
  return { firstName, lastName: otherNames.pop() ?? '' };
}

// Destructuring iterates by code point, so a surrogate pair is not split.
function getInitial([firstCharacter = '']) {
  return firstCharacter.toUpperCase();
}

// A Map, because a name such as "constructor" collides with the keys of a plain object.
function groupPeople(people, getKey) {
  const groups = new Map();
  for (const person of people) {
    const key = getKey(person);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(person);
  }
  return [...groups.values()];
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

/**
 * Returns full names by id. Namesakes get a suffix: their `employeeNumber`, or else their position
 * in id order, as in "Tom Reid (2)".
 */
export function getDistinctNames(people) {
  const namesById = {};
  for (const namesakes of groupPeople(people, ({ name }) => name)) {
    namesakes.sort((first, second) => (first.id < second.id ? -1 : 1));
    namesakes.forEach(({ id, name, employeeNumber }, index) => {
      namesById[id] = namesakes.length === 1 ? name : `${name} (${employeeNumber || index + 1})`;
    });
  }
  return namesById;
}

/** Returns short names by id. People who share a short name get their distinct full name. */
export function getDistinctShortNames(namesById) {
  const people = Object.entries(namesById).map(([id, name]) => ({ id, name }));
  const shortNamesById = {};
  for (const group of groupPeople(people, ({ name }) => getShortName(name))) {
    if (group.length === 1) shortNamesById[group[0].id] = getShortName(group[0].name);
    else Object.assign(shortNamesById, getDistinctNames(group));
  }
  return shortNamesById;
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
