/**
 * Returns a function that resolves to the members of `drafts` who are not removed. It reads their
 * documents again only when the organisation's count of removed members has changed, so a chunk of
 * a commit costs one read and not one per person.
 * @param {{ memberIds: string[] }[]} drafts
 * @returns {(context: import('../core/runCallable.js').Context) => Promise<object[]>}
 */
export function createMemberLoader(drafts) {
  let cache = null;
  return async function loadMembers({ store }) {
    const removedQuery = store.getCollection('members').where('status', '==', 'removed');
    const removedCount = await store.countDocuments(removedQuery);
    if (cache?.removedCount !== removedCount) {
      const memberIds = drafts.flatMap((draft) => draft.memberIds);
      const members = await store.getDocuments('members', memberIds);
      cache = { removedCount, members: members.filter(({ status }) => status !== 'removed') };
    }
    return cache.members;
  };
}
