import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

/**
 * Imports the modules in `directoryUrl`, in the order of their names.
 * @param {URL} directoryUrl
 * @param {(name: string) => boolean} [isSelected]
 * @returns {Promise<{ name: string, exports: object }[]>}
 */
export function importModules(directoryUrl, isSelected = () => true) {
  const names = readdirSync(directoryUrl)
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => basename(fileName, '.js'))
    .filter(isSelected)
    .sort();
  return Promise.all(
    names.map(async (name) => ({
      name,
      exports: await import(new URL(`${name}.js`, directoryUrl)),
    })),
  );
}
