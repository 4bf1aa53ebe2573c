import { formatInteger, formatPercent, formatRange } from '../../../src/domain/text/formatNumbers';

test.each([
  [999, '999'],
  [1000, '1,000'],
  [1234567, '1,234,567'],
])('formats %d as %s', (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});

test('formats a half-open range as 1-based and inclusive', () => {
  expect(formatRange({ start: 18, end: 1141 })).toBe('19–1,141');
});

test('formats a range of one base as a single position', () => {
  expect(formatRange({ start: 18, end: 19 })).toBe('19');
});

test('never rounds an imperfect fraction up to 100%', () => {
  expect(formatPercent(4999 / 5000, 1)).toBe('99.9%');
});
