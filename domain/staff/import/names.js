import { normaliseSearchText } from '../../text.js';

/** Ignores apostrophes too, because a phone keyboard types ’ where a spreadsheet holds '. */
export function normaliseName(name) {
  return normaliseSearchText(name).replace(/['’]/g, '');
}

/** Groups `items` by `name`, without regard to case or accents. Keys are normalised names. */
export function groupByName(items) {
  const groups = new Map();
  for (const item of items) {
    const nameKey = normaliseName(item.name);
    if (!groups.has(nameKey)) groups.set(nameKey, []);
    groups.get(nameKey).push(item);
  }
  return groups;
}
