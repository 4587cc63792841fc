import { flattenObject, uniq } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { englishCatalogue } from './en';

const ROOT_DIRECTORY = join(__dirname, '../..');
const SERVER_DIRECTORIES = ['domain', 'functions'];
const catalogueKeys = Object.keys(flattenObject(englishCatalogue));

function readFiles(directory, extension) {
  return readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((path) => path.endsWith(extension) && !/node_modules|\.test\./.test(path))
    .map((path) => readFileSync(join(ROOT_DIRECTORY, directory, path), 'utf8'));
}

/** Returns the first group of each match of `pattern` in the source files of `directories`. */
function listCaptures(directories, pattern) {
  const source = directories.flatMap((directory) => readFiles(directory, '.js')).join('\n');
  return uniq(Array.from(source.matchAll(pattern), ([, capture]) => capture));
}

/** A key may be defined only through its plural or context variants, or as a group of keys. */
function isDefined(key) {
  return catalogueKeys.some(
    (catalogueKey) =>
      catalogueKey === key ||
      catalogueKey.startsWith(`${key}_`) ||
      catalogueKey.startsWith(`${key}.`),
  );
}

it('merges every feature file without one key replacing another', () => {
  const featureKeys = readFiles('src/i18n/en', '.json').flatMap((text) =>
    Object.keys(flattenObject(JSON.parse(text))),
  );

  expect(featureKeys.sort()).toEqual([...catalogueKeys].sort());
});

it.each([
  {
    name: 'key that the app names',
    directories: ['src'],
    pattern: new RegExp(`'((?:${Object.keys(englishCatalogue).join('|')})\\.[\\w.]+)'`, 'g'),
    keyPrefix: '',
  },
  {
    name: 'DomainError code',
    directories: ['src', ...SERVER_DIRECTORIES],
    pattern: /new DomainError\(\s*'(\w+)'/g,
    keyPrefix: 'errors.',
  },
  {
    name: 'refinement code',
    directories: ['domain'],
    pattern: /params: \{\s*code: '(\w+)'/g,
    keyPrefix: 'validation.',
  },
  {
    name: 'audit eventName',
    directories: SERVER_DIRECTORIES,
    pattern: /eventName: '(\w+)'/g,
    keyPrefix: 'audit.events.',
  },
])('has a text for every $name', ({ directories, pattern, keyPrefix }) => {
  const keys = listCaptures(directories, pattern).map((capture) => keyPrefix + capture);

  expect(keys).not.toEqual([]);
  expect(keys.filter((key) => !isDefined(key))).toEqual([]);
});
