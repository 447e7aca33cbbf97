export const CATEGORY_NAMES = {
  en: {
    all: 'All',
    national: 'National',
    international: 'International',
    politics: 'Politics',
    sports: 'Sports',
    photography: 'Photography',
    world: 'World',
    community: 'Community',
  },
  ne: {
    all: 'सबै',
    national: 'राष्ट्रिय',
    international: 'अन्तर्राष्ट्रिय',
    politics: 'राजनीति',
    sports: 'खेलकुद',
    photography: 'तस्बिर',
    world: 'विश्व',
    community: 'समुदाय',
  },
};
