import { screen, waitFor } from '@testing-library/react-native';
import { buildRowPattern } from './buildRowPattern';
import { pressButton, pressControl } from './renderApp';

/** On the Consensus tab, picks the trace called `name` for one of the two reads. */
export async function pickRead(roleLabel: 'Forward' | 'Reverse', name: string) {
  await pressButton(new RegExp(`^${roleLabel} read:`));
  await pressControl('radio', buildRowPattern(name));
  await waitFor(() =>
    expect(screen.queryByRole('heading', { name: `${roleLabel} read` })).toBeNull(),
  );
}

/** Opens the Consensus tab and picks both reads, which starts the merge. */
export async function mergePair(forwardName: string, reverseName: string) {
  await pressControl('tab', 'Consensus');
  await pickRead('Forward', forwardName);
  await pickRead('Reverse', reverseName);
}

/** Saves the Consensus tab's result and waits for the saved record's screen. */
export async function saveMergedPair() {
  await pressButton('Save');
  await screen.findByText('Saved consensus');
}
