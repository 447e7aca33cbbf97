import { mdiChartLine, mdiRss } from '@mdi/js';

export const SOURCE_KINDS = {
  feed: {
    label: 'News feed',
    icon: mdiRss,
    nameHint: 'Readers see it under each story.',
    addressHint: 'An RSS or Atom feed whose text and pictures you may use.',
  },
  rates: {
    label: 'Rates',
    icon: mdiChartLine,
    nameHint: 'Only staff see it.',
    addressHint:
      'In the format of Nepal Rastra Bank, the gold dealers’ federation or Nepal Oil Corporation.',
  },
};
