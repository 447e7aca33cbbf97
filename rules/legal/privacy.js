// The Privacy Policy, for the app and for /privacy. Update it when backend/prisma/schema stores
// anything new about a reader.

const en = {
  title: 'Privacy Policy',
  highlights: [
    'You can read Sarsarti without an account.',
    'Other readers never see your e-mail address or phone number.',
    'We do not ask for your location or contacts, and we do not sell your data.',
  ],
  sections: [
    {
      heading: 'When you read as a guest',
      text: 'The app sends us an identifier that your phone gives it. It is not your phone number or an advertising ID. With it we store:',
      items: [
        'Your poll votes, so that each phone votes once.',
        'The dates on which you finished the daily pack, for your streak.',
        'Your theme and language, the notification topics you chose and, if your phone has one, its notification token.',
      ],
    },
    {
      heading: 'When you sign in',
      text: 'Those records move to your account, and we also store:',
      items: [
        'Your e-mail address or phone number, your name and your photo if you add one.',
        'When you joined and accepted the Terms, your open sessions and their phones, and whether the account is suspended.',
        'Your reactions, saved stories and blocked accounts.',
        'Your posts, their pictures and the decisions made about them. Location and camera details are removed from pictures.',
        'Your reports, under a scrambled code instead of your name. Neither the author nor a moderator sees who reported.',
      ],
    },
    {
      heading: 'What stays on your phone',
      text: 'Stories and rates kept for offline reading, drafts, recent searches, your horoscope sign and a guest’s saved stories are stored only on your phone. We keep no record of which stories you read or what you search for. The app sees only the photos that you pick.',
    },
    {
      heading: 'Who can see it',
      text: 'Anyone can see a published post with your name, in the app and on the web. Reactions and votes are shown only as totals. Our staff see what they need to review posts and manage accounts. The services that deliver sign-in codes and notifications receive the address or token to deliver to. A site that you open from a story or an advertisement has its own policy.',
    },
    {
      heading: 'Security',
      text: 'Sign-in codes are stored scrambled and expire after ten minutes. To stop abuse we count requests for about a day by account, by phone and by a scrambled form of your address and IP address. Sarsarti’s logs contain no addresses, IP addresses or searches. Our web pages set no cookies.',
    },
    {
      heading: 'Deleting your account',
      text: 'We keep your data until you delete your account, in Settings or on our website. You are signed out everywhere and your posts are hidden at once. Your account, posts, pictures, reactions, saved stories, votes, streak and blocks are erased within 30 days. Reports that you made stay, without your notes or anything that leads back to you. So does the fact that a phone voted in a poll, without the choice. If your account is suspended when you delete it, we keep a scrambled form of your e-mail address or phone number for one year, only so that a new account with it starts suspended too. To get a copy of your data, or to have a guest’s records erased, write to us.',
    },
  ],
};

const ne = {
  title: 'गोपनीयता नीति',
  highlights: [
    'सरसर्ती पढ्न खाता चाहिँदैन।',
    'तपाईंको इमेल वा फोन नम्बर अरू पाठकले कहिल्यै देख्दैनन्।',
    'हामी तपाईंको लोकेसन वा सम्पर्क सूची माग्दैनौं, र तपाईंको विवरण बेच्दैनौं।',
  ],
  sections: [
    {
      heading: 'साइन इन नगरी पढ्दा',
      text: 'तपाईंको फोनले एपलाई दिने एउटा पहिचान सङ्केत हामीकहाँ आउँछ। यो तपाईंको फोन नम्बर वा विज्ञापन आईडी होइन। यससँग हामी यी कुरा राख्छौं:',
      items: [
        'एउटा फोनबाट एक मत मात्र खसोस् भनेर तपाईंले दिएका मत।',
        'लगातार पढेका दिन गन्न, तपाईंले दैनिक प्याक सकेका मिति।',
        'तपाईंले रोजेको थिम, भाषा, सूचनाका विषय र, फोनमा भए, सूचना पठाउने टोकन।',
      ],
    },
    {
      heading: 'साइन इन गरेपछि',
      text: 'ती विवरण तपाईंको खातामा सर्छन्, र हामी यी कुरा पनि राख्छौं:',
      items: [
        'तपाईंको इमेल वा फोन नम्बर, नाम र राख्नुभएको भए फोटो।',
        'खाता खोलेको र सर्त स्वीकारेको समय, चालु साइन इन तथा ती गरिएका फोन, र खाता निलम्बित छ कि छैन।',
        'तपाईंका प्रतिक्रिया, सेभ गरेका समाचार र ब्लक गरेका खाता।',
        'तपाईंका पोस्ट, तिनका तस्बिर र तीबारे भएका निर्णय। तस्बिरबाट लोकेसन र क्यामेराको विवरण हटाइन्छ।',
        'तपाईंका उजुरी, नामको सट्टा गोप्य सङ्केतसहित। उजुरी कसले गर्‍यो भन्ने लेखक वा मोडरेटर कसैले देख्दैनन्।',
      ],
    },
    {
      heading: 'फोनमै रहने कुरा',
      text: 'अफलाइन पढ्न राखिएका समाचार र दर, ड्राफ्ट, पछिल्ला खोज, तपाईंको राशि र साइन इन नगरी सेभ गरेका समाचार तपाईंको फोनमा मात्र राखिन्छन्। तपाईंले कुन समाचार पढ्नुभयो वा के खोज्नुभयो भन्ने अभिलेख हामी राख्दैनौं। एपले तपाईंले छानेका फोटो मात्र देख्छ।',
    },
    {
      heading: 'कसले देख्न सक्छ',
      text: 'प्रकाशित पोस्ट तपाईंको नामसहित एप र वेबमा जोकोहीले देख्न सक्छ। प्रतिक्रिया र मतको जम्मा सङ्ख्या मात्र देखाइन्छ। हाम्रा कर्मचारीले पोस्ट जाँच्न र खाता व्यवस्थापन गर्न चाहिने विवरण देख्छन्। साइन इन कोड र सूचना पुर्‍याउने सेवाले पुर्‍याउनुपर्ने ठेगाना वा टोकन पाउँछन्। समाचार वा विज्ञापनबाट खोलिने साइटको आफ्नै नीति हुन्छ।',
    },
    {
      heading: 'सुरक्षा',
      text: 'साइन इन कोड पढ्न नमिल्ने रूपमा राखिन्छ र दस मिनेटपछि चल्दैन। दुरुपयोग रोक्न हामी खाता, फोन, र ठेगाना तथा आईपी ठेगानाको गोप्य सङ्केतका आधारमा करिब एक दिनसम्म अनुरोध गन्छौं। सरसर्तीको लगमा ठेगाना, आईपी ठेगाना वा खोज हुँदैनन्। हाम्रा वेब पेजले कुकी राख्दैनन्।',
    },
    {
      heading: 'खाता मेटाउँदा',
      text: 'तपाईंले सेटिङ वा हाम्रो वेबसाइटबाट खाता नमेटाएसम्म हामी तपाईंको विवरण राख्छौं। मेटाउनासाथ सबै फोनबाट साइन आउट हुन्छ र तपाईंका पोस्ट देखिन छाड्छन्। खाता, पोस्ट, तस्बिर, प्रतिक्रिया, सेभ गरेका समाचार, मत, लगातार पढेका दिन र ब्लक ३० दिनभित्र मेटिन्छन्। तपाईंले गरेका उजुरी भने तपाईंको टिप्पणी र पहिचानबिना रहन्छन्। कुन फोनबाट मत खसेको थियो भन्ने पनि रहन्छ, के रोजिएको थियो भन्ने रहँदैन। निलम्बित खाता मेटाउनुभयो भने, उही इमेल वा फोन नम्बरबाट खोलिने नयाँ खाता पनि निलम्बित रहोस् भनेर मात्र हामी त्यसको गोप्य सङ्केत एक वर्षसम्म राख्छौं। आफ्नो विवरणको प्रति लिन वा साइन इन नगरी बनेका अभिलेख मेटाउन हामीलाई लेख्नुहोस्।',
    },
  ],
};

export const PRIVACY_POLICY = { updatedOn: '2027-01-09', en, ne };
