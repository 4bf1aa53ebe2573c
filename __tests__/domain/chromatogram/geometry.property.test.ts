import fc from 'fast-check';
import { getPxPerUnit, getVisibleSpan } from '../../../src/domain/chromatogram/camera';
import { drawChromatogram } from '../../../src/domain/chromatogram/drawChromatogram';
import {
  findLetter,
  findLettersOfCalls,
  findNearestLetter,
  getScrollableExtent,
} from '../../../src/domain/chromatogram/layoutQueries';
import { joinLetters } from '../../../src/domain/chromatogram/selection';
import {
  getTileSpan,
  listTileIndexes,
  needsRedraw,
  TILE_WIDTH_PX,
} from '../../../src/domain/chromatogram/tiles';
import { applyEditCommand } from '../../../src/domain/edits/applyEditCommand';
import { buildTraceRead, orientTraceRead } from '../../../src/domain/trace/traceRead';
import {
  buildScene,
  drawWholeScene,
  listOverlappingLabels,
  listPathPoints,
} from '../../../test/chromatogramShapes';
import { getRunCount } from '../../../test/propertyRuns';
import { buildTestTrace } from '../../../test/traceBuilders';

const CALL_COUNT = 40;
const PARAMETERS = { seed: 7, numRuns: getRunCount(150, 5000) };
const CLEAN = buildTestTrace({ calls: 'ACGTTGCAAG'.repeat(CALL_COUNT / 10) });

const zooms = fc.integer({ min: -200, max: 300 }).map(exponent => 2 ** (exponent / 100));
const orientations = fc.constantFrom('fwd', 'rev');
const callIndexes = fc.nat(CALL_COUNT - 1);
const editCommands = fc.record({
  kind: fc.constantFrom('change', 'insert', 'delete'),
  position: callIndexes.map(baseIndex => ({ baseIndex, insertionOffset: 0 })),
  base: fc.constantFrom('A', 'C', 'R', 'N'),
  orientation: fc.constant('fwd'),
});

/** Edited traces whose peaks may repeat or step back. */
const scenes = fc
  .tuple(
    fc.array(fc.integer({ min: -12, max: 24 }), { minLength: CALL_COUNT, maxLength: CALL_COUNT }),
    fc.array(editCommands),
    orientations,
  )
  .map(([peakSteps, commands, orientation]) => {
    let peak = 0;
    let trace = { ...CLEAN.trace, peaks: peakSteps.map(step => (peak = Math.max(0, peak + step))) };
    for (const command of commands)
      trace = { ...trace, edits: applyEditCommand(trace, command, 0)?.edits ?? trace.edits };
    return { trace, ...buildScene({ trace, channels: CLEAN.channels }, orientation) };
  });

test.each(['calls', 'ruler'])('labels of %s never overlap at any zoom', idPrefix => {
  fc.assert(
    fc.property(scenes, zooms, (scene, zoom) => {
      expect(listOverlappingLabels(drawWholeScene(scene, zoom), idPrefix)).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('a tap on any letter finds that letter', () => {
  fc.assert(
    fc.property(scenes, fc.constantFrom(-0.29, 0, 0.29), ({ layout }, offset) =>
      layout.letters.every(letter => findNearestLetter(layout, letter.x + offset) === letter),
    ),
    PARAMETERS,
  );
});

test('each position finds its own letter', () => {
  fc.assert(
    fc.property(scenes, ({ layout }) =>
      layout.letters.every(letter => findLetter(layout, letter) === letter),
    ),
    PARAMETERS,
  );
});

test('the letters of a range spell the read that is exported for it', () => {
  fc.assert(
    fc.property(scenes, callIndexes, callIndexes, ({ trace, layout }, first, second) => {
      const range = { start: Math.min(first, second), end: Math.max(first, second) + 1 };
      const { start, end } = findLettersOfCalls(layout, range);

      expect(joinLetters(layout.letters.slice(start, end))).toBe(
        orientTraceRead(buildTraceRead(trace, range), layout.orientation).bases,
      );
    }),
    PARAMETERS,
  );
});

test('scrolling reaches the signal after the last call', () => {
  fc.assert(
    fc.property(scenes, ({ layout }) => {
      const { startX, endX } = getScrollableExtent(layout, 5000);
      const lastSampleX = 4999 / layout.samplesPerUnit;
      return startX < lastSampleX && lastSampleX < endX;
    }),
    PARAMETERS,
  );
});

test('adjacent tiles draw the same curve across their common edge', () => {
  const longTrace = buildTestTrace({ calls: 'AACAGAAT'.repeat(30) });
  fc.assert(
    fc.property(orientations, zooms, (orientation, zoom) => {
      const scene = buildScene(longTrace, orientation);
      const leftIndex = orientation === 'fwd' ? 1 : -3;
      function interpolateCurve(tileIndex: number, x: number) {
        const shapes = drawChromatogram(scene, getTileSpan(tileIndex, zoom), getPxPerUnit(zoom));
        const points = listPathPoints(shapes, 'curve-A').sort(
          (first, second) => first.x - second.x,
        );
        const nextIndex = points.findIndex(point => point.x > x);
        const [previous, next] = [points[nextIndex - 1], points[nextIndex]];
        const slope = (next.y - previous.y) / (next.x - previous.x);
        return previous.y + slope * (x - previous.x);
      }

      expect(interpolateCurve(leftIndex, TILE_WIDTH_PX)).toBeCloseTo(
        interpolateCurve(leftIndex + 1, 0),
      );
    }),
    PARAMETERS,
  );
});

test('the drawn tiles cover the viewport for as long as no redraw is requested', () => {
  const centers = fc.integer({ min: -5000, max: 5000 });
  const widths = fc.integer({ min: 320, max: 1400 });
  const shiftsPx = fc.integer({ min: -200, max: 200 });
  const zoomPercents = fc.integer({ min: 70, max: 130 });
  fc.assert(
    fc.property(
      centers,
      zooms,
      widths,
      shiftsPx,
      zoomPercents,
      (centerX, zoom, widthPx, shiftPx, zoomPercent) => {
        const camera = {
          centerX: centerX + shiftPx / getPxPerUnit(zoom),
          zoom: (zoom * zoomPercent) / 100,
        };
        fc.pre(!needsRedraw(camera, { centerX, zoom }));
        const tileIndexes = listTileIndexes({ centerX, zoom }, widthPx);
        const visible = getVisibleSpan(camera, widthPx);

        expect(getTileSpan(Math.min(...tileIndexes), zoom).startX).toBeLessThan(visible.startX);
        expect(getTileSpan(Math.max(...tileIndexes), zoom).endX).toBeGreaterThan(visible.endX);
      },
    ),
    PARAMETERS,
  );
});
