// Today's readings, combined from sentences that rotate by sign and date.
import { countDaysBetween, toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { LANGUAGES } from '@sarsarti/rules/schemas/common.js';
import { SIGNS } from '@sarsarti/rules/signs.js';
import { countSignsWithReading, storeReadings } from '../../backend/src/lib/horoscopes/readings.js';

const WORK_SENTENCES = [
  { en: 'Work that had stalled begins to move again.', ne: 'रोकिएको काम फेरि अघि बढ्नेछ।' },
  { en: 'A senior notices the effort you have been putting in.', ne: 'तपाईंको मिहिनेतको कदर हुनेछ।' },
  { en: 'A short journey brings a useful introduction.', ne: 'छोटो यात्राले उपयोगी चिनजान गराउनेछ।' },
  { en: 'Money you had given up on may come back.', ne: 'माया मारिसकेको रकम हात पर्न सक्छ।' },
  {
    en: 'It is a good day for study and paperwork.',
    ne: 'पढाइलेखाइ र कागजी कामका लागि दिन अनुकूल छ।',
  },
  {
    en: 'The morning is slow, but the afternoon makes up for it.',
    ne: 'बिहान केही सुस्त रहे पनि दिउँसोदेखि काम बन्नेछ।',
  },
  { en: 'A new responsibility comes your way.', ne: 'नयाँ जिम्मेवारी पाउने योग छ।' },
  { en: 'Trade brings a steady, modest gain.', ne: 'व्यापार-व्यवसायमा सन्तोषजनक लाभ हुनेछ।' },
  { en: 'Colleagues help you finish a difficult task.', ne: 'सहकर्मीको साथले कठिन काम पूरा हुनेछ।' },
  { en: 'Your words carry weight in a meeting.', ne: 'छलफलमा तपाईंको बोलीको प्रभाव रहनेछ।' },
  { en: 'A creative idea is worth writing down.', ne: 'सिर्जनात्मक काममा मन जानेछ।' },
  {
    en: 'Plans may change at short notice, and for the better.',
    ne: 'योजना अचानक फेरिए पनि नतिजा राम्रै आउनेछ।',
  },
];

const HOME_SENTENCES = [
  { en: 'Good news arrives from a relative abroad.', ne: 'विदेशमा रहेका आफन्तबाट खुसीको खबर आउनेछ।' },
  { en: 'An evening with family lifts your mood.', ne: 'साँझ परिवारसँग रमाइलोमा बित्नेछ।' },
  { en: 'An old friend gets in touch.', ne: 'पुरानो साथीसँग भेटघाट हुनेछ।' },
  { en: 'A misunderstanding at home clears up.', ne: 'घरभित्रको असमझदारी हट्नेछ।' },
  { en: 'An elder has advice worth hearing.', ne: 'मान्यजनको सल्लाह काम लाग्नेछ।' },
];

const ADVICE_SENTENCES = [
  { en: 'Keep an eye on small expenses.', ne: 'सानातिना खर्चमा ध्यान दिनुहोला।' },
  { en: 'Eat on time and rest well.', ne: 'खानपान र आराममा ख्याल राख्नुहोला।' },
  { en: 'Read carefully before you sign.', ne: 'कागजपत्र राम्ररी पढेर मात्र सही गर्नुहोला।' },
  { en: 'Avoid deciding in a hurry.', ne: 'हतारमा निर्णय नगर्नुहोला।' },
  { en: 'Leave a little early if you travel.', ne: 'यात्रामा निस्कँदा अलि चाँडै हिँड्नुहोला।' },
  { en: 'Stay out of other people’s arguments.', ne: 'अरूको विवादमा नपर्नुहोला।' },
  { en: 'Finish one thing before starting the next.', ne: 'एउटा काम सकेर मात्र अर्को थाल्नुहोला।' },
];

function composeReading(rotation, language) {
  return [WORK_SENTENCES, HOME_SENTENCES, ADVICE_SENTENCES]
    .map((sentences) => sentences[rotation % sentences.length][language])
    .join(' ');
}

export async function seedHoroscopes(services) {
  const date = toNepalDate(services.clock.now());
  if ((await countSignsWithReading(services, { date })) > 0) return;

  const dayNumber = countDaysBetween('1970-01-01', date);
  const items = SIGNS.flatMap((sign, index) =>
    LANGUAGES.map((language) => ({
      date,
      sign,
      language,
      text: composeReading(dayNumber * 13 + index, language),
    })),
  );
  await storeReadings(services, { items });
}
