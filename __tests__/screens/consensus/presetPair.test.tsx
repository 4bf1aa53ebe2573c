import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { TabNavigator } from '../../../src/navigation/TabNavigator';
import { insertTestTrace } from '../../../test/insertTestTrace';
import { buildPairOptions } from '../../../test/readPairs';
import { pressButton } from '../../../test/renderApp';
import { startTestApp } from '../../../test/testDevice';

test('route parameters preset and merge a pair, also after it has been cleared once', async () => {
  const { device, store } = await startTestApp();
  const { forward, reverse } = buildPairOptions({ call: 'A' }, { call: 'A' });
  const { id: forwardId } = await insertTestTrace(device, forward);
  const { id: reverseId } = await insertTestTrace(device, reverse);
  const navigation = createNavigationContainerRef();
  await render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <GestureHandlerRootView>
          <TabNavigator />
        </GestureHandlerRootView>
      </NavigationContainer>
    </Provider>,
  );
  const presetPair = () => act(() => navigation.navigate('Consensus', { forwardId, reverseId }));

  await presetPair();
  await pressButton('Clear reads');
  await presetPair();
  expect(await screen.findByLabelText('Overlap: 121')).toBeOnTheScreen();
});
