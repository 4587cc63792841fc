// The Firestore emulator holds any number of projects. A test file, a screenshot run and a
// benchmark each use one of their own, which isolates their data and fires no trigger. It also
// keeps queries fast, since the emulator scans a project's whole collection group for each one.

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { EMULATOR_PROJECT_ID, LOOPBACK_HOST, TEST_ENVIRONMENT } from './environments.js';

export const PROJECTS_URL = `http://${LOOPBACK_HOST}:${TEST_ENVIRONMENT.ports.firestore}/emulator/v1/projects`;

const rulesByProjectId = new Map();

async function sendRequest(method, path, body) {
  const response = await fetch(`${PROJECTS_URL}/${path}`, { method, body: JSON.stringify(body) });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${responseText}`);
  }
}

export function createProjectId() {
  return `${EMULATOR_PROJECT_ID}-${randomUUID().slice(0, 8)}`;
}

/** Sets the project's security rules. The emulator reloads edited rules only for its own project. */
export async function loadRules(projectId, content = readFileSync('firestore.rules', 'utf8')) {
  if (rulesByProjectId.get(projectId) === content) return;
  await sendRequest('PUT', `${projectId}:securityRules`, { rules: { files: [{ content }] } });
  rulesByProjectId.set(projectId, content);
}

function createRulesDenying(collectionName) {
  return `rules_version = '2';
service cloud.firestore {
  match /databases/{database}/documents/orgs/{orgId} {
    allow read;
    match /{collectionName}/{id} { allow read, write: if collectionName != '${collectionName}'; }
  }
}`;
}

/** Makes the project's queries of `collectionName` fail, until its rules are loaded again. */
export function denyCollection(projectId, collectionName) {
  return loadRules(projectId, createRulesDenying(collectionName));
}

export function deleteProjectData(projectId) {
  return sendRequest('DELETE', `${projectId}/databases/(default)/documents`);
}
