import {
  createPresetRotation,
  createRequest,
  createRequestPeriod,
  getRequestShiftFields,
} from '@rotaline/domain';
import { capitalize, mapValues } from 'es-toolkit';

import { runTransaction } from '../../../functions/core/index.js';
import { writeShiftChanges } from '../../../functions/roster/index.js';
import { FROZEN_NOW, serverDependencies } from '../../support/emulators.js';
import {
  createTestId,
  createTestMember,
  createTestShift,
  TEST_TIME_ZONE,
} from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';

export const WEEK = { fromDate: '2027-03-15', toDate: '2027-03-21' };

function createMembers({ orgId, assembly, packing }) {
  const fieldsByName = {
    invitee: { status: 'invited', userId: null, invitedAt: FROZEN_NOW },
    uninvitedWorker: { status: 'invited', userId: null },
    packingWorker: { departmentIds: [packing.id] },
    packingSupervisor: { departmentIds: [packing.id], appRole: 'supervisor' },
    removedManager: { appRole: 'manager', status: 'removed' },
  };
  return mapValues(fieldsByName, (fields) =>
    createTestMember({ orgId, departmentIds: [assembly.id], ...fields }),
  );
}

function createShifts({ assembly, worker, colleague }, templateRunId) {
  const fieldsByName = {
    workerShift: { startDate: '2027-03-15', members: [worker] },
    colleagueShift: { startDate: '2027-03-16', members: [colleague] },
    openShift: { startDate: '2027-03-17', isOpen: true },
    draftShift: { startDate: '2027-03-18', status: 'draft', templateRunId },
  };
  return mapValues(fieldsByName, (fields) =>
    createTestShift({ departmentId: assembly.id, ...fields }),
  );
}

function createRequests({ worker, colleague }, { colleagueShift, openShift }) {
  const getHolidayFields = (fromDate, toDate) => ({
    type: 'holiday',
    ...createRequestPeriod({ fromDate, toDate, isAllDay: true }, TEST_TIME_ZONE),
  });
  const createMemberRequest = (member, fields) =>
    createRequest(member, { id: createTestId(), createdAt: FROZEN_NOW, ...fields });
  return {
    pendingHoliday: createMemberRequest(worker, getHolidayFields('2027-03-15', '2027-03-15')),
    approvedHoliday: createMemberRequest(worker, {
      ...getHolidayFields('2027-05-03', '2027-05-07'),
      status: 'approved',
    }),
    cancelledHoliday: createMemberRequest(worker, {
      ...getHolidayFields('2027-03-17', '2027-03-17'),
      status: 'cancelled',
      displacedShiftIds: [openShift.id],
    }),
    coverRequest: createMemberRequest(colleague, {
      ...getRequestShiftFields(colleagueShift),
      type: 'cover',
      coverMemberId: worker.id,
    }),
  };
}

function writeAutoFillRun(store, member, { runId, shift }) {
  store.setDocument('autoFillRuns', { id: member.id, runId, assignmentCount: 1, chunkCount: 1 });
  store.setDocument('autoFillChunks', {
    id: `${member.id}_0`,
    additions: [{ shiftId: shift.id, memberIds: shift.memberIds, wasOpen: false }],
  });
}

async function writeEntities(context, plant) {
  const { store, orgId } = context;
  const departmentId = plant.assembly.id;
  function writeEntity(collectionName, fields) {
    const entity = { id: createTestId(), name: 'Line 1', ...fields };
    store.setDocument(collectionName, entity);
    return entity;
  }

  const template = writeEntity('templates', createPresetRotation('mondayToFriday', capitalize));
  const templateRun = writeEntity('templateRuns', { departmentId, template, ...WEEK });
  const members = createMembers(plant);
  const shifts = createShifts(plant, templateRun.id);
  const requests = createRequests(plant, shifts);
  const autoFillRun = { runId: createTestId(), shift: shifts.workerShift };

  for (const member of Object.values(members)) store.setDocument('members', member);
  for (const request of Object.values(requests)) store.setDocument('requests', request);
  writeAutoFillRun(store, plant.supervisor, autoFillRun);
  writeAutoFillRun(store, members.packingSupervisor, autoFillRun);
  await writeShiftChanges(
    context,
    Object.values(shifts).map((after) => ({ before: null, after })),
  );
  return {
    ...members,
    ...shifts,
    ...requests,
    template,
    templateRun,
    autoFillRun,
    team: writeEntity('teams', { departmentId, memberIds: [plant.worker.id] }),
    closure: writeEntity('departmentClosures', {
      departmentIds: [departmentId],
      fromDate: '2027-12-25',
      toDate: '2027-12-26',
    }),
    archivedSite: writeEntity('sites', { orgId, archived: true }),
    archivedDepartment: writeEntity('departments', { siteId: plant.site.id, archived: true }),
  };
}

export function addAuthUser({ userId, email }, { emailVerified = true } = {}) {
  return serverDependencies.auth.importUsers([{ uid: userId, email, emailVerified }]);
}

/** Stores a test plant whose Assembly department has an entity for every callable to act on. */
export async function createPopulatedPlant() {
  const plant = await createTestPlant();
  const [colleague] = await Promise.all([plant.addMember(), addAuthUser(plant.worker)]);
  const entities = await runTransaction(plant.context, (context) =>
    writeEntities(context, { ...plant, colleague }),
  );
  return { ...plant, colleague, ...entities };
}
