// The lines above and below a story's text.
import { formatTimeAgo } from '../../i18n/relativeTime.js';
import { joinLabels } from '../../utils/joinLabels.js';

/** "National · Member’s post · Corrected" */
export function formatCategoryLine(story, t) {
  return joinLabels([
    t(`common.categories.${story.category}`),
    story.kind === 'community' && t('home.memberPost'),
    story.correctedAt && t('home.corrected'),
  ]);
}

export function formatSource(story, t) {
  if (story.kind === 'editorial') return story.sourceName;
  return t('home.communityByline', { name: story.authorName || t('home.unnamedMember') });
}

/** "Sarsarti desk · 12 min ago". Without `nowMs`, as on a share card, the time is omitted. */
export function formatByline(story, nowMs, t) {
  const source = formatSource(story, t);
  return nowMs ? `${source} · ${formatTimeAgo(story.publishedAt, nowMs)}` : source;
}
