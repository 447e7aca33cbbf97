import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useConnectivity } from '../state/connectivity.js';
import { useIncomingMessage } from '../state/notifications.js';
import DateConverter from './discover/calendar/DateConverter.jsx';
import DayDetails from './discover/calendar/DayDetails.jsx';
import CompatibilityResult from './discover/horoscope/CompatibilityResult.jsx';
import NotificationBannerHost from './notifications/NotificationBannerHost.jsx';
import OfflineAnnouncer from './shared/OfflineAnnouncer.jsx';

jest.mock('../state/calendar.js', () => ({ useBsCorrections: () => ({}) }));

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const listAnnouncements = () => announce.mock.calls.map(([text]) => text);
const compatibility = { score: 80, noteEn: 'Both are fire signs.' };

beforeEach(() => announce.mockClear());
afterEach(() => jest.restoreAllMocks());

test('iOS announces the loss of the connection', () => {
  render(<OfflineAnnouncer />);
  act(() => useConnectivity.setState({ hasNetwork: false }));
  expect(listAnnouncements()).toEqual(['Offline — showing saved content']);
});

test('iOS announces a notification banner', () => {
  const text = { en: { title: 'Breaking news', body: 'Highway reopens' } };
  useIncomingMessage.setState({ message: { notification: { topic: 'breaking', text } } });
  render(
    <SafeAreaInsetsContext value={{ top: 0 }}>
      <NavigationContainer>
        <NotificationBannerHost />
      </NavigationContainer>
    </SafeAreaInsetsContext>,
  );
  expect(listAnnouncements()).toEqual(['Breaking news, Highway reopens']);
});

test('iOS announces a converted date', () => {
  render(<DateConverter initialBsDate={{ year: 2083, month: 9, day: 23 }} />);
  expect(listAnnouncements()).toEqual([expect.stringMatching(/^Thursday, 7 Jan\w* 2027$/)]);
});

test("iOS announces the selected day's details", () => {
  const day = {
    bsDate: '2083-09-23',
    adDate: '2027-01-07',
    events: [],
    tithi: null,
    isWeeklyDayOff: true,
  };
  render(<DayDetails day={day} status="loaded" />);
  expect(listAnnouncements()).toEqual([expect.stringMatching(/23 Poush 2083.*day off/)]);
});

test('iOS announces a compatibility result', () => {
  render(<CompatibilityResult compatibility={compatibility} />);
  expect(listAnnouncements()).toEqual(['80 out of 100, A strong match, Both are fire signs.']);
});

test('Android gets no announcement in addition to its live region', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<CompatibilityResult compatibility={compatibility} />);
  expect(listAnnouncements()).toEqual([]);
});
