import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { Keyboard, Platform } from 'react-native';
import { Button } from '../../src/components/Button';
import { MenuSheet } from '../../src/components/sheets/MenuSheet';
import { useSheet } from '../../src/components/sheets/useSheet';
import { pressButton } from '../../test/renderApp';

function MenuExample({ onSelect }) {
  const menu = useSheet();
  return (
    <>
      <Button label="Open" onPress={menu.open} />
      <MenuSheet control={menu} title="Menu" items={[{ label: 'Delete', icon: Trash, onSelect }]} />
    </>
  );
}

async function openMenu(onSelect = jest.fn()) {
  await render(<MenuExample onSelect={onSelect} />);
  await pressButton('Open');
}

test("Android's back button closes a sheet", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await openMenu();
  await fireEvent(screen.getByTestId('modal'), 'requestClose');
  expect(screen.queryByRole('heading', { name: 'Menu' })).toBeNull();
});

test.each([true, false])(
  'after a tap on the backdrop, the sheet is open only if the keyboard was: %s',
  async isKeyboardVisible => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
    await openMenu();
    await fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
    expect(screen.queryByTestId('modal') !== null).toBe(isKeyboardVisible);
  },
);

test.each(['ios', 'android'])(
  'on %s a menu item runs only after its sheet has closed',
  async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    const onSelect = jest.fn(() => screen.queryByTestId('modal'));
    await openMenu(onSelect);
    await pressButton('Delete');
    await waitFor(() => expect(onSelect).toHaveReturnedWith(null));
  },
);
