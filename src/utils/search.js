import { normaliseSearchText } from '@rotaline/domain';

/**
 * Indexes `items` once, and returns a function that finds those whose text contains every word of
 * a query, ignoring case and accents.
 */
export function createSearch(items, getText) {
  const texts = items.map((item) => normaliseSearchText(getText(item)));
  return (query) => {
    const words = normaliseSearchText(query).split(' ');
    return items.filter((_, index) => words.every((word) => texts[index].includes(word)));
  };
}
