import { suggestCheckName } from '../../../src/domain/cloneCheck/suggestCheckName';

test.each([
  [['pGFP-3_M13F'], 'pGFP-3_M13F'],
  [['pGFP-3_M13F', 'pGFP-3_M13R'], 'pGFP-3'],
  [['clone1_F', 'clone12_F', 'other'], 'clone1_F and 2 more'],
])('names a check of %j "%s"', (readNames, expected) => {
  expect(suggestCheckName(readNames)).toBe(expected);
});
