import { render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { pressButton, pressControl, renderApp } from '../test/renderApp';
import { createTestDevice } from '../test/testDevice';

test.each(['Consensus', 'Log', 'Settings'])('opens the %s tab', async name => {
  await renderApp();
  await pressControl('tab', name);
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('names the cause when the database is newer than the app', async () => {
  const device = await createTestDevice();
  await device.driver.execute('PRAGMA user_version = 99');
  await render(<App services={device.services} />);
  expect(await screen.findByText('This library needs a newer Dyeline')).toBeOnTheScreen();
});

test('opens the library on retry after a failed start', async () => {
  const { services } = await createTestDevice();
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  await render(<App services={services} />);
  await pressButton('Try again');
  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('opens the library once when Android remounts the app', async () => {
  const { services } = await createTestDevice();
  jest.spyOn(services, 'openDatabase');
  for (const key of ['first activity', 'recreated activity']) {
    await render(<App key={key} services={services} />);
    await screen.findByRole('heading', { name: 'Library' });
    await screen.unmount();
  }
  expect(services.openDatabase).toHaveBeenCalledTimes(1);
});

test('offers a way back when a screen fails to render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { driver } = await renderApp();
  await driver.execute("INSERT INTO log_entries (at, action, detail) VALUES (0, 'unknown', '')");
  await pressControl('tab', 'Log');
  await pressButton('Back to Library');
  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
