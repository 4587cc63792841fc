import { DomainError, assertShiftLength, getDefaultAnchorDate } from '@rotaline/domain';
import { pick } from 'es-toolkit';

import { getEditableDepartment } from '../core/index.js';
import { listRemainingDrafts } from './runDrafts.js';

function listStoredRuns({ store }, { templateId, departmentId }) {
  const query = store
    .getCollection('templateRuns')
    .where('templateId', '==', templateId)
    .where('departmentId', '==', departmentId)
    .orderBy('createdAt', 'desc');
  return store.listDocuments(query);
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

async function createRun(context, input, previousRun) {
  const { templateId, departmentId, fromDate } = input;
  const template = await context.store.getDocument('templates', templateId);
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
  const storedRuns = await listStoredRuns(context, storedRun ?? input);
  const run = storedRun ?? (await createRun(context, input, storedRuns[0]));
  const drafts = await listRemainingDrafts(context, { run, storedRuns, timeZone });
  for (const { shift } of drafts) assertShiftLength(shift, constraints);
  const fromDate = run.resumeDate ?? run.fromDate;
  return { run, draftSet: { drafts, fromDate, toDate: run.toDate, constraints } };
}
