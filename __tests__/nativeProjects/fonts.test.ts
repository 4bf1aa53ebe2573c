import { readFileSync } from 'node:fs';
import { FONTS } from '../../src/components/theme/tokens';
import { resolveProjectPath } from '../../test/native/projectFiles';

function readFont(fontName) {
  return readFileSync(resolveProjectPath(`assets/fonts/${fontName}.ttf`));
}

// Android finds a font by its file name, and iOS by the UTF-16BE PostScript name inside it.
test.each(Object.values(FONTS))('%s is both a file name and a PostScript name', fontName => {
  expect(readFont(fontName).includes(Buffer.from(fontName, 'utf16le').swap16())).toBe(true);
});

// React Native cannot turn the feature off, and it would fuse a run of gap characters.
test.each([FONTS.mono, FONTS.monoBold])('%s has no contextual alternates', fontName => {
  expect(readFont(fontName).includes('calt')).toBe(false);
});
