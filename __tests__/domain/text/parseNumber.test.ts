import { parseNumber } from '../../../src/domain/text/parseNumber';

const DECIMAL_RULE = { minimum: 0.0001, maximum: 0.5, isInteger: false };
const INTEGER_RULE = { minimum: 1, maximum: 5000, isInteger: true };

test.each(['0.05', '0,05', '.05', ',05', ' 0.050 '])('reads %j as the decimal 0.05', text => {
  expect(parseNumber(text, DECIMAL_RULE)).toBe(0.05);
});

test.each(['1141', '1,141'])('reads %j as the integer 1141', text => {
  expect(parseNumber(text, INTEGER_RULE)).toBe(1141);
});

test.each([0.0001, 0.5])('accepts the bound %d', bound => {
  expect(parseNumber(String(bound), DECIMAL_RULE)).toBe(bound);
});

test.each(['', '.', '0', '0.51', '-0.1', '1e-2', '0.0.5', '5%'])('rejects the decimal %j', text => {
  expect(parseNumber(text, DECIMAL_RULE)).toBeNull();
});

test.each(['1.5', '1,5', '0,100', '5001', '0x10'])('rejects the integer %j', text => {
  expect(parseNumber(text, INTEGER_RULE)).toBeNull();
});
