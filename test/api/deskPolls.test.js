import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { insertPoll, POLL_REQUEST, sendVote } from '../support/polls.js';
import { useTestServer } from '../support/useTestServer.js';

describe('polls desk', () => {
  const server = useTestServer();
  let editor;

  const publishPoll = (fields) => editor.post('/desk/polls', { ...POLL_REQUEST, ...fields });
  const editPoll = ({ id }, fields) =>
    editor.put(`/desk/polls/${id}`, { ...POLL_REQUEST, ...fields });

  async function insertVotedPoll() {
    const poll = await insertPoll(server);
    await sendVote(server.createGuest(), poll, 0).expect(200);
    return poll;
  }

  beforeEach(async () => {
    await server.db.poll.deleteMany();
    editor = await server.createUser({ role: 'editor' });
  });

  it('publishes a poll whose date has Devanagari digits', async () => {
    const { body: poll } = await publishPoll({ date: '२०२७-०१-०७' }).expect(201);
    assert.equal((await server.createGuest().get('/polls/today')).body.id, poll.id);
  });

  it('records the publisher in the audit log', async () => {
    const { body: poll } = await publishPoll().expect(201);
    const entry = await server.db.auditEntry.findFirst({ where: { targetId: poll.id } });
    assert.deepEqual([entry.action, entry.actorId], ['poll.create', editor.user.id]);
  });

  it('accepts one of two concurrent polls for a date', async () => {
    const responses = await Promise.all([publishPoll(), publishPoll()]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  });

  for (const [description, fields, fieldName] of [
    ['one option', { options: ['Yes'] }, 'options'],
    ['duplicate options', { options: ['Yes', ' yes '] }, 'options'],
    ['a blank option', { options: ['Yes', ' '] }, 'options.1'],
    ['a blank question', { question: '' }, 'question'],
    ['an impossible date', { date: '2027-02-30' }, 'date'],
  ]) {
    it(`rejects ${description}`, async () => {
      const { body } = await publishPoll(fields).expect(400);
      assert.deepEqual(Object.keys(body.error.fields), [fieldName]);
    });
  }

  it('shows an editor the results of an open poll', async () => {
    await insertVotedPoll();
    assert.equal((await editor.get('/desk/polls')).body.items[0].totalVotes, 1);
  });

  it('forbids a moderator', async () => {
    const moderator = await server.createUser({ role: 'moderator' });
    await moderator.get('/desk/polls').expect(403);
    await moderator.post('/desk/polls', POLL_REQUEST).expect(403);
  });

  it('replaces the options of a poll without votes', async () => {
    const { body } = await editPoll(await insertPoll(server), { options: ['Yes', 'No'] }).expect(
      200,
    );
    assert.deepEqual(
      body.options.map(({ label }) => label),
      ['Yes', 'No'],
    );
  });

  it('keeps the votes when wording is corrected', async () => {
    const options = ['Bus or tempo', 'Motorbike', 'On foot'];
    const { body } = await editPoll(await insertVotedPoll(), { options }).expect(200);
    assert.deepEqual([body.options[0].label, body.options[0].votes], ['Bus or tempo', 1]);
  });

  for (const [description, fields] of [
    ['removing an option', { options: ['Bus', 'Motorbike'] }],
    ['reordering the options', { options: ['Motorbike', 'Bus', 'On foot'] }],
    ['changing the date', { date: '2027-01-08' }],
  ]) {
    it(`rejects ${description} once the poll has votes`, async () => {
      const { body } = await editPoll(await insertVotedPoll(), fields).expect(409);
      assert.equal(body.error.code, 'poll_has_votes');
    });
  }

  it('deletes a poll that has votes', async () => {
    const poll = await insertVotedPoll();
    await editor.delete(`/desk/polls/${poll.id}`).expect(204);
    await server.createGuest().get('/polls/today').expect(404);
  });
});
