import fc from 'fast-check';
import { IUPAC_CODES } from '../src/domain/sequence/iupac';

const codeArbitrary = fc.constantFrom(...IUPAC_CODES);

/** Short reads, so that edits often meet each other and the ends. */
export const signalArbitrary = fc
  .array(fc.record({ call: codeArbitrary, quality: fc.integer({ min: 2, max: 60 }) }), {
    minLength: 1,
    maxLength: 10,
  })
  .map(bases => ({
    calls: bases.map(base => base.call).join(''),
    quals: bases.map(base => base.quality),
  }));

/** A test reduces `index` and `otherIndex` modulo the length that applies at that step. */
export function createStepsArbitrary(kinds: string[]) {
  const stepArbitrary = fc.record({
    kind: fc.constantFrom(...kinds),
    index: fc.nat(1000),
    otherIndex: fc.nat(1000),
    base: codeArbitrary,
  });
  return fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
}

/** Returns the non-empty range that a step's two indexes span. */
export function getStepRange(step: { index: number; otherIndex: number }, baseCount: number) {
  const indexes = [step.index % baseCount, step.otherIndex % baseCount];
  return { start: Math.min(...indexes), end: Math.max(...indexes) + 1 };
}
