// Firestore refuses a commit above 10 MiB, and counts the index entries of its documents. The sizes
// include those entries, and each document's share of the shift's arrays and of the audit entry.
const MAX_CHUNK_BYTE_COUNT = 7_000_000;
const SHIFT_BYTE_COUNT = 10_000;
const ASSIGNMENT_BYTE_COUNT = 4_500;
const NOTIFICATION_BYTE_COUNT = 5_500;

function estimateByteCount({ notes, requiredSkills, memberIds }, notificationCount) {
  return (
    SHIFT_BYTE_COUNT +
    Buffer.byteLength(notes + requiredSkills.join()) +
    memberIds.length * ASSIGNMENT_BYTE_COUNT +
    notificationCount * NOTIFICATION_BYTE_COUNT
  );
}

/**
 * Splits `items` so that each chunk's shifts, with their assignments and one notification per
 * member, fit one commit.
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => import('@rotaline/domain/entities.js').Shift} [getShift]
 * @param {{ isNotifying?: boolean }} [options] False when the commits write no notification.
 * @returns {Item[][]}
 */
export function chunkShifts(items, getShift = (shift) => shift, { isNotifying = true } = {}) {
  const chunks = [];
  const memberIds = new Set();
  const countNotifications = (shift) =>
    isNotifying ? shift.memberIds.filter((id) => !memberIds.has(id)).length : 0;
  let byteCount = Infinity;
  for (const item of items) {
    const shift = getShift(item);
    if (byteCount + estimateByteCount(shift, countNotifications(shift)) > MAX_CHUNK_BYTE_COUNT) {
      chunks.push([]);
      memberIds.clear();
      byteCount = 0;
    }
    chunks.at(-1).push(item);
    byteCount += estimateByteCount(shift, countNotifications(shift));
    for (const memberId of shift.memberIds) memberIds.add(memberId);
  }
  return chunks;
}
