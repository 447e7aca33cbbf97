// The sentence under a score, in either language.
import { localizeDigits } from '../numbers.js';
import { localizeTeamName } from './teamNames.js';

const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
const toNepali = (number) => localizeDigits(number, 'ne');

const FORMATTERS = {
  chose_to_bat: ({ team }) => ({
    en: `${team} won the toss and chose to bat`,
    ne: `${team}ले टस जितेर ब्याटिङ रोज्यो`,
  }),
  chose_to_field: ({ team }) => ({
    en: `${team} won the toss and chose to field`,
    ne: `${team}ले टस जितेर फिल्डिङ रोज्यो`,
  }),
  chase: ({ team, runs, balls }) => ({
    en: `${team} need ${runs} from ${formatCount(balls, 'ball')}`,
    ne: `${team}लाई ${toNepali(balls)} बलमा ${toNepali(runs)} रन चाहिन्छ`,
  }),
  scores_level: () => ({ en: 'Scores level', ne: 'स्कोर बराबर' }),
  super_over: ({ team }) => ({
    en: `${team} bat first in the super over`,
    ne: `सुपर ओभरमा ${team}को पहिलो ब्याटिङ`,
  }),
  won_by_runs: ({ team, margin }) => ({
    en: `${team} won by ${formatCount(margin, 'run')}`,
    ne: `${team} ${toNepali(margin)} रनले विजयी`,
  }),
  won_by_wickets: ({ team, margin }) => ({
    en: `${team} won by ${formatCount(margin, 'wicket')}`,
    ne: `${team} ${toNepali(margin)} विकेटले विजयी`,
  }),
  won_super_over: ({ team }) => ({
    en: `Match tied, ${team} won the super over`,
    ne: `खेल बराबरी, सुपर ओभरमा ${team} विजयी`,
  }),
  awarded: ({ team }) => ({ en: `Match awarded to ${team}`, ne: `${team} विजयी घोषित` }),
  tie: () => ({ en: 'Match tied', ne: 'खेल बराबरी' }),
  no_result: () => ({ en: 'No result', ne: 'खेल नतिजाविहीन' }),
};

export const SITUATION_KINDS = Object.keys(FORMATTERS);

export function formatSituation(situation, teams, language) {
  const team = localizeTeamName(teams[situation.teamIndex], language);
  const texts = FORMATTERS[situation.kind]({ ...situation, team });
  return situation.method ? `${texts[language]} (${situation.method})` : texts[language];
}
