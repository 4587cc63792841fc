import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';

import { APP_ROLES } from '@rotaline/domain';
import { getDocsFromServer } from 'firebase/firestore';

import { createQueryScope } from '../../../src/services/documents.js';
import { fetchPage } from '../../../src/services/fetchPage.js';
import { closeTestBackend, createTestBackend } from '../../support/clientBackend.js';
import { TEST_PROJECT_ID } from '../../support/emulators.js';
import { listMissingIndexes } from '../../support/indexes.js';
import { createTestPlant } from '../../support/plant.js';
import { APP_QUERY_TABLE, departmentIds } from './appQueryTable.js';

const QUERY_DIRECTORY = 'src/services/queries';

const queryBuilders = new Map(
  readdirSync(QUERY_DIRECTORY)
    .filter((fileName) => !fileName.endsWith('.test.js'))
    .flatMap((fileName) => Object.entries(require(resolve(QUERY_DIRECTORY, fileName))))
    .filter(([name]) => /Quer(y|ies)$/.test(name)),
);

function runQueries(queries, orderByField) {
  if (orderByField) return fetchPage({ queries, orderByField, pageSize: 1 });
  return Promise.all(queries.map(getDocsFromServer));
}

it('has a row for every query builder', () => {
  expect(new Set(APP_QUERY_TABLE.map(({ name }) => name))).toEqual(new Set(queryBuilders.keys()));
});

describe.each(APP_ROLES)('as a %s of many departments', (appRole) => {
  let member;
  let backend;

  beforeAll(async () => {
    const plant = await createTestPlant();
    member = await plant.addMember({ appRole, departmentIds });
    backend = await createTestBackend({ member });
  });

  afterAll(() => closeTestBackend(backend));

  // The emulator rejects a query that breaks the rules or a limit, such as that of 30 disjunctions.
  it.each(APP_QUERY_TABLE.filter((row) => row.appRole === appRole))(
    '$name is valid, allowed and indexed',
    async ({ name, args, orderByField }) => {
      const scope = createQueryScope(backend.firestore, member);

      await runQueries([queryBuilders.get(name)(scope, ...args)].flat(), orderByField);

      expect(await listMissingIndexes(TEST_PROJECT_ID)).toEqual([]);
    },
  );
});
