// Runs the steps of a release build that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import packageJson from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const PROJECT_DIRECTORY = resolve(__dirname, '..');
const MODULES_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/bundles');

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Runs a script from node_modules and returns its standard output. Throws if it fails. */
function runNodeScript(scriptPath: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [join(MODULES_DIRECTORY, scriptPath), ...scriptArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(join(MODULES_DIRECTORY, packageName)).includes('android');
}

/** Runs the commands that settings.gradle and the Podfile use to find native libraries. */
function checkAutolinking(platform: Platform): void {
  const runAutolinking = (command: string) =>
    JSON.parse(runNodeScript('expo/bin/autolinking', [command, '--json', '--platform', platform]));
  const expoModules: { packageName: string }[] = runAutolinking('resolve').modules;
  const linkedNames = new Set([
    ...Object.keys(runAutolinking('react-native-config').dependencies),
    ...expoModules.map(expoModule => expoModule.packageName),
  ]);

  const unlinkedNames = Object.keys(packageJson.dependencies).filter(
    name => hasNativeCode(name) && !linkedNames.has(name),
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`Autolinking for ${platform} omits ${unlinkedNames.join(', ')}`);
  }
  const unexpectedNames = packageJson.expo.autolinking.exclude.filter(name =>
    linkedNames.has(name),
  );
  if (unexpectedNames.length > 0) {
    throw new Error(`Autolinking for ${platform} includes excluded ${unexpectedNames.join(', ')}`);
  }
  console.log(`${platform}: autolinking finds ${linkedNames.size} libraries`);
}

/** Generates the native interfaces of every library, and the one that the app's Kotlin extends. */
function checkCodegen(platform: Platform): void {
  const codegenDirectory = join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const expectedName = platform === 'android' ? 'NativeIncomingContentSpec.java' : 'DyelineSpecs.h';
  const paths = readdirSync(codegenDirectory, { recursive: true, encoding: 'utf8' });
  if (!paths.some(path => basename(path) === expectedName)) {
    throw new Error(`Codegen for ${platform} did not generate ${expectedName}`);
  }
  console.log(`${platform}: codegen succeeds`);
}

function buildBundle(platform: Platform, metroArguments: string[]): void {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  runNodeScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    `--entry-file=${packageJson.main}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
    ...metroArguments,
  ]);

  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  execFileSync(getHermescPath(), ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`);
}

function getHermescPath(): string {
  const relativePath = HERMESC_PATH_BY_HOST[process.platform];
  if (!relativePath) throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  return join(dirname(require.resolve('hermes-compiler/package.json')), 'hermesc', relativePath);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  checkCodegen(platform);
  buildBundle(platform, process.argv.slice(2));
}
