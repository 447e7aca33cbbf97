import { nativeModules } from '../../../jest/nativeModules.js';
import { device } from './device.js';

test('getId returns the unique id of the device', async () => {
  expect(await device.getId()).toBe(await nativeModules.RNDeviceInfo.getUniqueId());
});

test('getLanguageCode returns the most preferred language, without its region', () => {
  nativeModules.RNLocalize.getLocales.mockReturnValue([
    { languageCode: 'ne', languageTag: 'ne-NP' },
    { languageCode: 'en', languageTag: 'en-US' },
  ]);
  expect(device.getLanguageCode()).toBe('ne');
});
