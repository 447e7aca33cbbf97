import { addDays, DAY_MS, fromNepalTime, toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { toDateColumn } from '../../backend/src/lib/dateColumns.js';
import { createPoll } from '../../backend/src/lib/polls/pollEditing.js';

const PAST_DAY_COUNT = 4;

const DEMO_POLLS = [
  {
    question: 'How do you get to work on most days?',
    votesByOption: {
      'Bus or tempo': 214,
      'Motorbike or scooter': 187,
      'On foot': 96,
      'I work from home': 41,
    },
  },
  {
    question: 'जाडोको बिहान तपाईंलाई कुन चिया मन पर्छ?',
    votesByOption: { 'दूध चिया': 268, 'कालो चिया': 131, 'मसला चिया': 174, 'चिया पिउँदिनँ': 29 },
  },
  {
    question: 'Which trek would you take first?',
    votesByOption: {
      'Annapurna Base Camp': 163,
      'Everest Base Camp': 142,
      'Langtang Valley': 77,
      'Rara Lake': 118,
    },
  },
  {
    question: 'पसलमा तपाईं धेरैजसो कसरी पैसा तिर्नुहुन्छ?',
    votesByOption: { 'क्यूआर स्क्यान गरेर': 243, नगद: 198, कार्ड: 22 },
  },
  {
    question: 'Which momo is the best momo?',
    votesByOption: { Steamed: 201, Jhol: 236, Kothey: 88, Chilli: 64 },
  },
  {
    question: 'जाडोमा विद्यालय एक घण्टा ढिलो खोल्नुपर्छ?',
    votesByOption: { पर्छ: 259, पर्दैन: 104, 'थाहा छैन': 31 },
  },
];

async function insertDemoPoll(services, date) {
  const { question, votesByOption } = DEMO_POLLS[(Date.parse(date) / DAY_MS) % DEMO_POLLS.length];
  const poll = await createPoll(services, {
    actor: null,
    date,
    question,
    options: Object.keys(votesByOption),
  });
  const votes = poll.options.flatMap((option) =>
    Array.from({ length: votesByOption[option.label] }, (_, index) => ({
      pollId: poll.id,
      optionId: option.id,
      deviceId: `demo-${option.id}-${index}`,
      createdAt: fromNepalTime(date),
    })),
  );
  await services.db.vote.createMany({ data: votes });
}

/** Gives today and each of the last few days a poll, unless that day has one. */
export async function seedPolls(services) {
  const today = toNepalDate(services.clock.now());
  for (let dayOffset = -PAST_DAY_COUNT; dayOffset <= 0; dayOffset += 1) {
    const date = addDays(today, dayOffset);
    const existingPoll = await services.db.poll.findUnique({ where: { date: toDateColumn(date) } });
    if (!existingPoll) await insertDemoPoll(services, date);
  }
}
