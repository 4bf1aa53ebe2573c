import { zipSync } from 'fflate';
import { formatWell } from '../src/domain/batches/wells';
import { buildAbifTags, encodeAbif } from '../src/domain/formats/abif/encodeAbif';
import { createRandom, drawSequence } from '../src/domain/sample/random';
import { simulateRun } from '../src/domain/sample/simulateRun';
import { isBase, reverseComplement } from '../src/domain/sequence/iupac';

const WEAK_READ_INDEXES = [5, 18];
const WEAK_QUALITY = 16;

/** Returns a zip of realistic read pairs that fill a plate column by column. Some reads are weak. */
export function simulatePlateZip(pairCount: number): Uint8Array {
  const random = createRandom(pairCount);
  const reads = Array.from({ length: pairCount }, () => drawSequence(random, 800)).flatMap(
    (template, index) => [
      { name: `isolate${index + 1}_27F`, strand: template },
      { name: `isolate${index + 1}_1492R`, strand: reverseComplement(template) },
    ],
  );
  const entries = reads.map(({ name, strand }, index) => {
    const well = formatWell({ rowIndex: index % 8, columnIndex: Math.floor(index / 8) });
    const signal = simulateRun(random, [...strand.slice(0, 600)].filter(isBase), new Map());
    const maximumQuality = WEAK_READ_INDEXES.includes(index) ? WEAK_QUALITY : Infinity;
    const quals = signal.quals.map(quality => Math.min(quality, maximumQuality));
    return [`${name}_${well}.ab1`, encodeAbif(buildAbifTags({ ...signal, quals, run: { well } }))];
  });
  return zipSync(Object.fromEntries(entries), { level: 0 });
}
