import { range } from 'es-toolkit';
import { z } from 'zod';

// Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 250_000;

const chunkSchema = z.object({
  chunkCount: z.int().min(1).max(1_000),
  entities: z.array(z.looseObject({ id: z.string() })),
});

function getChunkKey(entryKey, chunkIndex) {
  return `${entryKey}#${chunkIndex}`;
}

function parseChunk(text) {
  return chunkSchema.parse(JSON.parse(text));
}

/** Returns the `[key, value]` pairs that store `entities` under `entryKey`. */
export function createChunks(entryKey, entities) {
  const groups = [[]];
  let groupLength = 0;
  for (const entity of entities) {
    const entityLength = JSON.stringify(entity).length;
    if (groupLength + entityLength > MAX_CHUNK_LENGTH) {
      groups.push([]);
      groupLength = 0;
    }
    groups.at(-1).push(entity);
    groupLength += entityLength;
  }
  return groups.map((group, chunkIndex) => [
    getChunkKey(entryKey, chunkIndex),
    JSON.stringify({ chunkCount: groups.length, entities: group }),
  ]);
}

/**
 * Returns the entities stored under all `entryKeys`, or undefined when one of them was never
 * written. Throws when a chunk is missing or malformed.
 */
export async function readChunks(storage, entryKeys) {
  if (entryKeys.length === 0) return [];
  const firstPairs = await storage.multiGet(entryKeys.map((entryKey) => getChunkKey(entryKey, 0)));
  if (firstPairs.some(([, text]) => text === null)) return undefined;

  const firstChunks = firstPairs.map(([, text]) => parseChunk(text));
  const remainingKeys = firstChunks.flatMap(({ chunkCount }, entryIndex) =>
    range(1, chunkCount).map((chunkIndex) => getChunkKey(entryKeys[entryIndex], chunkIndex)),
  );
  const remainingTexts = await Promise.all(remainingKeys.map((key) => storage.getItem(key)));
  return [...firstChunks, ...remainingTexts.map(parseChunk)].flatMap(({ entities }) => entities);
}
