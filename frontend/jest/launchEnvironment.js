// What the entry point needs before it is imported, since importing it starts the app.
import axios from 'axios';
import { AppRegistry } from 'react-native';
import './nativeModules.js';

export const FEED_STORY = {
  id: 'story-1',
  kind: 'editorial',
  category: 'national',
  language: 'en',
  title: 'A new bridge opens in Baglung',
  summary: 'The walk to the district hospital is two hours shorter.',
  imageUrls: [],
  imagePlaceholders: [],
  sourceName: 'Sarsarti desk',
  publishedAt: '2027-01-05T03:00:00.000Z',
  reactionCounts: { like: 0, love: 0, haha: 0, angry: 0, sad: 0 },
  myReaction: null,
};

async function respondToRequest({ url }) {
  return url.endsWith('/feed')
    ? { status: 200, headers: {}, data: { items: [FEED_STORY], nextCursor: null } }
    : { status: 404, headers: {}, data: { error: { code: 'not_found' } } };
}

jest.useFakeTimers({ now: Date.parse('2027-01-05T05:00:00Z') });
jest.spyOn(AppRegistry, 'registerComponent');
axios.defaults.adapter = jest.fn(respondToRequest);
globalThis.WebSocket = jest.fn(() => ({ close() {} }));
// React Native defines this in setUpTimers.js, which its Jest preset does not load.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);

// Hermes lacks these.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'Segmenter']) delete Intl[name];
delete Array.prototype.toSorted;
delete globalThis.crypto;
delete globalThis.structuredClone;
