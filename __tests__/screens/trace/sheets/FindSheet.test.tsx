import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../../../test/renderApp';
import { renderTraceScreen } from '../../../../test/renderTraceScreen';

async function searchFor(query) {
  await renderTraceScreen({ calls: 'TTAAGGCTGCCTTA' });
  await pressButton('Find');
  await typeText('Position, motif or primer', query);
}

test.each([
  ['15', 'Enter a position from 1 to 14.'],
  ['GAXTC', '“X” is not a base or an IUPAC code.'],
  ['GAATTC', 'No match on either strand'],
])('explains why %s finds nothing', async (query, text) => {
  await searchFor(query);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('still lists the other match after one has been shown', async () => {
  await searchFor("5'-aag gc-3'");
  await pressButton('Bases 3–7, Strand shown');
  await pressButton('Find');
  expect(screen.getByRole('button', { name: 'Bases 9–13, Opposite strand' })).toBeOnTheScreen();
});
