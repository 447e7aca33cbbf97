export default {
  en: { title: 'Share', action: 'Share this card', tagline: 'Nepal’s news in 60 words' },
  ne: { title: 'सेयर', action: 'यो कार्ड सेयर गर्नुहोस्', tagline: '६० शब्दमा नेपालको समाचार' },
};
