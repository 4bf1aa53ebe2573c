import { screen } from '@testing-library/react-native';
import { buildRowPattern } from './buildRowPattern';
import { pressButton, pressControl, typeText } from './renderApp';

/** From a Trace screen or a saved consensus: aligns to pasted text and waits for the result. */
export async function alignToText(referenceText: string) {
  await pressButton('Align');
  await typeText('Reference sequence', referenceText);
  await submitAlignment();
}

/** As `alignToText`, with a saved reference. */
export async function alignToSavedReference(name: string) {
  await pressButton('Align');
  await pressControl('radio', buildRowPattern(name));
  await screen.findByRole('radio', { name: buildRowPattern(name), checked: true });
  await submitAlignment();
}

/** Runs the Align screen's chosen reference and waits for the Alignment screen. */
async function submitAlignment() {
  await pressButton('Run alignment');
  await screen.findByRole('heading', { name: 'Alignment' });
}
