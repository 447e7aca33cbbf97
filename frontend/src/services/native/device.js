import { getUniqueId } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

export const device = {
  getId: () => getUniqueId(),
  getLanguageCode: () => getLocales()[0].languageCode,
};
