import { uniq } from 'es-toolkit';

/**
 * Returns the `memberIds` of `drafts`, and `loadMembers`, which resolves to those who are not
 * removed. It reads their documents again only when the organisation's count of removed members has
 * changed, so a chunk of a commit costs one read and not one per person.
 * @param {{ memberIds: string[] }[]} drafts
 * @returns {{ memberIds: string[], loadMembers: (context: object) => Promise<object[]> }}
 */
export function createMemberLoader(drafts) {
  const memberIds = uniq(drafts.flatMap((draft) => draft.memberIds));
  let cache = null;

  async function loadMembers({ store }) {
    const removedQuery = store.getCollection('members').where('status', '==', 'removed');
    const removedCount = await store.countDocuments(removedQuery);
    if (cache?.removedCount !== removedCount) {
      const members = await store.getDocuments('members', memberIds);
      cache = { removedCount, members: members.filter(({ status }) => status !== 'removed') };
    }
    return cache.members;
  }

  return { memberIds, loadMembers };
}
