export const POLITICS_STORIES = [
  {
    id: 'demo-bills',
    illustrations: ['parliament'],
    title: 'Draft rules would give the public 30 days to comment on every bill',
    summary:
      'Bills would be posted online with a plain-language summary for a month before clause-by-clause debate, under draft rules now before the House. Committees would have to publish which suggestions they accepted. Lawmakers broadly support the change but disagree over an exemption for urgent legislation, which the opposition wants narrowed.',
    body: [
      'A proposed change to parliamentary procedure would open every bill to public comment for 30 days. At present, committees decide for themselves whom to consult.',
      'Comments could be filed online or on paper at any ward office, and Nepalis abroad could take part. Each committee report would carry an annex listing the main suggestions and what became of them.',
      'The dispute is over who may declare a bill urgent and skip the wait. The draft leaves that to a simple majority; an amendment would require two-thirds. A vote is expected this month.',
    ],
    sourceUrl: 'https://example.com/politics/public-comment-rules',
  },
  {
    id: 'demo-voters',
    illustrations: ['ballotBox'],
    title: 'मतदाता नामावली दर्ता गर्न टोली क्याम्पसमै पुग्ने',
    summary:
      'पहिलो पटक मतदान गर्ने युवालाई लक्षित गरेर देशभरका चार सय क्याम्पसमा मतदाता नामावली दर्ता शिविर चल्ने भएको छ। नागरिकता वा राष्ट्रिय परिचयपत्र देखाएर विद्यार्थीले त्यहीँ फोटो र औँठाछाप दिन सक्नेछन्। घरबाहिर बसेर पढ्नेले नाम लेखाउनकै लागि जिल्ला फर्कनु पर्दैन। पहिले नै दर्ता भएकाले पनि शिविरमा आफ्नो विवरण सच्याउन पाउनेछन्।',
    body: [
      'उमेर पुगेर पनि नामावलीमा नसमेटिएका युवालाई लक्षित गरी क्याम्पसमै दर्ता शिविर राख्न लागिएको छ। पढाइका लागि सहर आएका धेरै विद्यार्थी कार्यालय धाउने समय नमिलेर छुट्ने गरेका थिए।',
      'हरेक क्याम्पसमा टोली तीन दिन बस्नेछ। अनलाइन फाराम पहिल्यै भरेर आउनेको काम पाँच मिनेटमै सकिन्छ। क्याम्पस नपढ्ने वरपरका बासिन्दाले पनि सेवा लिन पाउनेछन्।',
      'नाम भने स्थायी ठेगानाकै मतदान केन्द्रमा कायम हुनेछ। बसेकै ठाउँबाट भोट हाल्न पाउनुपर्ने विद्यार्थीको माग पूरा गर्न कानुन नै संशोधन गर्नुपर्छ।',
    ],
  },
  {
    id: 'demo-budget',
    illustrations: ['villageMeeting'],
    title: 'Palpa villagers vote on their ward budget under the pipal tree',
    summary:
      'Residents of one Palpa ward chose how to spend Rs 60 lakh by open ballot, ranking 14 proposals pitched by their neighbours. A drinking water tank and a childcare room came first, while a planned view tower finished last. Women cast most of the 612 votes. Three nearby wards plan to follow.',
  },
  {
    id: 'demo-hours',
    illustrations: ['assemblyHall'],
    title: 'सांसदको हाजिरी र मत सार्वजनिक गर्ने प्रस्तावमा छलफल सुरु',
    summary:
      'कुन सांसद कति बैठकमा उपस्थित भए र कुन विधेयकमा कता मत दिए भन्ने विवरण सार्वजनिक गर्ने प्रस्तावमाथि संसद्‌मा छलफल सुरु भएको छ। गणपूरक सङ्ख्या नपुगेर बैठक पटकपटक स्थगित भएपछि सत्तापक्ष र प्रतिपक्षका युवा सांसदले संयुक्त प्रस्ताव ल्याएका हुन्। हाजिर मात्र गरेर हिँड्नेको भत्ता काट्ने बुँदामा भने दलहरूबीच सहमति जुट्न बाँकी छ।',
  },
  {
    id: 'demo-abroad',
    illustrations: ['ballotBox'],
    title: 'Mock poll in four cities will test voting from abroad',
    summary:
      'Nepalis in Doha, Kuala Lumpur, Seoul and London can take part in a practice election comparing embassy booths with postal ballots. The candidates are fictional and the results will not count. The trial will measure cost, queues and spoiled papers before lawmakers choose a method for the election law.',
    body: [
      'Voting from abroad is to get a rehearsal. Up to 5,000 volunteers in each of four cities will be assigned at random to vote in person or by post, using a ballot of made-up parties.',
      'Each method has a known weakness. Embassies can be hours from the places where people work, while shared company housing makes a postal vote hard to keep secret.',
      'Observers from the parties will follow the papers from printing to counting. Still undecided is whether overseas voters would choose a constituency member or only a party list.',
    ],
  },
  {
    id: 'demo-service',
    illustrations: ['parliament'],
    title: 'कर्मचारी सरुवा वर्षमा एक पटक मात्र गर्ने प्रस्ताव समितिबाट पारित',
    summary:
      'निजामती कर्मचारीको सरुवा वर्षमा एक पटक तोकिएको महिनामा मात्र गर्ने प्रस्ताव संसदीय समितिबाट पारित भएको छ। दुई वर्ष नपुगी सरुवा गर्नुपरे कारण लिखित रूपमा सार्वजनिक गर्नुपर्नेछ। सरकार फेरिएपिच्छे कार्यालय प्रमुख बदलिँदा विकास आयोजना र सेवा प्रवाह प्रभावित हुँदै आएको थियो। यो व्यवस्था लागू हुन अब संसद्का दुवै सदनबाट पारित हुनुपर्छ।',
    body: [
      'लामो छलफलपछि संसदीय समिति कर्मचारी सरुवालाई निश्चित तालिकामा बाँध्न सहमत भएको छ। प्रस्तावअनुसार रिक्त पदको सूची पहिल्यै प्रकाशित हुनेछ र कर्मचारीले रोजेका तीन ठाउँ अनलाइनबाट भर्न पाउनेछन्।',
      'दुर्गममा अवधि पूरा गरेकाले अर्को सरुवामा प्राथमिकता पाउनेछन्। पति र पत्नी दुवै सेवामा भए सकेसम्म एउटै जिल्लामा खटाइनेछ। गम्भीर बिरामी र विपद्को अवस्थामा भने तालिका लागू हुने छैन।',
      'स्थानीय तहका प्रशासकीय प्रमुख कसले खटाउने भन्ने विषयमा दुई सदस्यले फरक मत राखेका छन्। त्यसबारे सदनमै थप छलफल हुनेछ।',
    ],
  },
  {
    id: 'demo-answers',
    illustrations: ['assemblyHall'],
    title: 'Provincial assembly tries a question hour written by citizens',
    summary:
      'Ministers in Gandaki spent an hour answering ten questions drawn by lot from more than 2,000 sent in by residents. Unfinished roads, hospital staffing and crop-raiding monkeys topped the list. Each answer was limited to three minutes, and every promised deadline will be read out again at next month’s sitting.',
  },
  {
    id: 'demo-hearing',
    illustrations: ['villageMeeting'],
    title: 'चौतारीमै सार्वजनिक सुनुवाइ, जनप्रतिनिधिले बुझाए खर्चको हिसाब',
    summary:
      'खोटाङको एउटा गाउँपालिकाले सभाहल छाडेर टोलटोलका चौतारीमा सार्वजनिक सुनुवाइ गर्न थालेको छ। जनप्रतिनिधिले हरेक योजनाको बजेट र खर्च पढेर सुनाएपछि गाउँलेले सीधै प्रश्न सोध्न पाउँछन्। पहिलो सुनुवाइमै कागजमा सकिएको खानेपानी योजनाका ६ वटा धारा बन्नै बाँकी रहेको खुल्यो। काम पूरा नभएसम्म त्यसको अन्तिम भुक्तानी रोक्ने निर्णय त्यहीँ गरिएको छ।',
  },
  {
    id: 'demo-donors',
    illustrations: ['parliament'],
    title: 'Campaign finance bill would put large donations online within a week',
    summary:
      'Candidates would have to run their campaigns through one bank account and disclose any gift above Rs 25,000 within seven days, under a bill registered in Parliament. Paid social media posts would count towards spending limits. Smaller parties back the plan but want free bookkeeping help for first-time candidates.',
  },
  {
    id: 'demo-language',
    illustrations: [],
    title: 'प्रदेशका सूचना मातृभाषामा पनि निकाल्नुपर्ने विधेयक दर्ता',
    summary:
      'सरकारी सूचना र फाराम नेपालीसँगै थारू र अवधी भाषामा पनि उपलब्ध गराउनुपर्ने विधेयक लुम्बिनी प्रदेशसभामा दर्ता भएको छ। विधेयक पारित भए सेवाग्राहीले आफ्नै मातृभाषामा निवेदन दिन पाउनेछन्। अस्पताल र मालपोतजस्ता धेरै भिड हुने कार्यालयमा दोभासे राखिनेछ। संशोधन प्रस्ताव हाल्न सदस्यहरूलाई एक साताको समय दिइएको छ, त्यसपछि समितिमा दफावार छलफल हुनेछ।',
  },
];
