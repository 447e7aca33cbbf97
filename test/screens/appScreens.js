// Every screen and sheet of the app. `path` is a deep link, and `prepare(app)` goes on from there
// with the driver of appDriver.js. The entries of a list run in order on one device.
import { renderIllustration } from '../../dev/demo/illustrations/index.js';
import { advanceCards, getCurrentTitle } from '../support/browser/app.js';
import { POST_FIELDS } from '../support/posts.js';
import { PACK_CARD_COUNT } from './appContent.js';

function pressButtons(...keys) {
  return async (app) => {
    for (const key of keys) await app.pressButton(key);
  };
}

async function skipCards(app, count) {
  await getCurrentTitle(app.page).waitFor();
  await advanceCards(app.page, count);
}

const openCommunityCard = (index) => async (app) => {
  await app.getControl('tab', 'common.categories.community').click();
  await skipCards(app, index);
};

const submitSearch = (text) => async (app) => {
  const response = app.page.waitForResponse(/\/search\?/);
  await app.getControl('searchbox', 'discover.search').fill(text);
  await response;
};

const openSource = (app) => app.getControl('button', 'home.readAtSource', { source: '' }).click();

async function openShareCard(app) {
  await app.pressButton('home.share');
  // The stand-in for the system share sheet would cover the card.
  await app.page.getByLabel('System share sheet').evaluate((dialog) => dialog.remove());
}

// The name syllables of Leo, which are the same in both languages.
const openSign = (app) => app.page.getByRole('button', { name: /मा मी/ }).click();

async function openSignPicker(app) {
  await openSign(app);
  await pressButtons(
    'horoscope.setOwnSign',
    'horoscope.compatibility',
    'horoscope.secondSign',
  )(app);
}

async function compareSigns(app) {
  await pressButtons('horoscope.compatibility', 'horoscope.secondSign')(app);
  await app.page.getByRole('dialog').getByRole('button').last().click();
}

async function voteInPoll(app) {
  await app.page.getByRole('button').last().click();
  await app.page.getByText(app.t('polls.voteCounted')).waitFor();
}

async function previewPost(app) {
  await app.pressButton('community.typeDescriptions.congratulations');
  const buffer = await renderIllustration('graduation');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('community.addPhoto');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await app.getControl('button', 'community.changePhoto').waitFor();
  await app.fillField('community.fields.honoreeName', POST_FIELDS.congratulations.name);
  await app.getControl('radio', 'community.occasions.achievement').click();
  await app.fillField('community.fields.message', POST_FIELDS.congratulations.message);
  await app.pressButton('community.preview');
  await app.getControl('button', 'community.publish').waitFor();
}

const getNewMemberAddress = ({ language }) => `maya.${language}@example.com`;

async function requestCode(app) {
  await app.pressButton('auth.signIn');
  await app.fillField('auth.email.label', getNewMemberAddress(app));
  await app.getControl('checkbox', 'auth.acceptTerms').click();
  await app.pressButton('auth.signInWithCode');
  await app.getControl('textbox', 'auth.code').waitFor();
}

async function submitCode(app) {
  await requestCode(app);
  await app.fillField('auth.code', app.server.mailbox.getLatestCode(getNewMemberAddress(app)));
  await app.getControl('textbox', 'auth.name').waitFor();
}

const openPostForm = (type, ...keys) => pressButtons(`community.typeDescriptions.${type}`, ...keys);
const openPostMenu = (...keys) => pressButtons('community.menuTitles.options', ...keys);

const GUEST_SCREENS = [
  { name: 'story', path: '/s/:story' },
  { name: 'story-memorial', path: '/s/:memorial' },
  { name: 'story-congratulations', path: '/s/:congratulations' },
  { name: 'source', path: '/s/:story', prepare: openSource },
  { name: 'share', path: '/s/:story', prepare: openShareCard },
  { name: 'matches', path: '/matches' },
  { name: 'scorecard-live', path: '/matches/:liveMatch' },
  { name: 'scorecard-upcoming', path: '/matches/:upcomingMatch' },
  { name: 'rates-forex', path: '/rates/forex' },
  { name: 'rates-metal', path: '/rates/metal' },
  { name: 'rates-fuel', path: '/rates/fuel' },
  { name: 'calendar', path: '/calendar' },
  { name: 'calendar-months', path: '/calendar', prepare: pressButtons('calendar.chooseMonth') },
  {
    name: 'calendar-converter',
    path: '/calendar',
    prepare: pressButtons('calendar.converter.open'),
  },
  { name: 'horoscope', path: '/horoscope' },
  { name: 'horoscope-sign', path: '/horoscope', prepare: openSign },
  { name: 'horoscope-sign-picker', path: '/horoscope', prepare: openSignPicker },
  { name: 'horoscope-compatibility', path: '/horoscope', prepare: compareSigns },
  { name: 'discover', path: '/discover' },
  { name: 'memes', path: '/memes' },
  { name: 'polls', path: '/polls' },
  { name: 'polls-results', path: '/polls', prepare: voteInPoll },
  { name: 'search', path: '/search' },
  { name: 'search-results', path: '/search', prepare: submitSearch('nepal') },
  { name: 'saved-empty', path: '/saved' },
  { name: 'terms', path: '/terms' },
  { name: 'privacy', path: '/privacy' },
  { name: 'profile-guest', path: '/profile' },
  { name: 'sign-in', path: '/profile', prepare: pressButtons('auth.signIn') },
  { name: 'sign-in-code', path: '/profile', prepare: requestCode },
  { name: 'sign-in-name', path: '/profile', prepare: submitCode },
];

const MEMBER_SCREENS = [
  { name: 'home', path: '/' },
  { name: 'home-congratulations', path: '/', prepare: openCommunityCard(0) },
  { name: 'home-memorial', path: '/', prepare: openCommunityCard(1) },
  { name: 'pack', path: '/pack' },
  { name: 'pack-complete', path: '/pack', prepare: (app) => skipCards(app, PACK_CARD_COUNT) },
  { name: 'post-menu', path: '/s/:congratulations', prepare: openPostMenu() },
  { name: 'post-report', path: '/s/:congratulations', prepare: openPostMenu('community.report') },
  {
    name: 'post-block',
    path: '/s/:congratulations',
    prepare: openPostMenu('community.blockAuthor'),
  },
  { name: 'create', path: '/create' },
  { name: 'create-condolence', path: '/create', prepare: openPostForm('condolence') },
  {
    name: 'create-date-picker',
    path: '/create',
    prepare: openPostForm('condolence', 'community.fields.dateOfPassing'),
  },
  {
    name: 'create-brief-news-errors',
    path: '/create',
    prepare: openPostForm('brief_news', 'community.preview'),
  },
  { name: 'create-preview', path: '/create', prepare: previewPost },
  { name: 'create-congratulations', path: '/create', prepare: openPostForm('congratulations') },
  {
    name: 'create-discard',
    path: '/create',
    prepare: openPostForm('congratulations', 'community.discardDraft'),
  },
  { name: 'my-posts', path: '/my-posts' },
  { name: 'my-posts-delete', path: '/my-posts', prepare: pressButtons('community.deletePost') },
  { name: 'saved', path: '/saved' },
  { name: 'notifications', path: '/notifications' },
  { name: 'profile', path: '/profile' },
  { name: 'profile-edit', path: '/profile', prepare: pressButtons('profile.edit') },
  { name: 'profile-sign-out', path: '/profile', prepare: pressButtons('profile.signOut') },
  { name: 'settings', path: '/settings' },
  { name: 'settings-delete', path: '/settings', prepare: pressButtons('profile.deletion.label') },
  { name: 'blocked-accounts', path: '/blocked-accounts' },
];

export const APP_SCREENS = { guest: GUEST_SCREENS, member: MEMBER_SCREENS };
