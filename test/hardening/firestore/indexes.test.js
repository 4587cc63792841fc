import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { intersection } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { createTestDependencies } from '../../../dev/backend/createDependencies.js';
import { createProjectId } from '../../../dev/backend/temporaryProjects.js';
import { FROZEN_NOW, serverDependencies } from '../../support/emulators.js';
import { assertIndexesDeclared, INDEX_CONFIGURATION } from '../../support/indexes.js';
import { requestCredential } from '../../support/signIn.js';

const { fieldOverrides } = INDEX_CONFIGURATION;

describe('assertIndexesDeclared', () => {
  async function checkQuery(createQuery) {
    const projectId = createProjectId();
    const { firestore } = createTestDependencies(projectId);
    await createQuery(firestore).get();
    await firestore.terminate();
    return assertIndexesDeclared(projectId);
  }

  function checkShiftQuery(orderByField) {
    return checkQuery((firestore) =>
      firestore
        .collection('orgs/org/shifts')
        .where('departmentId', '==', 'id')
        .orderBy(orderByField),
    );
  }

  function checkGroupQuery(orderByField) {
    return checkQuery((firestore) =>
      firestore.collectionGroup('assignments').orderBy(orderByField),
    );
  }

  it('accepts a query whose composite index is declared', async () => {
    await expect(checkShiftQuery('startDate')).resolves.toBeUndefined();
  });

  it('names a missing composite index', async () => {
    await expect(checkShiftQuery('endTime')).rejects.toThrow(/shifts.*departmentId.*endTime/);
  });

  it('accepts a collection group query whose single-field index is declared', async () => {
    await expect(checkGroupQuery('remindAt')).resolves.toBeUndefined();
  });

  it('names a missing collection group index', async () => {
    await expect(checkGroupQuery('shiftId')).rejects.toThrow(/COLLECTION_GROUP.*shiftId/);
  });
});

describe('fieldOverrides', () => {
  function listQueriedFieldNames(directory) {
    return readdirSync(directory, { recursive: true })
      .filter((path) => path.endsWith('.js') && !path.includes('node_modules'))
      .map((path) => readFileSync(join(directory, path), 'utf8'))
      .flatMap((source) => [
        ...source.matchAll(/(?:where|orderBy)\(\s*'(\w+)|'(\w+)',\s*'(?:in|array-)/g),
      ])
      .map(([, filteredName, listedName]) => filteredName ?? listedName);
  }

  // The emulator does not report a query on one field, which needs that field's automatic index.
  it('exempt no field that a query names', () => {
    const queriedNames = ['functions', 'src/services'].flatMap(listQueriedFieldNames);
    const exemptNames = fieldOverrides
      .filter(({ indexes }) => indexes.length === 0)
      .map(({ fieldPath }) => fieldPath);

    expect(queriedNames).toEqual(expect.arrayContaining(['startDate', 'displacedShiftIds']));
    expect(intersection(exemptNames, queriedNames)).toEqual([]);
  });

  it.each(['signInTokens', 'rateLimits', 'pushMessages'])(
    'give %s a TTL field that the server writes as a Timestamp',
    async (collectionName) => {
      const { firestore, pushGateway } = serverDependencies;
      const { fieldPath } = fieldOverrides.find(
        ({ collectionGroup, ttl }) => collectionGroup === collectionName && ttl,
      );
      await requestCredential();
      await pushGateway.send(
        { orgId: 'org', memberId: 'member', token: 'token' },
        { id: 'message', expiresAt: FROZEN_NOW },
      );

      const { docs } = await firestore.collectionGroup(collectionName).limit(1).get();

      expect(docs[0].get(fieldPath)).toBeInstanceOf(Timestamp);
    },
  );
});
