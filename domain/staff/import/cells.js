import { compact, round } from 'es-toolkit';
import { z } from 'zod';

import { nameSchema } from '../../fields.js';
import { LIMITS } from '../../limits.js';
import { memberProfileSchema } from '../schemas.js';

const APP_ROLE_SYNONYMS = new Map([
  ['worker', 'worker'],
  ['employee', 'worker'],
  ['staff', 'worker'],
  ['supervisor', 'supervisor'],
  ['manager', 'manager'],
]);

const BLANK_PATTERN = /^(|[-–—?]+|#?n\/a|na|nan|none|null|tbc|tbd|unknown)$/i;
// Narrower than BLANK_PATTERN, because "Na" and "Nan" are names.
const BLANK_NAME_PATTERN = /^([-–—? ]*|#?n\/a)$/i;
const FORMULA_ERROR_PATTERN = /^#(#+|(ref|value|num|div\/0|null)!|name\?)$/i;
// A spreadsheet saves a long number in a narrow column as "4.47701E+11", and its digits are lost.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;
const REPLACEMENT_CHARACTER = '\uFFFD';

const profileSchemas = memberProfileSchema.shape;

/** How each field is read: `convert` turns the cell into the input of `schema`. */
const FIELD_PARSERS = {
  name: { schema: profileSchemas.name, convert: joinLines, errorCode: 'tooLong' },
  email: { schema: profileSchemas.email, convert: extractEmail, errorCode: 'invalidEmail' },
  phone: { schema: profileSchemas.phone, convert: stripZeroFraction, errorCode: 'invalidPhone' },
  jobTitle: { schema: profileSchemas.jobTitle, convert: joinLines, errorCode: 'tooLong' },
  employeeNumber: {
    schema: profileSchemas.employeeNumber,
    convert: stripZeroFraction,
    errorCode: 'tooLong',
  },
  appRole: { schema: profileSchemas.appRole, convert: parseAppRole, errorCode: 'invalidRole' },
  siteName: { schema: nameSchema, convert: joinLines, errorCode: 'tooLong' },
  departmentNames: {
    schema: z.array(nameSchema).max(LIMITS.departmentCount),
    convert: splitList,
    errorCode: 'tooLong',
  },
  skillTags: { schema: profileSchemas.skillTags, convert: splitList, errorCode: 'invalidSkills' },
  contractHoursWeek: {
    schema: profileSchemas.contractHoursWeek,
    convert: parseHours,
    errorCode: 'invalidHours',
  },
};

export const ROW_FIELD_NAMES = Object.keys(FIELD_PARSERS);
/** The text fields that a spreadsheet mistakes for numbers. */
export const DIGIT_FIELD_NAMES = ['employeeNumber', 'phone'];

/** Removes invisible characters, extra spaces and a spreadsheet's text guards: `="007"`, `'007`. */
export function cleanCell(cell) {
  return cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[\d+=@-])/, '');
}

/**
 * @param {string} fieldName One of `ROW_FIELD_NAMES`.
 * @param {string} cell
 * @returns {{ value: * } | { errorCode: string }} A blank cell gives null, or an empty list.
 */
export function parseCell(fieldName, cell) {
  const { schema, convert, errorCode } = FIELD_PARSERS[fieldName];
  if (cell.includes(REPLACEMENT_CHARACTER)) return { errorCode: 'garbledText' };
  if (FORMULA_ERROR_PATTERN.test(cell)) return { errorCode: 'formulaError' };
  if (fieldName === 'name' && BLANK_NAME_PATTERN.test(cell)) return { errorCode: 'missingName' };
  if (fieldName !== 'name' && BLANK_PATTERN.test(cell)) {
    return { value: convert === splitList ? [] : null };
  }
  if (DIGIT_FIELD_NAMES.includes(fieldName) && SCIENTIFIC_NOTATION_PATTERN.test(cell)) {
    return { errorCode: 'scientificNotation' };
  }

  const result = schema.safeParse(convert(cell));
  return result.success ? { value: result.data } : { errorCode };
}

/** Returns undefined when `cell` names no app role. */
export function parseAppRole(cell) {
  return APP_ROLE_SYNONYMS.get(cell.toLowerCase().replace(/\.$/, ''));
}

/** Returns `text` as a spreadsheet saves it after reading it as a number: "0042" becomes "42". */
export function stripNumberPrefix(text) {
  return text.replace(/^[+0]+(?=\d)/, '');
}

function joinLines(cell) {
  return cell.replace(/\s+/g, ' ');
}

/** Reads "Asha Patel <asha@example.com>" and "mailto:asha@example.com" too. */
function extractEmail(cell) {
  return cell.replace(/^[^<>]*<([^<>]+)>$/, '$1').replace(/^mailto:|[;,]$/gi, '');
}

/** A numeric column with gaps is often exported as floats: "1042.0". */
function stripZeroFraction(cell) {
  return cell.replace(/^(\d+)\.0$/, '$1');
}

/** Commas separate items only where no other separator does: "Welding, MIG; Forklift" has two. */
function splitList(cell) {
  const separator = /[;|\n]/.test(cell) ? /[;|\n]/ : ',';
  return compact(cell.split(separator).map((item) => item.trim()));
}

/** Reads "37.5", "37,5", "37.5 hrs", "37:30" and "37h30". Returns NaN for any other form. */
function parseHours(cell) {
  const duration = /^(\d+) ?[:h] ?([0-5]\d)(?::00| ?m(?:in)?)?$/i.exec(cell);
  if (duration) return round(Number(duration[1]) + Number(duration[2]) / 60, 2);

  const decimal = /^\+?(\d+(?:[.,]\d+)?(?:e\+\d+)?) ?(?:h|hrs?|hours?)?$/i.exec(cell);
  return decimal ? round(Number(decimal[1].replace(',', '.')), 2) : NaN;
}
