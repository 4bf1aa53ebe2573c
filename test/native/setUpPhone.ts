// Replaces the native libraries with doubles. Import it before anything from src/device/native.
import { AppState, Linking, Platform } from 'react-native';
import { phone, resetPhone } from './phone';
import { loadSqliteEngine } from './sqliteDouble';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemDouble').fileSystemDouble);
jest.mock('@op-engineering/op-sqlite', () => require('./sqliteDouble'));
jest.mock('@react-native-clipboard/clipboard', () => require('./libraryDoubles').clipboardDouble);
jest.mock('@react-native-documents/picker', () => require('./libraryDoubles').pickerDouble);
jest.mock('expo', () => require('./libraryDoubles').expoDouble);
jest.mock('expo-print', () => require('./libraryDoubles').printDouble);
jest.mock('react-native-share', () => require('./libraryDoubles').shareDouble);
jest.mock(
  '../../src/device/native/specs/NativeIncomingContent',
  () => require('./libraryDoubles').incomingContentDouble,
);

export const PLATFORMS = ['android', 'ios'];

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Gives each test of the enclosing block a fresh install on `platform`. */
export function setUpPhone(platform) {
  beforeAll(loadSqliteEngine);
  beforeEach(() => {
    resetPhone(platform);
    Platform.OS = platform;
    Linking.getInitialURL = async () => phone.initialUrl;
    Linking.addEventListener = (_type, listener) => addListener(phone.urlListeners, listener);
    AppState.addEventListener = (_type, listener) => addListener(phone.appStateListeners, listener);
  });
}
