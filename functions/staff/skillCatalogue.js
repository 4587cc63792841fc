import { createSkillNormaliser, getSkillCountDeltas, getSkillKey } from '@rotaline/domain';
import { keyBy, uniq } from 'es-toolkit';

import { hashText } from '../auth/hashText.js';

// A tag may hold characters that a document id may not, such as the slash in "MIG/TIG".
function getSkillId(skillTag) {
  return hashText(getSkillKey(skillTag));
}

/**
 * Updates the holder counts in `skills`, and spells each member's tags as the catalogue does.
 * @param {import('../core/runCallable.js').Context} context In a transaction.
 * @param {import('./writeMemberChanges.js').MemberChange[]} changes
 * @returns {Promise<import('./writeMemberChanges.js').MemberChange[]>} With normalised `skillTags`.
 */
export async function updateSkillCatalogue({ store }, changes) {
  const skillTags = changes.flatMap(({ before, after }) => [
    ...(before?.skillTags ?? []),
    ...after.skillTags,
  ]);
  const skills = await store.getDocuments('skills', uniq(skillTags).map(getSkillId));
  const skillsById = keyBy(skills, (skill) => skill.id);
  const normaliseSkill = createSkillNormaliser(skills.map((skill) => skill.name));
  const normalisedChanges = changes.map(({ before, after }) => ({
    before,
    after: { ...after, skillTags: after.skillTags.map(normaliseSkill) },
  }));

  for (const { name, delta } of getSkillCountDeltas(changes)) {
    const id = getSkillId(name);
    const memberCount = (skillsById[id]?.memberCount ?? 0) + delta;
    if (memberCount > 0)
      store.setDocument('skills', { id, name: normaliseSkill(name), memberCount });
    else store.deleteDocument('skills', id);
  }
  return normalisedChanges;
}
