import Constants from 'expo-constants';

import { chooseServerAddress, isAddressASetting, serverAddress } from './serverAddress';
import { readTypedAddress } from '@/utils/typedAddress';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

test("in development the server is on the bundler's host", () => {
  Constants.expoConfig!.hostUri = '192.168.1.20:8081';

  expect(serverAddress()).toBe('http://192.168.1.20:4000');
  expect(isAddressASetting()).toBe(false);
});

test('with no bundler the address is a setting, which a restart remembers', async () => {
  Constants.expoConfig!.hostUri = undefined;
  expect(isAddressASetting()).toBe(true);
  expect(serverAddress()).toBe('');
  await chooseServerAddress('https://quotes.example.com');

  const storage = require('@react-native-async-storage/async-storage');
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  const restarted = require('./serverAddress');
  expect(restarted.serverAddress()).toBe('');
  await restarted.loadServerAddress();

  expect(restarted.serverAddress()).toBe('https://quotes.example.com');
});

test('a build made for one server asks for no address', () => {
  Constants.expoConfig!.extra = { serverAddress: 'https://built-in.example.com' };

  expect(serverAddress()).toBe('https://built-in.example.com');
  expect(isAddressASetting()).toBe(false);
});

test.each([
  ['quotes.example.com', 'https://quotes.example.com'],
  [' HTTPS://Quotes.Example.com/ ', 'https://quotes.example.com'],
  ['https://quotes.example.com/app/quotations', 'https://quotes.example.com'],
  ['http://192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['http://[::1]:4000', 'http://[::1]:4000'],
  ['', null],
  ['quotes example com', null],
  ['ftp://quotes.example.com', null],
  ['asha@example.com', null],
  ['quotes.example.com:99999', null],
  ['quotes.example.com/elsewhere', null],
])('%j is read as %j', (typed, origin) => {
  expect(readTypedAddress(typed)).toBe(origin);
});
