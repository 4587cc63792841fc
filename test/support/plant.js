import { seedOrganisation, writeMember } from '../../dev/backend/seedOrganisation.js';
import { runTransaction } from '../../functions/core/index.js';
import { writeShiftChanges } from '../../functions/roster/index.js';
import { FROZEN_NOW, serverDependencies } from './emulators.js';
import { createTestId, createTestMember, createTestShift, TEST_TIME_ZONE } from './factories.js';

/** Returns functions that arrange and inspect the organisation. They write no audit entry. */
function createPlantAccessors(context, { departmentId, timeZone }) {
  const { store, orgId } = context;

  async function addDocuments(collectionName, entities) {
    await runTransaction(context, (transactionContext) => {
      for (const entity of entities) transactionContext.store.setDocument(collectionName, entity);
    });
    return entities;
  }

  async function addDocument(collectionName, fields) {
    const [entity] = await addDocuments(collectionName, [{ id: createTestId(), ...fields }]);
    return entity;
  }

  function updateDocument(collectionName, id, fields) {
    return runTransaction(context, (transactionContext) =>
      transactionContext.store.updateDocument(collectionName, id, fields),
    );
  }

  async function addMember(fields) {
    const member = createTestMember({ orgId, departmentIds: [departmentId], ...fields });
    await runTransaction(context, (transactionContext) => writeMember(transactionContext, member));
    return member;
  }

  async function addShifts(fieldsList) {
    const changes = fieldsList.map((fields) => ({
      before: null,
      after: createTestShift({ departmentId, timeZone, ...fields }),
    }));
    const storedChanges = await runTransaction(context, (transactionContext) =>
      writeShiftChanges(transactionContext, changes),
    );
    return storedChanges.map(({ after }) => after);
  }

  async function addShift(fields) {
    const [shift] = await addShifts([fields]);
    return shift;
  }

  return {
    addDocuments,
    addDocument,
    updateDocument,
    addMember,
    addShifts,
    addShift,
    findDocument: store.findDocument,
    findShift: (shift) => store.findDocument('shifts', shift.id),
    listDocuments: (collectionName) => store.listDocuments(store.getCollection(collectionName)),
  };
}

/**
 * Stores a new organisation: the site Leeds with the departments Assembly and Packing, the manager
 * Paul Grant, and in Assembly the supervisor Nina Cole and the worker Asha Patel. New members and
 * shifts default to Assembly.
 */
export async function createTestPlant({ timeZone = TEST_TIME_ZONE, constraints } = {}) {
  const orgId = createTestId();
  const organisation = { id: orgId, name: 'Northfield Works', timeZone, createdAt: FROZEN_NOW };
  const site = { id: createTestId(), orgId, name: 'Leeds', archived: false };
  const [assembly, packing] = ['Assembly', 'Packing'].map((name) => ({
    id: createTestId(),
    siteId: site.id,
    name,
    archived: false,
  }));
  const departmentIds = [assembly.id];
  const manager = createTestMember({ orgId, name: 'Paul Grant', appRole: 'manager' });
  const supervisor = createTestMember({
    orgId,
    name: 'Nina Cole',
    appRole: 'supervisor',
    departmentIds,
  });
  const worker = createTestMember({ orgId, name: 'Asha Patel', departmentIds });

  const { store, context } = await seedOrganisation(serverDependencies, {
    organisation,
    constraints,
    sites: [site],
    departments: [assembly, packing],
    members: [manager, supervisor, worker],
  });

  return {
    orgId,
    organisation,
    site,
    assembly,
    packing,
    manager,
    supervisor,
    worker,
    store,
    context,
    ...createPlantAccessors(context, { departmentId: assembly.id, timeZone }),
  };
}
