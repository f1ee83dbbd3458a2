import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { readSecret } from './secrets';

test('a secret that outlived the app is erased when it is installed again', async () => {
  await SecureStore.setItemAsync('left behind', 'tokens');

  expect(await readSecret('left behind')).toBeNull();
  expect(await SecureStore.getItemAsync('left behind')).toBeNull();
});

test('a restart or an update keeps the secret', async () => {
  await SecureStore.setItemAsync('in use', 'tokens');
  await AsyncStorage.setItem('rqa/server-address', 'https://quotes.example.com');

  expect(await readSecret('in use')).toBe('tokens');
});
