export default {
  en: { search: 'Search in Nepali or English' },
  ne: { search: 'नेपाली वा अंग्रेजीमा खोज्नुहोस्' },
};
