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
 * Returns how many holders each skill gains or loses. A removed member holds none.
 * @param {{ before: ?object, after: object }[]} memberChanges
 * @returns {{ name: string, delta: number }[]} Without the skills whose count stays the same.
 */
export function getSkillCountDeltas(memberChanges) {
  const deltas = new Map();
  const addHolder = (member, increment) => {
    if (member === null || member.status === 'removed') return;
    for (const name of member.skillTags) {
      const skillKey = getSkillKey(name);
      deltas.set(skillKey, { name, delta: (deltas.get(skillKey)?.delta ?? 0) + increment });
    }
  };
  for (const { before, after } of memberChanges) {
    addHolder(before, -1);
    addHolder(after, 1);
  }
  return [...deltas.values()].filter(({ delta }) => delta !== 0);
}
