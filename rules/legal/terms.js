// The Terms of Use, for the app and for /terms. Sign-in shows `highlights`.

const en = {
  title: 'Terms of Use',
  highlights: [
    'Sarsarti is for adults, 18 and over.',
    'No harassment, hate, violence, sexual content, spam or false news.',
    'Posts that break the rules are removed, and accounts can be suspended.',
  ],
  sections: [
    {
      heading: 'Who can use Sarsarti',
      text: 'Sarsarti carries news, posts by members and advertising, and is meant for people aged 18 or over. You can read without an account. By signing in you accept these terms and confirm your age.',
    },
    {
      heading: 'Your account',
      text: 'Sign in with an e-mail address or phone number that is yours, and never pass a sign-in code to anyone. Do not choose a name or photo that passes you off as another person, an organisation or our newsroom.',
    },
    {
      heading: 'What you must not post',
      text: 'We do not tolerate objectionable content or abusive members. Posts, names and photos must not contain:',
      items: [
        'Harassment, bullying or threats.',
        'Hatred or discrimination over caste, ethnicity, religion, region, nationality, gender, sexuality or disability.',
        'Violence, gore, or encouragement of crime or self-harm.',
        'Nudity or sexual content, or anything that exploits or endangers a child.',
        'False or misleading news, defamation, or a false notice of death.',
        'Spam, advertising, scams, gambling or fake offers of work abroad.',
        'Another person’s private details or photo without their consent, or their family’s for a condolence.',
        'Words or pictures that you have no right to use, or anything else against the law.',
      ],
    },
    {
      heading: 'Your posts',
      text: 'What you post stays yours, and you answer for it. Until you delete it, you allow us to store it, shorten it to fit a card, and show it with your name in the app, on its public web page and on cards that readers share.',
    },
    {
      heading: 'Review, reports and blocking',
      text: 'Every post is checked, automatically or by a moderator, before it appears. You can report a post anonymously or block its author. A post that three members report is taken down until a moderator reviews it. We may reject or remove a post, and will show you why. We may suspend an account that breaks these terms. If you think we got it wrong, write to us.',
    },
    {
      heading: 'News, rates and horoscopes',
      text: 'Stories are summaries that name their source, and a corrected story says so. Rates, prices, scores and dates can be late or wrong, so confirm them before you act on them. Horoscopes are for entertainment. Advertising is labelled “Sponsored”. We do not control the sites that stories link to.',
    },
    {
      heading: 'Leaving, and changes',
      text: 'You can delete your account at any time in Settings. Sarsarti is provided as it is, and may change or be interrupted. When these terms change, so does the date on this page.',
    },
  ],
};

const ne = {
  title: 'प्रयोगका सर्तहरू',
  highlights: [
    'सरसर्ती १८ वर्ष पुगेका वयस्कका लागि हो।',
    'दुर्व्यवहार, घृणा, हिंसा, अश्लीलता, स्प्याम र झुटा समाचार निषेध छ।',
    'नियम मिच्ने पोस्ट हटाइन्छ र खाता निलम्बन हुन सक्छ।',
  ],
  sections: [
    {
      heading: 'सरसर्ती कसले चलाउन पाउँछ',
      text: 'सरसर्तीमा समाचार, सदस्यका पोस्ट र विज्ञापन हुन्छन्। यो १८ वर्ष पुगेका व्यक्तिका लागि हो। पढ्न खाता चाहिँदैन। साइन इन गर्दा तपाईं यी सर्त स्वीकार गर्नुहुन्छ र आफ्नो उमेर पुगेको पुष्टि गर्नुहुन्छ।',
    },
    {
      heading: 'तपाईंको खाता',
      text: 'आफ्नै इमेल वा फोन नम्बरबाट साइन इन गर्नुहोस् र साइन इन कोड कसैलाई नदिनुहोस्। अरू व्यक्ति, संस्था वा हाम्रो समाचार कक्ष भएको भ्रम पार्ने नाम वा फोटो नराख्नुहोस्।',
    },
    {
      heading: 'के पोस्ट गर्न पाइँदैन',
      text: 'आपत्तिजनक सामग्री र दुर्व्यवहार हामी सहँदैनौं। पोस्ट, नाम र फोटोमा यी कुरा राख्न पाइँदैन:',
      items: [
        'दुर्व्यवहार, हेपाइ वा धम्की।',
        'जात, जातीयता, धर्म, क्षेत्र, राष्ट्रियता, लिङ्ग, यौनिकता वा अपाङ्गताका आधारमा घृणा वा भेदभाव।',
        'हिंसा, बीभत्स दृश्य, वा अपराध र आत्महानिका लागि उक्साहट।',
        'नग्न वा यौनजन्य सामग्री, वा बालबालिकाको शोषण गर्ने र उनीहरूलाई जोखिममा पार्ने कुनै पनि कुरा।',
        'झुटो वा भ्रामक समाचार, गाली बेइज्जती, वा मृत्युको झुटो सूचना।',
        'स्प्याम, विज्ञापन, ठगी, जुवा वा वैदेशिक रोजगारीको नक्कली प्रस्ताव।',
        'सहमतिबिना अरूको निजी विवरण वा फोटो। श्रद्धाञ्जलीका लागि परिवारको सहमति चाहिन्छ।',
        'आफूलाई प्रयोगको अधिकार नभएका लेख वा तस्बिर, वा कानुनविपरीतका अन्य कुरा।',
      ],
    },
    {
      heading: 'तपाईंका पोस्ट',
      text: 'तपाईंको पोस्ट तपाईंकै रहन्छ र त्यसको जिम्मेवारी पनि तपाईंकै हो। तपाईंले नमेटेसम्म त्यसलाई भण्डारण गर्न, कार्डमा अटाउने गरी छोट्याउन र तपाईंको नामसहित एप, सार्वजनिक वेब पेज र पाठकले सेयर गर्ने कार्डमा देखाउन तपाईं हामीलाई अनुमति दिनुहुन्छ।',
    },
    {
      heading: 'जाँच, उजुरी र ब्लक',
      text: 'हरेक पोस्ट देखिनुअघि स्वचालित रूपमा वा मोडरेटरबाट जाँचिन्छ। तपाईं नाम नखुलाई पोस्टको उजुरी गर्न वा लेखकलाई ब्लक गर्न सक्नुहुन्छ। तीन सदस्यले उजुरी गरेको पोस्ट मोडरेटरले नहेरुन्जेल हटाइन्छ। हामी कारण खुलाएर पोस्ट अस्वीकार गर्न वा हटाउन सक्छौं। सर्त मिच्ने खाता निलम्बन हुन सक्छ। हाम्रो निर्णय गलत लागे हामीलाई लेख्नुहोस्।',
    },
    {
      heading: 'समाचार, दर र राशिफल',
      text: 'समाचारहरू स्रोत खुलाइएका सारांश हुन्। सच्याइएको समाचारमा सो कुरा जनाइन्छ। दर, मूल्य, स्कोर र मिति ढिलो वा गलत हुन सक्छन्, त्यसैले निर्णय गर्नुअघि पुष्टि गर्नुहोस्। राशिफल मनोरञ्जनका लागि हो। विज्ञापनमा “प्रायोजित” लेखिएको हुन्छ। समाचारमा लिङ्क गरिएका साइट हाम्रो नियन्त्रणमा छैनन्।',
    },
    {
      heading: 'खाता छाड्ने र सर्त परिवर्तन',
      text: 'तपाईं जुनसुकै बेला सेटिङबाट खाता मेटाउन सक्नुहुन्छ। सरसर्ती जस्तो छ त्यस्तै रूपमा उपलब्ध छ र यो बदलिन वा रोकिन सक्छ। सर्त बदलिँदा यो पेजको मिति पनि बदलिन्छ।',
    },
  ],
};

export const TERMS = { updatedOn: '2027-01-09', en, ne };
