// The default compatibility of two signs: the four parts of traditional matching (varna, vashya,
// friendship of the ruling planets, and distance) that depend on the signs alone.
import { composeNote } from './compatibilityNotes.js';
import { SIGNS } from './signs.js';

const SIGN_TRAITS = {
  aries: { ruler: 'mars', varnaRank: 3, vashyaSigns: ['leo', 'scorpio'] },
  taurus: { ruler: 'venus', varnaRank: 2, vashyaSigns: ['cancer', 'libra'] },
  gemini: { ruler: 'mercury', varnaRank: 1, vashyaSigns: ['virgo'] },
  cancer: { ruler: 'moon', varnaRank: 4, vashyaSigns: ['scorpio', 'sagittarius'] },
  leo: { ruler: 'sun', varnaRank: 3, vashyaSigns: ['libra'] },
  virgo: { ruler: 'mercury', varnaRank: 2, vashyaSigns: ['pisces', 'gemini'] },
  libra: { ruler: 'venus', varnaRank: 1, vashyaSigns: ['capricorn', 'virgo'] },
  scorpio: { ruler: 'mars', varnaRank: 4, vashyaSigns: ['cancer'] },
  sagittarius: { ruler: 'jupiter', varnaRank: 3, vashyaSigns: ['pisces'] },
  capricorn: { ruler: 'saturn', varnaRank: 2, vashyaSigns: ['aries', 'aquarius'] },
  aquarius: { ruler: 'saturn', varnaRank: 1, vashyaSigns: ['aries'] },
  pisces: { ruler: 'jupiter', varnaRank: 4, vashyaSigns: ['capricorn'] },
};

const PLANET_RELATIONS = {
  sun: { friends: ['moon', 'mars', 'jupiter'], enemies: ['venus', 'saturn'] },
  moon: { friends: ['sun', 'mercury'], enemies: [] },
  mars: { friends: ['sun', 'moon', 'jupiter'], enemies: ['mercury'] },
  mercury: { friends: ['sun', 'venus'], enemies: ['moon'] },
  jupiter: { friends: ['sun', 'moon', 'mars'], enemies: ['mercury', 'venus'] },
  venus: { friends: ['mercury', 'saturn'], enemies: ['sun', 'moon'] },
  saturn: { friends: ['mercury', 'venus'], enemies: ['sun', 'moon', 'mars'] },
};

const FRIENDSHIP_POINTS = {
  same: 5,
  'friend-friend': 5,
  'friend-neutral': 4,
  'neutral-neutral': 3,
  'enemy-friend': 1,
  'enemy-neutral': 0.5,
  'enemy-enemy': 0,
};
// Indexed by the steps between two signs. Steps 1, 4 and 5 are the 2/12, 5/9 and 6/8 positions.
const DISTANCE_POINTS = [7, 0, 7, 7, 0, 0, 7];
const MAX_POINTS = 15;

function getAttitude(planet, otherPlanet) {
  const { friends, enemies } = PLANET_RELATIONS[planet];
  if (friends.includes(otherPlanet)) return 'friend';
  return enemies.includes(otherPlanet) ? 'enemy' : 'neutral';
}

function getFriendship([first, second]) {
  if (first === second) return 'same';
  return [getAttitude(first, second), getAttitude(second, first)].sort().join('-');
}

// The traditional point depends on the order of the signs, so this is the mean of both orders.
function getVarnaPoints(signA, signB) {
  return SIGN_TRAITS[signA].varnaRank === SIGN_TRAITS[signB].varnaRank ? 1 : 0.5;
}

function getVashyaPoints(signA, signB) {
  if (signA === signB) return 2;
  const getPoint = (sign, otherSign) => (SIGN_TRAITS[sign].vashyaSigns.includes(otherSign) ? 1 : 0);
  return getPoint(signA, signB) + getPoint(signB, signA);
}

/** Puts a pair in zodiac order, the order in which it is stored. */
export function sortSignPair({ signA, signB }) {
  return SIGNS.indexOf(signA) <= SIGNS.indexOf(signB)
    ? { signA, signB }
    : { signA: signB, signB: signA };
}

function computeCompatibility({ signA, signB }) {
  const rulers = [SIGN_TRAITS[signA].ruler, SIGN_TRAITS[signB].ruler];
  const friendship = getFriendship(rulers);
  const stepCount = SIGNS.indexOf(signB) - SIGNS.indexOf(signA);
  const distance = Math.min(stepCount, SIGNS.length - stepCount);
  const points =
    getVarnaPoints(signA, signB) +
    getVashyaPoints(signA, signB) +
    FRIENDSHIP_POINTS[friendship] +
    DISTANCE_POINTS[distance];
  const factors = { signA, signB, rulers, friendship, distance };
  return {
    signA,
    signB,
    score: Math.round((100 * points) / MAX_POINTS),
    noteEn: composeNote(factors, 'en'),
    noteNe: composeNote(factors, 'ne'),
  };
}

/** Returns `{ signA, signB, score, noteEn, noteNe }`: the editors' override, or the default. */
export function getCompatibility(pair, overrides = []) {
  const { signA, signB } = sortSignPair(pair);
  const override = overrides.find((item) => item.signA === signA && item.signB === signB);
  return override ?? computeCompatibility({ signA, signB });
}

export const getNote = ({ noteEn, noteNe }, language) => (language === 'ne' ? noteNe : noteEn);

/** Returns the other 11 signs as `{ sign, score }`, most compatible first. */
export function rankPartners(signA, overrides) {
  return SIGNS.filter((signB) => signB !== signA)
    .map((signB) => ({ sign: signB, score: getCompatibility({ signA, signB }, overrides).score }))
    .sort((first, second) => second.score - first.score);
}

export function getVerdict(score) {
  if (score >= 75) return 'strong';
  if (score >= 50) return 'good';
  return score >= 30 ? 'fair' : 'weak';
}
