import {
  DomainError,
  assertShiftLength,
  createShift,
  expandTemplate,
  getCrewKey,
  getDefaultAnchorDate,
} from '@rotaline/domain';
import { keyBy, pick } from 'es-toolkit';

import { getEditableDepartment } from '../core/index.js';
import { createDigest } from './digest.js';

async function findPreviousRun({ store }, { templateId, departmentId }) {
  const query = store
    .getCollection('templateRuns')
    .where('templateId', '==', templateId)
    .where('departmentId', '==', departmentId)
    .orderBy('createdAt', 'desc')
    .limit(1);
  const [previousRun] = await store.listDocuments(query);
  return previousRun;
}

async function resolveCrew({ store }, crew, { template, departmentId }) {
  const teamCount = template.teamOffsets.length;
  if (crew.teamIndex >= teamCount) {
    throw new DomainError(
      'templateChanged',
      `teamIndex must be below ${teamCount}, received ${crew.teamIndex}`,
    );
  }
  if (!crew.teamId) return { ...crew, teamName: null };
  const team = await store.findDocument('teams', crew.teamId);
  if (team?.departmentId !== departmentId) {
    throw new DomainError(
      'teamNotInDepartment',
      `departmentId ${departmentId} has no team with id ${crew.teamId}`,
    );
  }
  return { ...crew, teamName: team.name, memberIds: team.memberIds };
}

async function createRun(context, input) {
  const { templateId, departmentId, fromDate } = input;
  const [template, previousRun] = await Promise.all([
    context.store.getDocument('templates', templateId),
    findPreviousRun(context, input),
  ]);
  const crews = await Promise.all(
    input.crews.map((crew) => resolveCrew(context, crew, { template, departmentId })),
  );
  return {
    id: input.runId,
    templateId,
    departmentId,
    ...pick(input, ['fromDate', 'toDate', 'requiredCount', 'requiredSkills']),
    template: pick(template, ['name', 'cycleDays', 'pattern', 'teamOffsets']),
    anchorDate: input.anchorDate ?? getDefaultAnchorDate({ template, fromDate, previousRun }),
    crews,
    plannedShiftCount: 0,
    committedShiftCount: 0,
    resumeDate: fromDate,
    createdBy: context.caller.id,
    createdAt: context.now,
  };
}

function createDraft(run, crew, shiftFields) {
  const { templateId, departmentId, requiredSkills } = run;
  const shift = createShift({
    // The id excludes the run, so a second run over the same crew and day finds this shift.
    id: createDigest([templateId, departmentId, getCrewKey(crew), shiftFields.startDate]),
    departmentId,
    ...shiftFields,
    requiredCount: run.requiredCount ?? Math.max(1, crew.memberIds.length),
    requiredSkills,
    templateRunId: run.id,
  });
  return { shift, memberIds: crew.memberIds, row: { key: crew.teamIndex, name: crew.teamName } };
}

function listRemainingDrafts(run, timeZone) {
  if (run.resumeDate === null) return [];
  const crewsByTeamIndex = keyBy(run.crews, ({ teamIndex }) => teamIndex);
  return expandTemplate({ ...run, fromDate: run.resumeDate, timeZone })
    .filter(({ teamIndex }) => teamIndex in crewsByTeamIndex)
    .map(({ teamIndex, ...fields }) => createDraft(run, crewsByTeamIndex[teamIndex], fields));
}

/**
 * Returns the stored run with `input.runId`, or else a new one built from `input`, together with
 * the drafts that it has yet to commit.
 * @param {import('../core/runCallable.js').Context} context
 * @param {object} input Parsed by `previewTemplateRunSchema` or `applyTemplateSchema`.
 * @returns {Promise<{ run: object, draftSet: import('./planDrafts.js').DraftSet }>}
 */
export async function loadTemplateRun(context, input) {
  const { store } = context;
  const [storedRun, { timeZone }, constraints] = await Promise.all([
    store.findDocument('templateRuns', input.runId),
    store.getOrganisation(),
    store.getConstraints(),
  ]);
  await getEditableDepartment(context, (storedRun ?? input).departmentId);
  const run = storedRun ?? (await createRun(context, input));
  const drafts = listRemainingDrafts(run, timeZone);
  for (const { shift } of drafts) assertShiftLength(shift, constraints);
  const fromDate = run.resumeDate ?? run.fromDate;
  return { run, draftSet: { drafts, fromDate, toDate: run.toDate, constraints } };
}
