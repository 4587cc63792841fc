// Each variant is a valid input with one value replaced, at any depth.

import { AUTO_FILL_MAX_VACANCY_COUNT, LIMITS } from '@rotaline/domain';
import { isPlainObject } from 'es-toolkit';

const ID_PATH_PATTERN = /(\.id|Id|Ids\.0)$/;
const LONGEST_ARRAY_LENGTH = AUTO_FILL_MAX_VACANCY_COUNT;

function listChildEntries(value) {
  if (Array.isArray(value)) return Object.entries(value.slice(0, 1));
  return isPlainObject(value) ? Object.entries(value) : [];
}

function listVariants(value, listReplacements, path = 'data') {
  const ownVariants = listReplacements(value, path).map((data) => ({ path, data }));
  const childVariants = listChildEntries(value).flatMap(([key, child]) =>
    listVariants(child, listReplacements, `${path}.${key}`).map((variant) => ({
      path: variant.path,
      data: Array.isArray(value) ? value.with(0, variant.data) : { ...value, [key]: variant.data },
    })),
  );
  return [...ownVariants, ...childVariants];
}

function listMalformedValues(value, path) {
  if (ID_PATH_PATTERN.test(path)) return [42, '', 'a/b/c', 'constructor'];
  return typeof value === 'string' ? [42, {}] : ['text'];
}

function listOversizedValues(value, path) {
  if (path === 'data.text') return ['x'.repeat(LIMITS.importByteCount + 1)];
  if (/name$/i.test(path)) return ['x'.repeat(LIMITS.nameLength + 1)];
  if (typeof value === 'string') return ['x'.repeat(LIMITS.noteLength + 1)];
  if (typeof value === 'number') return [Number.MAX_VALUE];
  return Array.isArray(value) ? [Array(LONGEST_ARRAY_LENGTH + 1).fill(value[0])] : [];
}

/** @returns {{ path: string, data: * }[]} Variants with a wrong type or an invalid id. */
export function listMalformedInputs(input) {
  return listVariants(input, listMalformedValues);
}

/** @returns {{ path: string, data: * }[]} Variants with a string, number or array past its limit. */
export function listOversizedInputs(input) {
  return listVariants(input, listOversizedValues);
}
