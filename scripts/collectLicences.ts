// Writes assets/licences.json from the source maps that `npm run bundle` leaves in build/bundles.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

const FONT_LICENCE_PATHS = {
  Inter: 'assets/fonts/Inter-OFL.txt',
  'JetBrains Mono': 'assets/fonts/JetBrainsMono-OFL.txt',
};

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function readJson(path: string) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Joins hard-wrapped lines, so that each paragraph wraps at the screen's width. */
function readLicenceText(path: string): string {
  return readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function listBundledPackageDirectories(platform: string): string[] {
  const { sections }: IndexSourceMap = readJson(`build/bundles/${platform}.js.map`);
  const sources = sections.flatMap(section => section.map.sources);
  return sources.flatMap(source => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
}

function describePackage(directory: string) {
  const { name, license: spdxId } = readJson(join(directory, 'package.json'));
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readLicenceText(join(directory, fileName))
    : `${name} is released under the ${spdxId} licence. Its package holds no licence file.`;
  return { name, spdxId, text };
}

const fonts = Object.entries(FONT_LICENCE_PATHS).map(([name, path]) => ({
  name,
  spdxId: 'OFL-1.1',
  text: readLicenceText(path),
}));
const packageDirectories = new Set(['android', 'ios'].flatMap(listBundledPackageDirectories));
const packages = [...packageDirectories].sort().map(describePackage);
const packageByName = new Map(packages.map(description => [description.name, description]));

writeFileSync(
  'assets/licences.json',
  `${JSON.stringify([...fonts, ...packageByName.values()], null, 2)}\n`,
);
