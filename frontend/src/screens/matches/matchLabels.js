// The words and figures of a match in the app's language. `locale` is the result of useLocale().
import { formatSituation } from '@sarsarti/rules/cricket/statusText.js';
import { localizeTeamName } from '@sarsarti/rules/cricket/teamNames.js';
import { formatAdDate } from '@sarsarti/rules/dateFormats.js';
import { countDaysBetween, toNepalDate, toNepalTime } from '@sarsarti/rules/nepalTime.js';
import { formatNumber, localizeDigits } from '@sarsarti/rules/numbers.js';
import { formatDuration } from '../../i18n/relativeTime.js';
import { joinLabels } from '../../utils/joinLabels.js';

const DAY_NAMES_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

export function formatTeams({ t, language }, { teams }) {
  const [first, second] = teams.map((team) => localizeTeamName(team, language));
  return t('matches.versus', { first, second });
}

export function formatStartTime({ t, language }, { startsAt, source }, nowMs) {
  const date = toNepalDate(startsAt);
  const dayName = DAY_NAMES_BY_OFFSET[countDaysBetween(toNepalDate(nowMs), date)];
  const day = dayName ? t(`matches.days.${dayName}`) : formatAdDate(date, language);
  // Cricsheet records no time of day.
  if (source === 'cricsheet') return day;
  return `${day}, ${localizeDigits(toNepalTime(startsAt), language)}`;
}

export function formatStatusText({ t, language }, match, nowMs) {
  if (match.situation) return formatSituation(match.situation, match.teams, language);
  if (match.statusText || match.status !== 'upcoming') return match.statusText;
  const remainingMs = Date.parse(match.startsAt) - nowMs;
  return remainingMs > 0
    ? t('matches.startsIn', { duration: formatDuration(remainingMs) })
    : t('matches.awaitingStart');
}

/** Formats whichever of `rates.runRate` and `rates.requiredRate` is a number. */
export function formatRunRates({ t, language }, rates) {
  const names = ['runRate', 'requiredRate'].filter((name) => Number.isFinite(rates[name]));
  return joinLabels(
    names.map((name) => t(`matches.${name}`, { rate: formatNumber(rates[name], language, 2) })),
  );
}

function getFielderContext({ bowler, fielders }) {
  if (fielders.length === 0) return 'noFielder';
  return fielders[0] === bowler ? 'byBowler' : undefined;
}

export function describeDismissal({ t }, dismissal) {
  if (!dismissal) return t('matches.dismissals.not_out');
  return t(`matches.dismissals.${dismissal.kind}`, {
    context: getFielderContext(dismissal),
    bowler: dismissal.bowler,
    fielders: dismissal.fielders.join('/'),
  });
}
