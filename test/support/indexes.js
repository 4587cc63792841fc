// The Firestore emulator enforces no index, but reports those that a project's queries would need.

import { readFileSync } from 'node:fs';

import { differenceWith, isEqual } from 'es-toolkit';

import { PROJECTS_URL } from '../../dev/backend/temporaryProjects.js';

export const INDEX_CONFIGURATION = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

function listDeclaredIndexes({ indexes, fieldOverrides }) {
  const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, ...override }) =>
    override.indexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  );
  return [...indexes, ...singleFieldIndexes];
}

async function listRequiredIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const url = `${PROJECTS_URL}/${projectId}:indexUsage?database=${database}`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  const { reports = [] } = await response.json();
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.match(/collectionGroups\/(\w+)/)[1],
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** Returns the indexes that the project's queries have needed and firestore.indexes.json lacks. */
export async function listMissingIndexes(projectId) {
  const requiredIndexes = await listRequiredIndexes(projectId);
  return differenceWith(requiredIndexes, listDeclaredIndexes(INDEX_CONFIGURATION), isEqual);
}

/** Throws an error that lists the missing indexes in the format of firestore.indexes.json. */
export async function assertIndexesDeclared(projectId) {
  const lines = (await listMissingIndexes(projectId)).map((index) => JSON.stringify(index));
  if (lines.length > 0) {
    throw new Error(`firestore.indexes.json lacks these indexes:\n${lines.join(',\n')}`);
  }
}
