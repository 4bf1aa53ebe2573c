import { parseReadName } from '../pairing/parseReadName';
import type { TraceSummary } from '../trace/traceRecord';
import { formatWell, parseWell, type Well } from './wells';

const PLATE_96 = { rowCount: 8, columnCount: 12 };
const PLATE_384 = { rowCount: 16, columnCount: 24 };

export interface PlateMap {
  rowCount: number;
  columnCount: number;
  /** Keyed by `formatWell`. */
  traceByWell: ReadonlyMap<string, TraceSummary>;
}

/** Returns the well that the instrument recorded or, as SCF files need, the one in the file name. */
export function getTraceWell({
  run,
  fileName,
}: Pick<TraceSummary, 'run' | 'fileName'>): Well | null {
  return parseWell(run.well ?? '') ?? parseWell(parseReadName(fileName).well);
}

/** Returns null unless every trace has a well of its own. */
export function buildPlateMap(traces: readonly TraceSummary[]): PlateMap | null {
  const traceByWell = new Map<string, TraceSummary>();
  let plate = PLATE_96;
  for (const trace of traces) {
    const well = getTraceWell(trace);
    if (!well || traceByWell.has(formatWell(well))) return null;
    traceByWell.set(formatWell(well), trace);
    if (well.rowIndex >= plate.rowCount || well.columnIndex >= plate.columnCount) plate = PLATE_384;
  }
  return { ...plate, traceByWell };
}

/** Returns every well of the plate, occupied or not, row by row. */
export function listWells({ rowCount, columnCount }: PlateMap): Well[] {
  return Array.from({ length: rowCount * columnCount }, (_, index) => ({
    rowIndex: Math.floor(index / columnCount),
    columnIndex: index % columnCount,
  }));
}

export function getTraceInWell(plate: PlateMap, well: Well): TraceSummary | undefined {
  return plate.traceByWell.get(formatWell(well));
}

export function needsRepeat({ verdict }: TraceSummary): boolean {
  return verdict.kind !== 'good';
}

export function listWellsToRepeat(plate: PlateMap): string[] {
  return [...plate.traceByWell]
    .filter(([, trace]) => needsRepeat(trace))
    .map(([well]) => well)
    .sort();
}
