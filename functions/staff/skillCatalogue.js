import { createSkillNormaliser, getSkillKey, recountSkills } from '@rotaline/domain';
import { isEqual, keyBy, uniq } from 'es-toolkit';

import { hashText } from '../core/index.js';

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
  const storedSkills = await store.getDocuments('skills', uniq(skillTags).map(getSkillId));
  const storedSkillsById = keyBy(storedSkills, (skill) => skill.id);
  const skills = recountSkills(storedSkills, changes).map((skill) => ({
    ...skill,
    id: getSkillId(skill.name),
  }));

  for (const skill of skills) {
    if (skill.memberCount === 0) store.deleteDocument('skills', skill.id);
    else if (!isEqual(skill, storedSkillsById[skill.id])) store.setDocument('skills', skill);
  }
  const normaliseSkill = createSkillNormaliser(skills.map((skill) => skill.name));
  return changes.map(({ before, after }) => ({
    before,
    after: { ...after, skillTags: after.skillTags.map(normaliseSkill) },
  }));
}
