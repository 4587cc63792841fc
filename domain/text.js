// Letters that Unicode normalisation does not split into a base letter and an accent.
const BASE_LETTERS = { ı: 'i', ł: 'l', ø: 'o', đ: 'd', ð: 'd', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th' };

/** Returns `text` without case, accents, apostrophes or repeated spaces: " Çağrı" becomes "cagri". */
export function normaliseSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase()
    .replace(/[ıłøđðßæœþ]/g, (letter) => BASE_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns whether two names differ only in case, accents, spacing or apostrophes. */
export function areNamesEquivalent(firstName, secondName) {
  return normaliseSearchText(firstName) === normaliseSearchText(secondName);
}

/** Returns the key by which skill tags are compared: "Forklift" and "forklift" are one skill. */
export function getSkillKey(skillTag) {
  return skillTag.toLowerCase();
}
