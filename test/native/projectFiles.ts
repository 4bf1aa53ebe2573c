import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export function resolveProjectPath(path) {
  return resolve(__dirname, '../..', path);
}

export function readProjectText(path) {
  return readFileSync(resolveProjectPath(path), 'utf8');
}

/** Returns the project-relative paths below `directory` that end with `suffix`. */
export function findProjectFiles(directory, suffix) {
  return readdirSync(resolveProjectPath(directory), { recursive: true })
    .filter(path => path.endsWith(suffix))
    .map(path => `${directory}/${path}`);
}

/** Returns the directory of each package whose native code is linked into the app. */
export function listNativePackageDirectories() {
  const { dependencies, expo } = JSON.parse(readProjectText('package.json'));
  const expoPackage = JSON.parse(readProjectText('node_modules/expo/package.json'));
  return Object.keys({ ...dependencies, ...expoPackage.dependencies })
    .filter(name => !expo.autolinking.exclude.includes(name))
    .flatMap(name => [`node_modules/${name}`, `node_modules/expo/node_modules/${name}`])
    .filter(directory =>
      ['android', 'ReactAndroid'].some(name =>
        existsSync(resolveProjectPath(`${directory}/${name}`)),
      ),
    );
}
