import { normaliseSearchText } from '../text.js';

// A phone keyboard may type ’ for ', which is invisible to the person who compares the names.
function getNameKey(name) {
  return normaliseSearchText(name).replace(/[‘’]/g, "'");
}

/** Returns whether two names differ only in case, accents, spacing or the form of an apostrophe. */
export function areNamesEquivalent(firstName, secondName) {
  return getNameKey(firstName) === getNameKey(secondName);
}
