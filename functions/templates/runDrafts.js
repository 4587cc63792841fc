import { createShift, expandTemplate } from '@rotaline/domain';
import { intersection, keyBy, without } from 'es-toolkit';

import { getCrewShiftId, resolveShiftIds } from './shiftIds.js';

// Individually selected staff have no `teamId`, so the offset and a common member identify them.
function isCrewVariant(crew, otherCrew) {
  return (
    (crew.teamId === null || otherCrew.teamId === null) &&
    crew.teamIndex === otherCrew.teamIndex &&
    intersection(crew.memberIds, otherCrew.memberIds).length > 0
  );
}

function listVariantShiftIds(storedRuns, crew, startDate) {
  return storedRuns
    .filter(({ fromDate, toDate }) => fromDate <= startDate && startDate <= toDate)
    .flatMap((run) =>
      run.crews
        .filter((otherCrew) => isCrewVariant(crew, otherCrew))
        .map((otherCrew) => getCrewShiftId(run, otherCrew, startDate)),
    );
}

function createDraft(run, crew, shiftFields, storedRuns) {
  const { departmentId, requiredSkills } = run;
  const shift = createShift({
    id: getCrewShiftId(run, crew, shiftFields.startDate),
    departmentId,
    ...shiftFields,
    requiredCount: run.requiredCount ?? Math.max(1, crew.memberIds.length),
    requiredSkills,
    templateRunId: run.id,
  });
  return {
    shift,
    memberIds: crew.memberIds,
    row: { key: crew.teamIndex, name: crew.teamName },
    variantShiftIds: without(listVariantShiftIds(storedRuns, crew, shift.startDate), shift.id),
  };
}

async function markDuplicates(store, drafts) {
  const variants = await resolveShiftIds(
    store,
    drafts.flatMap((draft) => draft.variantShiftIds.map((id) => ({ shift: { id }, draft }))),
  );
  const duplicates = new Set(variants.filter(({ isStored }) => isStored).map(({ draft }) => draft));
  return drafts.map((draft) => ({ ...draft, isDuplicate: duplicates.has(draft) }));
}

/**
 * Returns the drafts of `run` from its `resumeDate`. A draft has `isDuplicate` when its shift is
 * stored for a variant of its crew, such as the same selection without one member.
 * @param {import('../core/runCallable.js').Context} context
 * @param {object} parameters
 * @param {object} parameters.run
 * @param {object[]} parameters.storedRuns The runs of the same template and department.
 * @param {string} parameters.timeZone
 * @returns {Promise<import('./planDrafts.js').DraftSet['drafts']>}
 */
export async function listRemainingDrafts({ store }, { run, storedRuns, timeZone }) {
  if (run.resumeDate === null) return [];
  const crewsByTeamIndex = keyBy(run.crews, ({ teamIndex }) => teamIndex);
  const drafts = expandTemplate({ ...run, fromDate: run.resumeDate, timeZone })
    .filter(({ teamIndex }) => teamIndex in crewsByTeamIndex)
    .map(({ teamIndex, ...fields }) =>
      createDraft(run, crewsByTeamIndex[teamIndex], fields, storedRuns),
    );
  return markDuplicates(store, drafts);
}
