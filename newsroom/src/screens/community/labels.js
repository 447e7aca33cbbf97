// The wording of the moderation and members screens.
import { formatAdDate } from '@sarsarti/rules/dateFormats.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, toNepalDate } from '@sarsarti/rules/nepalTime.js';

export const TYPE_LABELS = {
  condolence: 'Condolence',
  congratulations: 'Congratulations',
  brief_news: 'Brief news',
};

export const REASON_LABELS = {
  spam: 'Spam',
  harassment: 'Harassment',
  hate: 'Hate speech',
  violence: 'Violence',
  misinformation: 'Misinformation',
  photo: 'Photo',
  other: 'Other',
};

export const FLAG_BADGES = {
  listed_word: { label: 'Listed words', color: 'red' },
  link: { label: 'Contains a link', color: 'red' },
  repeat: { label: 'Repeats an earlier post', color: 'flame' },
  posting_rate: { label: 'Many posts in an hour', color: 'flame' },
  author_suspended: { label: 'Author was suspended', color: 'red' },
  resubmission: { label: 'Resubmitted', color: 'flame' },
  condolence: { label: 'Announces a death', color: 'secondary' },
  first_post: { label: 'No published post yet', color: 'secondary' },
};

const STATUS_BADGES = {
  pending: { label: 'Pending', color: 'secondary' },
  published: { label: 'Published', color: 'green' },
  rejected: { label: 'Rejected', color: 'red' },
  removed: { label: 'Removed', color: 'red' },
};
const REPORTED_BADGES = {
  published: { label: 'Reported', color: 'flame' },
  removed: { label: 'Hidden by reports', color: 'red' },
};

export const getStatusBadge = ({ status, queuedAt }) =>
  (queuedAt && REPORTED_BADGES[status]) ?? STATUS_BADGES[status];

export const formatMemberName = (member) => member.displayName || 'Unnamed member';
export const formatJoinDate = (member) =>
  `Joined ${formatAdDate(toNepalDate(member.createdAt), 'en')}`;

export function formatHistory({ history }) {
  const parts = Object.entries(history)
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${count}\u00a0${outcome}`);
  return parts.join(' · ') || 'No posts';
}

export function formatWaitingTime(queuedAt, nowMs) {
  const durationMs = nowMs - Date.parse(queuedAt);
  if (durationMs >= DAY_MS) return `${Math.floor(durationMs / DAY_MS)} d`;
  if (durationMs >= HOUR_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
}
