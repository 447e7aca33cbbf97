// The page behind a story's short link, with the Open Graph tags that messaging apps unfurl.
import { z } from 'zod';
import { formatAdDate } from '@sarsarti/rules/dateFormats.js';
import { getRenditionUrl } from '@sarsarti/rules/images.js';
import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { splitParagraphs } from '@sarsarti/rules/text.js';
import { findVisibleStoriesByIds } from '../../lib/stories/visibleStories.js';
import { sendPage } from './layout.js';

const TEXT = {
  en: {
    openApp: 'Open in Sarsarti',
    readAtSource: 'Read at the source',
    corrected: 'This story was corrected.',
    communityPost: 'Community post',
    photo: 'Photo',
    titlePrefixes: { condolence: 'In loving memory: ', congratulations: 'Congratulations: ' },
  },
  ne: {
    openApp: 'सरसर्तीमा खोल्नुहोस्',
    readAtSource: 'स्रोतमा पढ्नुहोस्',
    corrected: 'यो समाचार सच्याइएको छ।',
    communityPost: 'सामुदायिक पोस्ट',
    photo: 'तस्बिर',
    titlePrefixes: { condolence: 'हार्दिक श्रद्धाञ्जली: ', congratulations: 'हार्दिक बधाई: ' },
  },
};

const UNAVAILABLE_PAGE = {
  template: 'storyUnavailable',
  title: 'No longer available',
  language: 'en',
  status: 404,
};

function buildStoryPage(story, publicUrl) {
  const text = TEXT[story.language];
  const title = `${text.titlePrefixes[story.postType] ?? ''}${story.title}`;
  const [imageUrl] = story.imageUrls;
  const bylineParts = [
    story.kind === 'community' ? text.communityPost : story.sourceName,
    story.authorName,
    formatAdDate(toNepalDate(story.publishedAt), story.language),
    story.photoCredit && `${text.photo}: ${story.photoCredit}`,
  ];
  return {
    template: 'story',
    title,
    language: story.language,
    metaProperties: {
      'og:type': 'article',
      'og:site_name': 'Sarsarti',
      'og:url': `${publicUrl}/s/${story.id}`,
      'og:title': title,
      'og:description': story.summary,
      // The JPEG rendition, because not every messaging app unfurls WebP.
      'og:image': imageUrl,
      'twitter:card': imageUrl ? 'summary_large_image' : 'summary',
    },
    data: {
      story,
      text,
      title,
      byline: bylineParts.filter(Boolean).join(' · '),
      paragraphs: [story.summary, ...splitParagraphs(story.body ?? '')],
      imageUrl: imageUrl && getRenditionUrl(imageUrl, 'card'),
      appUrl: `sarsarti://s/${story.id}`,
    },
  };
}

export const storyPageRoutes = [
  {
    method: 'get',
    path: '/s/:id',
    summary: 'Show the public page of a story',
    permission: 'anonymous',
    // A link copied from a message often ends in the sentence's punctuation.
    params: z.object({ id: z.string().overwrite((id) => /^[\w-]*/.exec(id)[0]) }),
    contentType: 'text/html',
    async handle(services, { params, response }) {
      const [story] = await findVisibleStoriesByIds(services, { viewer: null, ids: [params.id] });
      sendPage(
        response,
        story ? buildStoryPage(story, services.settings.publicUrl) : UNAVAILABLE_PAGE,
      );
    },
  },
];
