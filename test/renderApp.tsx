import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../src/App';
import { createTestDevice } from './testDevice';

/** Mounts the whole App on a new or existing test device and waits for the Library. */
export async function renderApp(existingDevice?) {
  const device = existingDevice ?? (await createTestDevice());
  // App starts once for each services object, so a copy simulates a restart.
  await render(<App services={{ ...device.services }} />);
  await screen.findByRole('heading', { name: 'Library' });
  return device;
}

/** Waits until the control is enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await fireEvent.press(control);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function typeText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Runs `startShare` and returns the file that it shares. */
export async function captureSharedFile(device, startShare: () => Promise<unknown>) {
  const previousCount = device.sharedFiles.length;
  await startShare();
  await waitFor(() => expect(device.sharedFiles).toHaveLength(previousCount + 1));
  return device.sharedFiles.at(-1);
}
