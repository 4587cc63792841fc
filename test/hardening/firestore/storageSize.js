// Sizes in bytes, from https://firebase.google.com/docs/firestore/storage-size.

import { isPlainObject, sum, sumBy } from 'es-toolkit';

import { INDEX_CONFIGURATION } from '../../support/indexes.js';

const OVERHEAD_SIZE = 32;

function getValueSize(value) {
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (Array.isArray(value)) return sumBy(value, getValueSize);
  if (isPlainObject(value)) return getValueSize(Object.entries(value)) + OVERHEAD_SIZE;
  return value === null || typeof value === 'boolean' ? 1 : 8;
}

function getNameSize(pathSegments) {
  return getValueSize(pathSegments) + 16;
}

// A field has an ascending and a descending entry. So has each subfield of a map, and each element
// of an array has one more.
function listSingleFieldEntries(fieldPath, value) {
  const entries = Array(2).fill([fieldPath, value]);
  if (Array.isArray(value)) return [...entries, ...value.map((element) => [fieldPath, element])];
  if (!isPlainObject(value)) return entries;
  return Object.entries(value)
    .flatMap(([name, child]) => listSingleFieldEntries(`${fieldPath}.${name}`, child))
    .concat(entries);
}

function listCompositeEntries({ fields }, data) {
  const values = fields.filter(({ order }) => order).map(({ fieldPath }) => data[fieldPath]);
  const arrayField = fields.find(({ arrayConfig }) => arrayConfig);
  return arrayField ? data[arrayField.fieldPath].map((element) => [element, ...values]) : [values];
}

function listIndexEntries(collectionName, data) {
  const isForCollection = ({ collectionGroup }) => collectionGroup === collectionName;
  const exemptNames = INDEX_CONFIGURATION.fieldOverrides
    .filter((override) => isForCollection(override) && override.indexes.length === 0)
    .map(({ fieldPath }) => fieldPath);
  return [
    ...Object.entries(data)
      .filter(([name]) => !exemptNames.includes(name))
      .flatMap(([name, value]) => listSingleFieldEntries(name, value)),
    ...INDEX_CONFIGURATION.indexes
      .filter(isForCollection)
      .flatMap((index) => listCompositeEntries(index, data)),
  ];
}

/** Returns the size of the document at `path` together with its index entries. */
export function getIndexedDocumentSize(path, data) {
  const segments = path.split('/');
  const entryOverhead = getNameSize(segments) + getNameSize(segments.slice(0, -2)) + OVERHEAD_SIZE;
  const entrySizes = listIndexEntries(segments.at(-2), data).map(
    // Firestore truncates an indexed value at 1,500 bytes.
    (values) => entryOverhead + sumBy(values, (value) => Math.min(getValueSize(value), 1_500)),
  );
  return getNameSize(segments) + getValueSize(data) + sum(entrySizes);
}
