export default {
  en: {
    title: 'Notifications',
    topics: { breaking: 'Breaking news', pack: 'Daily pack', matches: 'Match alerts' },
    permissionDenied:
      'Notifications are turned off for Sarsarti on this phone, so alerts arrive only while the app is open.',
    openSystemSettings: 'Open system settings',
    emptyTitle: 'No notifications yet',
    emptyMessage: 'Breaking news, the daily pack and match alerts appear here.',
    chooseTopics: 'Choose topics',
  },
  ne: {
    title: 'सूचनाहरू',
    topics: { breaking: 'ब्रेकिङ न्युज', pack: 'दैनिक प्याक', matches: 'खेलका सूचना' },
    permissionDenied: 'यो फोनमा सरसर्तीका सूचना बन्द छन्। त्यसैले एप खुला हुँदा मात्र सूचना आउँछ।',
    openSystemSettings: 'फोनको सेटिङ खोल्नुहोस्',
    emptyTitle: 'अहिलेसम्म कुनै सूचना छैन',
    emptyMessage: 'ब्रेकिङ न्युज, दैनिक प्याक र खेलका सूचना यहाँ देखिन्छन्।',
    chooseTopics: 'विषय छान्नुहोस्',
  },
};
