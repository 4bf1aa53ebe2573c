import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { renderChromatogramSvg } from '../../../src/domain/chromatogram/renderChromatogramSvg';
import { readFigureBases } from '../../../test/chromatogramShapes';
import { buildTestTrace } from '../../../test/traceBuilders';

const CALLS = 'AACCGGTTACGATCGATTGACCATG';

function renderFigure(traceFields = {}, options = {}) {
  const { trace, channels } = buildTestTrace({ calls: CALLS, ...traceFields });
  return renderChromatogramSvg({
    trace,
    channels,
    range: { start: 4, end: 14 },
    widthPx: 200,
    heightPx: 200,
    ...options,
  });
}

test.each([
  ['fwd', 'GGTTACGATC'],
  ['rev', 'GATCGTAACC'],
])('a %s figure has exactly the bases of its range', (orientation, expectedBases) => {
  expect(readFigureBases(renderFigure({}, { orientation }))).toBe(expectedBases);
});

test('markup in a name stays text', () => {
  const svg = renderFigure({ name: '</title><script>&' });

  expect(XMLValidator.validate(svg)).toBe(true);
  expect(new XMLParser().parse(svg).svg.title).toBe('</title><script>&, bases 5–14');
});

test('a trimmed end is shaded up to the first kept base', () => {
  const svg = renderFigure({ keptRange: { start: 7, end: 25 } });

  expect(svg).toMatch(/fill-opacity="0.18"[^>]* d="M0 0h600v2000h-600z"/);
});

test('a mixed stretch is labelled only in a figure that shows it', () => {
  expect(renderFigure({ mixedStretch: { start: 8, end: 25 } })).toContain('>Mixed<');
  expect(renderFigure({ mixedStretch: { start: 20, end: 25 } })).not.toContain('>Mixed<');
});

test('the colour-blind palette gives each channel its own dash pattern', () => {
  const patterns = renderFigure({}, { channelPalette: 'colorBlind' }).match(
    /stroke-dasharray="[^"]*"/g,
  );

  expect(new Set(patterns).size).toBe(4);
});
