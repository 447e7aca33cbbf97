import { mergeUpdate, overlayUpdate } from './matchVersions.js';

const buildMatch = (version, score) => ({ id: 'match', version, scores: [score, ''] });

test('a newer version replaces the known one, even with a lower score', () => {
  expect(mergeUpdate(buildMatch(5, '10/0'), buildMatch(6, '6/0')).scores[0]).toBe('6/0');
});

test('an older version is ignored', () => {
  expect(mergeUpdate(buildMatch(6, '6/0'), buildMatch(5, '10/0')).scores[0]).toBe('6/0');
});

test('a message without a version replaces the score and clears the derived details', () => {
  const known = { ...buildMatch(6, '6/0'), situation: { kind: 'chase' } };
  expect(mergeUpdate(known, { id: 'match', scores: ['7/0', ''] })).toMatchObject({
    version: 6,
    scores: ['7/0', ''],
    situation: null,
  });
});

test('a stored match is not overlaid with an older update', () => {
  expect(overlayUpdate(buildMatch(6, '6/0'), buildMatch(5, '10/0')).scores[0]).toBe('6/0');
});
