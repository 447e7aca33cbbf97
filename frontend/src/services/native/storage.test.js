import { nativeModules } from '../../../jest/nativeModules.js';
import { storage } from './storage.js';

test('writes to the database that installed apps already use', async () => {
  await storage.setItem('theme', 'dark');
  expect(nativeModules.RNAsyncStorage.setValues).toHaveBeenCalledWith('sarsarti', [
    { key: 'theme', value: 'dark' },
  ]);
});

test('getMany returns the values by key, as the query cache expects', async () => {
  await storage.setItem('theme', 'light');
  expect(await storage.getMany(await storage.getAllKeys())).toEqual({ theme: 'light' });
});
