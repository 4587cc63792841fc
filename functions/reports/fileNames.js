const MAX_SUBJECT_LENGTH = 40;

/**
 * Returns a file name without extension, such as `hours-assembly-2027-03-08-to-2027-03-14`.
 * @param {{ prefix: string, subjectName: string, fromDate: string, toDate: string }} parts
 */
export function createBaseName({ prefix, subjectName, fromDate, toDate }) {
  const truncatedName = [...subjectName.toLowerCase()].slice(0, MAX_SUBJECT_LENGTH).join('');
  const words = truncatedName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [prefix, ...words, fromDate, 'to', toDate].join('-');
}
