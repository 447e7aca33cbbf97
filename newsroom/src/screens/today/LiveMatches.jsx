import { mdiCricket } from '@mdi/js';
import LinkRow from './LinkRow.jsx';
import Section from './Section.jsx';

const LIVE_MARK = { label: 'Live', icon: mdiCricket, color: 'red' };

function describeScore({ teams, scores, statusText }) {
  const teamScores = teams.map((team, index) => scores[index] && `${team} ${scores[index]}`);
  return [...teamScores, statusText].filter(Boolean).join(' · ');
}

export default function LiveMatches({ matches }) {
  return (
    <Section title="Live matches">
      {matches.map((match) => (
        <LinkRow
          key={match.id}
          path={`/matches/${match.id}`}
          mark={LIVE_MARK}
          title={match.teams.join(' v ')}
          detail={describeScore(match)}
          actionLabel="Score"
        />
      ))}
    </Section>
  );
}
