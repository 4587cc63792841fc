import { normaliseSearchText } from '@rotaline/domain';
import { sortBy } from 'es-toolkit';

// Padding numbers puts "Line 2" before "Line 10". `localeCompare` is too slow on Hermes.
function getSortKey(name) {
  return normaliseSearchText(name).replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

/** Returns `entities` in alphabetical order, ignoring case and accents. */
export function sortByName(entities) {
  const rows = entities.map((entity) => ({ entity, sortKey: getSortKey(entity.name) }));
  return sortBy(rows, ['sortKey']).map(({ entity }) => entity);
}
