// The lines above and below a story's text.
import { formatTimeAgo } from '../../i18n/relativeTime.js';

/** "National · Member’s post · Corrected" */
export function formatCategoryLine(story, t) {
  return [
    t(`common.categories.${story.category}`),
    story.kind === 'community' && t('home.memberPost'),
    story.correctedAt && t('home.corrected'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "Sarsarti desk · 12 min ago" */
export function formatByline(story, nowMs, t) {
  const source =
    story.kind === 'community'
      ? t('home.communityByline', { name: story.authorName || t('home.unnamedMember') })
      : story.sourceName;
  return `${source} · ${formatTimeAgo(story.publishedAt, nowMs)}`;
}
