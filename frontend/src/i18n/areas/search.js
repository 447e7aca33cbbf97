export default {
  en: {
    hintTitle: 'Find any story',
    hintMessage:
      'Type at least {{minLength}} characters. Roman Nepali works too: “sarkar” finds सरकार.',
    clearText: 'Clear search',
    recent: 'Recent searches',
    clearRecent: 'Clear all',
    removeRecent: 'Remove {{text}}',
    emptyTitle: 'No stories match',
    emptyMessage: 'Try fewer words or another spelling.',
    searchAll: 'Search all categories',
  },
  ne: {
    hintTitle: 'समाचार खोज्नुहोस्',
    hintMessage: 'कम्तीमा {{minLength}} अक्षर लेख्नुहोस्। रोमनमा लेखे पनि हुन्छ: “sarkar” लेख्दा सरकार भेटिन्छ।',
    clearText: 'लेखेको मेटाउनुहोस्',
    recent: 'पछिल्ला खोजी',
    clearRecent: 'सबै हटाउनुहोस्',
    removeRecent: '{{text}} हटाउनुहोस्',
    emptyTitle: 'मिल्ने समाचार भेटिएन',
    emptyMessage: 'थोरै शब्द वा अर्को हिज्जेले खोजेर हेर्नुहोस्।',
    searchAll: 'सबै विषयमा खोज्नुहोस्',
  },
};
