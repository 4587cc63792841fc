import { getSkillKey } from '../text.js';

/**
 * @typedef {object} Skill An entry of the `skills` catalogue, which exists while someone holds it.
 * @property {string} id
 * @property {string} name The spelling that every holder's `skillTags` uses.
 * @property {number} memberCount
 */

/**
 * Returns a function that spells a tag as `knownSkillTags` does, or else as it was first passed.
 * @param {string[]} knownSkillTags
 * @returns {(skillTag: string) => string}
 */
export function createSkillNormaliser(knownSkillTags) {
  const spellings = new Map(knownSkillTags.map((skillTag) => [getSkillKey(skillTag), skillTag]));
  return (skillTag) => {
    const skillKey = getSkillKey(skillTag);
    if (!spellings.has(skillKey)) spellings.set(skillKey, skillTag);
    return spellings.get(skillKey);
  };
}

/**
 * Returns the skills that the changed members held or now hold, with their new `memberCount`, which
 * may be 0. A skill keeps its spelling for as long as a member outside `memberChanges` holds it.
 * @param {Skill[]} skills The stored entries for those skills.
 * @param {{ before: ?object, after: object }[]} memberChanges
 * @returns {{ name: string, memberCount: number }[]}
 */
export function recountSkills(skills, memberChanges) {
  const skillsByKey = new Map(
    skills.map(({ name, memberCount }) => [getSkillKey(name), { name, memberCount }]),
  );

  for (const skillTag of memberChanges.flatMap(({ before }) => getHeldSkillTags(before))) {
    const skill = skillsByKey.get(getSkillKey(skillTag));
    if (skill?.memberCount > 0) skill.memberCount -= 1;
  }
  for (const skillTag of memberChanges.flatMap(({ after }) => getHeldSkillTags(after))) {
    const skill = skillsByKey.get(getSkillKey(skillTag));
    if (skill?.memberCount > 0) skill.memberCount += 1;
    else skillsByKey.set(getSkillKey(skillTag), { name: skillTag, memberCount: 1 });
  }
  return [...skillsByKey.values()];
}

function getHeldSkillTags(member) {
  return member && member.status !== 'removed' ? member.skillTags : [];
}
