import { formatWell } from '../src/domain/batches/wells';
import { createRandom, drawSequence } from '../src/domain/sample/random';
import { complementCode, reverseComplement } from '../src/domain/sequence/iupac';
import type { TestFile } from './testDevice';
import { buildAbifBytes } from './traceBuilders';

const TEMPLATE_LENGTH = 600;
const READ_LENGTH = 400;

/** Each `seed` gives an unrelated template. */
export function drawTemplate(seed: number): string {
  return drawSequence(createRandom(seed), TEMPLATE_LENGTH);
}

/** Substitutes every 14th base, which resembles the same gene of another species. */
export function mutateTemplate(template: string): string {
  return template.replace(/./g, (base, index) => (index % 14 === 7 ? complementCode(base) : base));
}

/** Returns the calls of two reads that overlap in the middle third of `template`. */
function readBothStrands(template: string) {
  return {
    forward: template.slice(0, READ_LENGTH),
    reverse: reverseComplement(template).slice(0, READ_LENGTH),
  };
}

export function buildReadFile(name: string, calls: string, well?: string): TestFile {
  return { name: `${name}.ab1`, bytes: buildAbifBytes({ calls, run: { well } }) };
}

/** Instruments write five N calls for a failed reaction. */
export function buildFailedReadFile(name: string, well?: string): TestFile {
  return {
    name: `${name}.ab1`,
    bytes: buildAbifBytes({ calls: 'NNNNN', quals: 0, run: { well } }),
  };
}

/** Returns the files `<sample>_F` and `<sample>_R` of `template`. */
export function buildPairFiles(sample: string, template: string): TestFile[] {
  const { forward, reverse } = readBothStrands(template);
  return [buildReadFile(`${sample}_F`, forward), buildReadFile(`${sample}_R`, reverse)];
}

/** Returns the reads of samples iso1, iso2 and so on, filling a 96-well plate column by column. */
export function buildPlateFiles(templates: readonly string[]): TestFile[] {
  return templates
    .map(readBothStrands)
    .flatMap(({ forward, reverse }, index) => [
      { name: `iso${index + 1}_27F`, calls: forward },
      { name: `iso${index + 1}_1492R`, calls: reverse },
    ])
    .map(({ name, calls }, index) => {
      const well = formatWell({ rowIndex: index % 8, columnIndex: Math.floor(index / 8) });
      return buildReadFile(`${name}_${well}`, calls, well);
    });
}
