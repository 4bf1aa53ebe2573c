import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, typeText } from './renderApp';

export function findChromatogram() {
  return screen.findByRole('adjustable', { name: 'Chromatogram' });
}

/** Gives the chromatogram a size, which makes it draw. Jest performs no layout. */
export async function layOutChromatogram() {
  const layout = { x: 0, y: 0, width: 390, height: 450 };
  await fireEvent(await findChromatogram(), 'layout', { nativeEvent: { layout } });
}

/** Highlights the base with this 1-based number on the Trace screen, through Find. */
export async function goToBase(baseNumber: number) {
  await pressButton('Find');
  await typeText('Position, motif or primer', String(baseNumber));
  await pressButton(/^Go to base/);
}

/** Opens the edit sheet for the base with this 1-based number. */
export async function tapBase(baseNumber: number) {
  await goToBase(baseNumber);
  await pressButton(`Edit base ${baseNumber.toLocaleString('en-US')}`);
}
