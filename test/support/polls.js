import { createPoll } from '../../backend/src/lib/polls/pollEditing.js';
import { TEST_DATE } from './clock.js';

export const POLL_REQUEST = {
  date: TEST_DATE,
  question: 'How do you get to work on most days?',
  options: ['Bus', 'Motorbike', 'On foot'],
};

export function insertPoll({ services }, fields) {
  return createPoll(services, { actor: null, ...POLL_REQUEST, ...fields });
}

export function sendVote(client, poll, optionIndex) {
  return client.post(`/polls/${poll.id}/vote`, { optionId: poll.options[optionIndex].id });
}
