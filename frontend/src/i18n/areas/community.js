export default {
  en: {
    memorialHeading: 'In loving memory',
    aged: 'Aged {{age}}',
    congratulationsHeadings: {
      achievement: 'Congratulations on your achievement',
      wedding: 'Congratulations on your wedding',
      milestone: 'Congratulations on this milestone',
      other: 'Congratulations',
    },
    errors: { photo_unreadable: 'That photo could not be opened. Choose a JPEG or PNG.' },
  },
  ne: {
    memorialHeading: 'हार्दिक श्रद्धाञ्जली',
    aged: '{{age}} वर्ष',
    congratulationsHeadings: {
      achievement: 'सफलताका लागि हार्दिक बधाई',
      wedding: 'शुभविवाहको हार्दिक बधाई',
      milestone: 'विशेष अवसरमा हार्दिक बधाई',
      other: 'हार्दिक बधाई तथा शुभकामना',
    },
    errors: { photo_unreadable: 'यो तस्बिर खुलेन। JPEG वा PNG तस्बिर छान्नुहोस्।' },
  },
};
