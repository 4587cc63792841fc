import { range } from 'es-toolkit';
import { z } from 'zod';

// Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes.
const MAX_PIECE_LENGTH = 250_000;

const pieceSchema = z.object({
  pieceCount: z.int().min(1).max(1_000),
  entities: z.array(z.looseObject({ id: z.string() })),
});

function getPieceKey(entryKey, pieceIndex) {
  return `${entryKey}#${pieceIndex}`;
}

function parsePiece(text) {
  return pieceSchema.parse(JSON.parse(text));
}

/** Returns the `[key, value]` pairs that store `entities` under `entryKey`. */
export function createPieces(entryKey, entities) {
  const groups = [[]];
  let groupLength = 0;
  for (const entity of entities) {
    const entityLength = JSON.stringify(entity).length;
    if (groupLength + entityLength > MAX_PIECE_LENGTH) {
      groups.push([]);
      groupLength = 0;
    }
    groups.at(-1).push(entity);
    groupLength += entityLength;
  }
  return groups.map((group, pieceIndex) => [
    getPieceKey(entryKey, pieceIndex),
    JSON.stringify({ pieceCount: groups.length, entities: group }),
  ]);
}

/**
 * Returns the entities stored under all `entryKeys`, or undefined when one of them was never
 * written. Throws when a piece is missing or malformed.
 */
export async function readPieces(storage, entryKeys) {
  if (entryKeys.length === 0) return [];
  const firstPairs = await storage.multiGet(entryKeys.map((entryKey) => getPieceKey(entryKey, 0)));
  if (firstPairs.some(([, text]) => text === null)) return undefined;

  const firstPieces = firstPairs.map(([, text]) => parsePiece(text));
  const remainingKeys = firstPieces.flatMap(({ pieceCount }, entryIndex) =>
    range(1, pieceCount).map((pieceIndex) => getPieceKey(entryKeys[entryIndex], pieceIndex)),
  );
  const remainingTexts = await Promise.all(remainingKeys.map((key) => storage.getItem(key)));
  return [...firstPieces, ...remainingTexts.map(parsePiece)].flatMap(({ entities }) => entities);
}
