// Fictional community posts, each by its own demo member. One with `isApproved` is published.
export const DEMO_POSTS = [
  {
    author: { address: 'sabina@sarsarti.test', displayName: 'Sabina Gurung' },
    ageMinutes: 45,
    isApproved: true,
    illustration: 'graduation',
    type: 'congratulations',
    fields: {
      name: 'Dr Anjali Gurung',
      occasion: 'achievement',
      message:
        'From a two-hour walk to school to a degree in medicine. You are the first doctor from our village, and all of Lamjung is proud of you.',
    },
  },
  {
    author: { address: 'prakash@sarsarti.test', displayName: 'Prakash Sharma' },
    ageMinutes: 100,
    isApproved: true,
    illustration: 'elderPortrait',
    type: 'condolence',
    fields: {
      name: 'Hari Prasad Sharma',
      age: 82,
      place: 'Tansen, Palpa',
      message:
        'He taught mathematics for forty years and never turned a student from his door. Our family thanks everyone who has come to sit with us.',
    },
  },
  {
    author: { address: 'ramesh@sarsarti.test', displayName: 'रमेश तामाङ' },
    ageMinutes: 190,
    isApproved: true,
    illustration: 'school',
    type: 'brief_news',
    category: 'national',
    fields: {
      title: 'पूर्वविद्यार्थी मिलेर गाउँको विद्यालयमा पुस्तकालय खोले',
      summary:
        'नुवाकोटको हाम्रो विद्यालयमा पूर्वविद्यार्थीले जुटाएका दुई हजार किताबसहित पुस्तकालय खुलेको छ। शनिबार बिहान गाउँका सबैले किताब लैजान पाउँछन्।',
    },
  },
  {
    author: { address: 'mina@sarsarti.test', displayName: 'मीना श्रेष्ठ' },
    ageMinutes: 320,
    isApproved: true,
    illustration: 'wedding',
    type: 'congratulations',
    fields: {
      name: 'सुजन र प्रतिमा',
      occasion: 'wedding',
      message:
        'नयाँ जीवनको सुरुआतमा दुवै जनालाई धेरै धेरै बधाई। तपाईंहरूको दाम्पत्य जीवन सधैं हाँसो र मायाले भरिएको होस्।',
    },
  },
  {
    author: { address: 'dipak@sarsarti.test', displayName: 'Dipak Karki' },
    ageMinutes: 150,
    isApproved: true,
    reports: [
      { reason: 'misinformation', note: 'I crossed it this morning. It is open.' },
      { reason: 'misinformation' },
      { reason: 'misinformation', note: 'The ward office has announced nothing.' },
    ],
    illustration: 'suspensionBridge',
    type: 'brief_news',
    category: 'community',
    fields: {
      title: 'Our footbridge is closing for a whole year',
      summary:
        'I heard at the tea shop that the bridge closes tomorrow and will not reopen until next winter. Tell everyone you know.',
    },
  },
  {
    author: { address: 'gita@sarsarti.test', displayName: 'गीता अधिकारी' },
    ageMinutes: 25,
    illustration: 'elderPortrait',
    type: 'condolence',
    fields: {
      name: 'टेकबहादुर अधिकारी',
      age: 88,
      place: 'बेसीसहर, लमजुङ',
      message:
        'हाम्रा पूजनीय हजुरबुबा अब हामीमाझ रहनुभएन। उहाँको माया र अर्ती सधैं हामीसँग रहनेछ। दिवंगत आत्माको चिरशान्तिको कामना गर्छौं।',
    },
  },
  {
    author: { address: 'offers@sarsarti.test', displayName: 'Quick Jobs' },
    ageMinutes: 70,
    illustration: 'gulfSkyline',
    type: 'brief_news',
    category: 'international',
    fields: {
      title: 'Guaranteed visa in seven days, no interview',
      summary:
        'Only a few seats are left. Send your passport and a deposit today at www.example.com to reserve yours.',
    },
  },
  {
    author: { address: 'nima@sarsarti.test', displayName: 'Nima Sherpa' },
    ageMinutes: 12,
    illustration: 'volleyball',
    type: 'brief_news',
    category: 'sports',
    fields: {
      title: 'Ward 4 women win the winter volleyball cup',
      summary:
        'They came back from two sets down in front of the whole bazaar. The prize money will buy a new net for the school.',
    },
  },
];
