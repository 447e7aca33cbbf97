import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { computeStoryChecksum } from './storyChecksum.js';

const story = { title: 'नयाँ पुल खुल्यो', publishedAt: '2027-01-07T04:15:00.000Z' };
const computeChecksumWith = (fields) => computeStoryChecksum({ ...story, ...fields });

describe('computeStoryChecksum', () => {
  it('changes with the text', () => {
    assert.notEqual(computeChecksumWith({ title: 'नयां पुल खुल्यो' }), computeStoryChecksum(story));
  });

  it('ignores reactions', () => {
    const reaction = { reactionCounts: { like: 1 }, myReaction: 'like' };
    assert.equal(computeChecksumWith(reaction), computeStoryChecksum(story));
  });

  it("is the same for the server's Date and the app's string", () => {
    const publishedAt = new Date(story.publishedAt);
    assert.equal(computeChecksumWith({ publishedAt }), computeStoryChecksum(story));
  });
});
