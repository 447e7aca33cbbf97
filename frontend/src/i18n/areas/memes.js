export default {
  en: {
    title: 'Memes',
    tagline: 'A quick laugh',
    newToday: '{{count}} new today',
    manyNewToday: '{{count}}+ new today',
    shareMessage: 'Shared from Sarsarti',
    emptyTitle: 'No memes yet',
    emptyMessage: 'Check back later for something to smile at.',
  },
  ne: {
    title: 'मिम',
    tagline: 'एकछिन हाँसौं',
    newToday: 'आज {{count}} नयाँ',
    manyNewToday: 'आज {{count}}+ नयाँ',
    shareMessage: 'सरसर्तीबाट',
    emptyTitle: 'अहिलेसम्म कुनै मिम छैन',
    emptyMessage: 'रमाइला मिमका लागि पछि फेरि हेर्नुहोस्।',
  },
};
