import { formatWell } from '../../../src/domain/batches/wells';
import { pairByName } from '../../../src/domain/pairing/pairByName';
import { createRandom } from '../../../src/domain/sample/random';
import { getRunCount } from '../../../test/propertyRuns';

const MISSING_READ_PROBABILITY = 0.15;

const NAMING_SCHEMES = {
  'suffix and well': read => `TL${read.sample}-16S-seq${read.direction}_${read.well}.ab1`,
  'primer position': read => `iso_${read.sample}_${read.direction === 'F' ? '27F' : '1492R'}.ab1`,
  'leading counter': read => `${read.counter}_5512_(s${read.sample})_[16S${read.direction}].ab1`,
  'dotted fields': read => `c${read.sample}.M13${read.direction}.${read.counter}.${read.well}.ab1`,
  'numeric sample with a counter': read => `${read.counter}_clone_${read.sample}_${read.direction}`,
  'read number': read => `BOLD${read.sample}-09_${read.direction === 'F' ? '1_F' : '2_R'}.ab1`,
  'joined sample number': read => `${read.sample}${read.direction}_${read.well}.ab1`,
  'well-like sample': read => `P${String(read.sample).padStart(2, '0')}_ex2_${read.direction}.scf`,
};

function drawPlate(random) {
  const reads = Array.from({ length: 96 }, (_, index) => ({
    sample: Math.floor(index / 2) + 1,
    direction: index % 2 === 0 ? 'F' : 'R',
    counter: String(index + 1).padStart(4, '0'),
    well: formatWell({ rowIndex: index % 8, columnIndex: Math.floor(index / 8) }),
    sortKey: random(),
  }));
  return reads
    .filter(() => random() > MISSING_READ_PROBABILITY)
    .sort((first, second) => first.sortKey - second.sortKey);
}

test.each(Object.entries(NAMING_SCHEMES))(
  'finds exactly the true pairs of a shuffled plate with missing reads: %s',
  (_scheme, formatName) => {
    const random = createRandom(1);
    for (let run = 0; run < getRunCount(15, 500); run++) {
      const reads = drawPlate(random);
      const expectedPairs = reads.flatMap(forward =>
        reads
          .filter(
            reverse => reverse.sample === forward.sample && forward.direction < reverse.direction,
          )
          .map(reverse => `${formatName(forward)} ${formatName(reverse)}`),
      );
      const actualPairs = pairByName(reads.map(formatName))
        .filter(({ forward, reverse }) => forward.length > 0 && reverse.length > 0)
        .map(({ forward, reverse }) => [...forward, ...reverse].join(' '));
      expect(actualPairs.sort()).toEqual(expectedPairs.sort());
    }
  },
);
