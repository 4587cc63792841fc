import { compact } from 'es-toolkit';

import { normaliseSearchText } from '../../text.js';
import { parseAppRole } from './cells.js';

// Such a column holds names or employee numbers. The same words also occur as roles and job titles.
const PERSON_HEADER_PATTERN = /^(employee|(staff|team)member|worker|person|colleague)$/;
// A first name and a last name column together take precedence over these.
const FALLBACK_NAME_PATTERNS = [PERSON_HEADER_PATTERN, /^(preferred|payroll)name$/];

// Patterns match a header key (see getHeaderKey). Of two columns for one field, the one with the
// earlier pattern is read: "Mobile" before "Phone", "Payroll no." before "ID".
const HEADER_PATTERNS = {
  name: [
    /^(employee|staff|worker|person|colleague)?s?(full|display)?names?$/,
    /^(operator|associate|(staff|team)member|(full)?legal)(full)?name$|^nameofemployee$/,
    /^((employee|full)?name)?((last|sur)(name)?(and)?(first|fore)|(first|fore)(name)?(and)?(last|sur))(names?)?$/,
    ...FALLBACK_NAME_PATTERNS,
  ],
  firstName: [/^(employee|staff|legal)?(first|fore|given)names?$/, /^(first|fname)$/],
  lastName: [/^(employee|staff|legal)?(last|sur|family)name$/, /^(last|lname)$/],
  email: [
    /^(work|company|business)e?mail(address)?$|^email(work|business)$/,
    /^(employee|staff|primary|contact)?e?mail(address|addr|id|1)?$/,
    /^(personal|home|private)e?mail(address)?$/,
  ],
  phone: [
    /^(work|personal|phone|tel)?(mobile|mob|cell)(phone|tel)?(number|no)?$/,
    /^(work|contact|primary)?(phone|telephone|tel)(number|no|1)?$/,
    /^(contact(number|no)|home(phone|telephone|tel))$/,
  ],
  jobTitle: [/^job(title|role)?$/, /^(position|occupation|designation|trade)(title)?$/],
  employeeNumber: [
    /^(employee|emp|staff|worker|personnel)(number|num|no|nr|id|code|ref)$/,
    /^(payroll|clock|badge|works)(number|num|no|nr|id|code|ref)$/,
    /^id$/,
  ],
  appRole: [/^((app|rotaline|user|system)role|access(level)?|permissions?)$/],
  siteName: [/^site(name)?$/, /^(plant|factory)$/],
  departmentNames: [/^(home)?(department|dept)s?(names?)?$/, /^(productionline|workarea)$/],
  skillTags: [/^skill(s|tags?|set)?$/, /^(qualifications?|competenc(y|ies)|certifications?|tags)$/],
  contractHoursWeek: [
    /^(weekly)?contract(ed|ual)?(weekly)?(hours|hrs)((per|a)?(week|wk)|weekly|pw)?h?$/,
    /^(weekly|standard|std|basic)?(hours|hrs)((per|a)?(week|wk)|weekly|pw)?h?$/,
  ],
};

const HONORIFIC_PATTERN = /^(mr|mrs|ms|miss|mx|dr)\.?$/i;
const EMPLOYEE_NUMBER_PATTERN = /^[a-z/-]*\d/i;

/** "E-mail Address" becomes "emailaddress", and "Employee #" becomes "employeeno". */
export function getHeaderKey(header) {
  return normaliseSearchText(header)
    .replace(/\((optional|required)\)/, '')
    .replace(/(employee|emp|staff|worker|personnel|payroll|clock|badge|works) ?#/, '$1no')
    .replace(/[^a-z0-9]/g, '');
}

/**
 * @param {string[]} headers
 * @returns {Record<string, number>} The column index of each field that a header names.
 */
export function matchHeaders(headers) {
  const headerKeys = headers.map(getHeaderKey);
  const columnIndexes = {};
  for (const [fieldName, patterns] of Object.entries(HEADER_PATTERNS)) {
    const columnIndex = patterns
      .map((pattern) => headerKeys.findIndex((headerKey) => pattern.test(headerKey)))
      .find((index) => index !== -1);
    if (columnIndex !== undefined) columnIndexes[fieldName] = columnIndex;
  }
  return columnIndexes;
}

/**
 * Returns true when a column provides the name.
 * @param {Record<string, number>} columnIndexes
 */
export function hasNameColumn(columnIndexes) {
  return 'name' in columnIndexes || 'firstName' in columnIndexes;
}

/**
 * Returns true when `cells` has a name header. A cell such as "Worker" counts as one only if it is
 * the first value or the row has another header, and most cells below it are not app roles.
 * @param {string[]} cells
 * @param {string[][]} followingRows
 */
export function isHeaderRow(cells, followingRows) {
  const columnIndexes = matchHeaders(cells);
  if (!hasNameColumn(columnIndexes)) return false;
  if ('firstName' in columnIndexes || !isPersonHeader(cells[columnIndexes.name])) return true;
  return (
    (cells.findIndex(Boolean) === columnIndexes.name || Object.keys(columnIndexes).length > 1) &&
    !matchesMostCells(followingRows, columnIndexes.name, parseAppRole)
  );
}

/**
 * Extends `matchHeaders` with the headers whose meaning depends on the cells below them. "Employee"
 * holds names or employee numbers, "Role" app roles or job titles, "Title" job titles or honorifics.
 * @param {string[]} headers
 * @param {{ cells: string[] }[]} records
 */
export function findColumnIndexes(headers, records) {
  const rows = records.map(({ cells }) => cells);
  const headerKeys = headers.map((header, index) =>
    isPersonHeader(header) &&
    matchesMostCells(rows, index, (cell) => EMPLOYEE_NUMBER_PATTERN.test(cell))
      ? 'id'
      : getHeaderKey(header),
  );
  const columnIndexes = matchHeaders(headerKeys);

  const nameKey = headerKeys[columnIndexes.name] ?? '';
  const hasNameParts = 'firstName' in columnIndexes && 'lastName' in columnIndexes;
  if (hasNameParts && FALLBACK_NAME_PATTERNS.some((pattern) => pattern.test(nameKey))) {
    delete columnIndexes.name;
  }
  const roleIndex = headerKeys.indexOf('role');
  if (roleIndex !== -1) {
    const fieldName = matchesMostCells(rows, roleIndex, parseAppRole) ? 'appRole' : 'jobTitle';
    columnIndexes[fieldName] ??= roleIndex;
  }
  const titleIndex = headerKeys.indexOf('title');
  if (
    titleIndex !== -1 &&
    !matchesMostCells(rows, titleIndex, (cell) => HONORIFIC_PATTERN.test(cell))
  ) {
    columnIndexes.jobTitle ??= titleIndex;
  }
  return columnIndexes;
}

function isPersonHeader(header) {
  return PERSON_HEADER_PATTERN.test(getHeaderKey(header));
}

function matchesMostCells(rows, columnIndex, predicate) {
  const values = compact(rows.map((cells) => cells[columnIndex]));
  return values.filter(predicate).length > values.length / 2;
}
