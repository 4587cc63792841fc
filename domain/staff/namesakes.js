import { sortBy, uniqBy } from 'es-toolkit';

import { normaliseSearchText } from '../text.js';

/** Groups `items` by `name`, without regard to case or accents. Keys are normalised names. */
export function groupByName(items) {
  const groups = new Map();
  for (const item of items) {
    const nameKey = normaliseSearchText(item.name);
    if (!groups.has(nameKey)) groups.set(nameKey, []);
    groups.get(nameKey).push(item);
  }
  return groups;
}

/** Returns, once each, those of `people` who share a name with someone who has another id. */
export function findNamesakes(people) {
  const groups = groupByName(uniqBy(people, ({ id }) => id));
  return [...groups.values()].filter((group) => group.length > 1).flat();
}

/**
 * Returns, by member id, a label that tells apart people who share a name: the employee number,
 * as in "(1042)", or else the person's position among the namesakes in id order.
 * @param {{ id: string, name: string, employeeNumber?: ?string }[]} members
 * @returns {Map<string, string>} Has no entry for a person whose name is unique.
 */
export function getNamesakeLabels(members) {
  const labels = new Map();
  for (const namesakes of groupByName(members).values()) {
    if (namesakes.length === 1) continue;
    sortBy(namesakes, ['id']).forEach(({ id, employeeNumber }, index) => {
      labels.set(id, `(${employeeNumber ?? index + 1})`);
    });
  }
  return labels;
}

/** Returns full names by id. A namesake's name has a suffix, as in "Tom Reid (1042)". */
export function getDistinctNames(people) {
  const labels = getNamesakeLabels(people);
  return Object.fromEntries(
    people.map(({ id, name }) => [id, labels.has(id) ? `${name} ${labels.get(id)}` : name]),
  );
}
