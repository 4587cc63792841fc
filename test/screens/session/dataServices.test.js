import { range } from 'es-toolkit';
import { query, where } from 'firebase/firestore';

import { callFunction } from '../../../src/services/callFunction';
import { createQueryScope } from '../../../src/services/documents';
import { fetchPage } from '../../../src/services/fetchPage';
import {
  createDepartmentWeekQueries,
  createWorkerWeekQueries,
} from '../../../src/services/queries/shifts';
import { createMemberQueries } from '../../../src/services/queries/staff';
import { subscribeToQueries } from '../../../src/services/subscriptions';
import { closeTestBackend, createTestBackend } from '../../support/clientBackend';
import { createTestPlant } from '../../support/plant';
import { waitUntil } from '../../support/waitUntil';

const WEEK_START_DATE = '2027-03-08';

function getSortedIds(entities) {
  return entities.map(({ id }) => id).sort();
}

describe('on the emulator', () => {
  let plant;
  let backend;
  let unsubscribe;

  beforeEach(async () => {
    plant = await createTestPlant();
  });

  afterEach(() => {
    unsubscribe?.();
    return closeTestBackend(backend);
  });

  async function createScope(member) {
    backend = await createTestBackend({ member });
    return createQueryScope(backend.firestore, member);
  }

  function collectResults(queries) {
    const results = [];
    const addResult = (result) => results.push(result);
    unsubscribe = subscribeToQueries(queries, addResult, addResult);
    return (resultIndex = 0) => waitUntil(() => results[resultIndex]);
  }

  it('delivers entities with their instants in milliseconds', async () => {
    const shift = await plant.addShift();

    const waitForResult = collectResults([
      (await createScope(plant.manager)).getCollection('shifts'),
    ]);

    expect(await waitForResult()).toEqual([shift]);
  });

  it('merges the week of 31 departments into one result', async () => {
    const departmentIds = range(31).map((index) => `department-${index}`);
    await plant.addShifts(departmentIds.map((departmentId) => ({ departmentId })));
    const scope = await createScope(plant.manager);

    const waitForResult = collectResults(
      createDepartmentWeekQueries(scope, WEEK_START_DATE, departmentIds),
    );

    expect(await waitForResult()).toHaveLength(31);
  });

  it('gives a worker the published shifts of their department and their own, once each', async () => {
    const members = [plant.worker];
    const departmentId = plant.packing.id;
    const expectedShifts = await plant.addShifts([
      {},
      { members },
      { members, departmentId, startDate: '2027-03-14' },
    ]);
    await plant.addShifts([{ status: 'draft' }, { departmentId }, { startDate: '2027-03-15' }]);

    const waitForResult = collectResults(
      createWorkerWeekQueries(await createScope(plant.worker), WEEK_START_DATE),
    );

    expect(getSortedIds(await waitForResult())).toEqual(getSortedIds(expectedShifts));
  });

  it('keeps the identity of the entities that a change did not touch', async () => {
    const waitForResult = collectResults(
      createMemberQueries(await createScope(plant.manager), [plant.assembly.id]),
    );
    const unchangedMember = (await waitForResult(0)).find(({ id }) => id === plant.supervisor.id);

    await plant.updateDocument('members', plant.worker.id, { jobTitle: 'Fitter' });

    expect(await waitForResult(1)).toContain(unchangedMember);
  });

  it('pages through merged queries without a gap or a repeat among equal values', async () => {
    const entries = range(7).map((index) => ({
      id: `entry-${index}`,
      departmentId: `department-${index % 2}`,
      at: index < 5 ? 1 : 2,
    }));
    await plant.addDocuments('auditEntries', entries);
    const { getCollection } = await createScope(plant.manager);
    const queries = ['department-0', 'department-1'].map((id) =>
      query(getCollection('auditEntries'), where('departmentId', '==', id)),
    );
    const options = { queries, orderByField: 'at', pageSize: 4 };

    const firstPage = await fetchPage(options);
    const lastPage = await fetchPage({ ...options, cursor: firstPage.nextCursor });

    expect([...firstPage.entities, ...lastPage.entities]).toEqual(entries.reverse());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('throws the code of a refused call', async () => {
    await createScope(plant.worker);

    await expect(callFunction(backend.functions, 'deleteOrg')).rejects.toMatchObject({
      name: 'DomainError',
      code: 'roleForbidden',
    });
  });
});
