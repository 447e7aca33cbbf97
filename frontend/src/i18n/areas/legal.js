export default {
  en: {
    about: 'About Sarsarti',
    contact: 'Contact the publisher',
    noMailApp: 'No mail app was found. Write to {{email}}.',
  },
  ne: {
    about: 'सरसर्तीबारे',
    contact: 'प्रकाशकलाई सम्पर्क',
    noMailApp: 'इमेल एप भेटिएन। {{email}} मा लेख्नुहोस्।',
  },
};
