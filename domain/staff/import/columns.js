import { compact } from 'es-toolkit';

import { normaliseSearchText } from '../../text.js';
import { parseAppRole } from './cells.js';

// Patterns match a header key (see getHeaderKey). Of two columns for one field, the one with the
// earlier pattern is read: "Mobile" before "Phone", "Payroll no." before "ID".
const HEADER_PATTERNS = {
  name: [
    /^(employee|staff|worker|person|colleague)?s?(full|display)?names?$/,
    /^(nameofemployee|employee|staffmember|worker|person|colleague)$/,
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

/** "E-mail Address" becomes "emailaddress", and "Employee #" becomes "employeeno". */
export function getHeaderKey(header) {
  return normaliseSearchText(header)
    .replace(/\((optional|required)\)/, '')
    .replace(/(employee|emp|staff|payroll|clock|badge) ?#/, '$1no')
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
 * Extends `matchHeaders` with two headers whose meaning depends on the cells below them. "Role"
 * holds app roles or job titles, and "Title" holds job titles or honorifics.
 * @param {string[]} headers
 * @param {{ cells: string[] }[]} records
 */
export function findColumnIndexes(headers, records) {
  const columnIndexes = matchHeaders(headers);
  const headerKeys = headers.map(getHeaderKey);
  const matchesMostCells = (columnIndex, predicate) => {
    const values = compact(records.map(({ cells }) => cells[columnIndex]));
    return values.filter(predicate).length > values.length / 2;
  };

  const roleIndex = headerKeys.indexOf('role');
  if (roleIndex !== -1) {
    columnIndexes[matchesMostCells(roleIndex, parseAppRole) ? 'appRole' : 'jobTitle'] ??= roleIndex;
  }
  const titleIndex = headerKeys.indexOf('title');
  if (titleIndex !== -1 && !matchesMostCells(titleIndex, (cell) => HONORIFIC_PATTERN.test(cell))) {
    columnIndexes.jobTitle ??= titleIndex;
  }
  return columnIndexes;
}
