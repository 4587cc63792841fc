import { assertFileSize } from './fileSize.js';

const createFile = (characterCount) => ({
  fileName: 'shifts.csv',
  text: 'é'.repeat(characterCount),
});

it('accepts a file of exactly 24 MB', () => {
  expect(() => assertFileSize(createFile(12_000_000))).not.toThrow();
});

it('rejects a larger file and names the limit', () => {
  expect(() => assertFileSize(createFile(12_000_001))).toThrow(
    'shifts.csv must be at most 24 MB, received 24000002 bytes',
  );
});
