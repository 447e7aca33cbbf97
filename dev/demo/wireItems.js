// The items of the stand-in news feed. As in real feeds, teasers open with a dateline and are cut off.
export const DEMO_WIRE_ITEMS = [
  {
    title: 'Trekkers’ huts on the Manaslu trail get a shared weather radio',
    teaser:
      'GORKHA: Eleven lodges below the Larkya pass now receive one forecast each evening over a solar-powered radio link. Guides used to rely on word from groups coming down the other side. The lodge owners paid for the sets themselves and will take turns to',
    section: 'National',
    illustration: 'himalaya',
  },
  {
    title: 'पाँचथरका चिया किसानले खोले आफ्नै प्रशोधन केन्द्र',
    teaser:
      'फिदिम । पाँचथरका १८० साना किसान मिलेर चिया प्रशोधन केन्द्र खोलेका छन् । अब हरियो पत्ती बेच्न पाँच घण्टा टाढा लैजानुपर्दैन । केन्द्रले दैनिक दुई हजार किलो पत्ती प्रशोधन गर्न सक्छ । पहिलो सिजनको उत्पादन',
    section: 'अर्थ',
    illustration: 'teaGarden',
  },
  {
    title: 'Schoolgirl opener carries her bat as Madhesh reach the semi-final',
    teaser:
      'JANAKPUR: A 16-year-old opener made 74 not out as Madhesh chased 131 with an over to spare in the women’s provincial cup. She had never played on a turf pitch before this week. Madhesh meet Koshi on',
    section: 'Cricket',
    illustration: 'cricket',
  },
  {
    title: 'संसदीय समितिका बैठक साङ्केतिक भाषामा पनि प्रसारण हुने',
    teaser:
      'काठमाडौं । संसदीय समितिका बैठकको प्रत्यक्ष प्रसारणमा साङ्केतिक भाषाका दोभासे राखिने भएको छ । सुरुमा तीन समितिमा यसको परीक्षण हुनेछ । बैठकको लिखित सार पनि सोही दिन सार्वजनिक गरिनेछ । यसका लागि छ जना',
    section: 'राजनीति',
    illustration: 'parliament',
  },
  {
    title: 'Night shelter opens for workers waiting on early flights to the Gulf',
    teaser:
      'KATHMANDU: Migrant workers with a dawn departure can now sleep in a free 120-bed shelter ten minutes from the airport. A ticket and a labour permit are all that is needed. A help desk checks contracts and',
    section: 'Diaspora',
    illustration: 'airport',
  },
  {
    title: 'बेगनास तालमा यस वर्ष २८ प्रजातिका पाहुना चरा भेटिए',
    teaser:
      'पोखरा । हिउँदे गणनामा बेगनास तालमा २८ प्रजातिका आगन्तुक चरा भेटिएका छन्। यो गत वर्षभन्दा पाँच प्रजाति बढी हो। तालको उत्तरी किनारमा डुङ्गा चलाउन रोकेपछि चरा बढेको स्वयंसेवकहरूको अनुमान छ। गणनामा सहभागी',
    section: 'समाज',
    illustration: 'lake',
  },
  {
    title: 'Cargo ship with folding sails completes its first Atlantic crossing',
    teaser:
      'LISBON: A freighter fitted with four rigid sails has crossed the Atlantic on a third less fuel than usual. The sails fold flat for bridges and cranes. Its owners plan to refit',
    section: 'World',
    illustration: 'cargoPort',
  },
  {
    title: 'तस्बिरमा: पनौतीको पुरानो बजारमा हिउँदको बिहान',
    teaser:
      'पनौती । कुहिरो हट्दै जाँदा पनौतीका पाटी र चोकमा घाम ताप्नेको भीड लाग्छ । मन्दिर जाने, दूध पुर्‍याउने र पसल खोल्नेहरूको बिहानी यी तस्बिरमा समेटिएको छ । त्रिवेणी घाटबाट सुरु भएको',
    section: 'फोटो',
    illustration: 'pagodaSquare',
  },
  {
    title: 'One travel card now works on every city bus in Bharatpur',
    teaser:
      'CHITWAN: Bharatpur’s four bus operators have agreed to accept a single prepaid card. Students and older passengers get their discount without showing papers. Cards can be topped up at',
    section: 'National',
    illustration: 'electricBus',
  },
  {
    title: 'म्याग्दीलाई हराउँदै डोल्पा पहिलो पटक विद्यालय भलिबलको फाइनलमा',
    teaser:
      'बेनी । डोल्पाको छात्रा टोली राष्ट्रिय विद्यालय भलिबलको फाइनलमा पुगेको छ । उसले घरेलु टोली म्याग्दीलाई ३–१ को सेटमा हरायो । टोली प्रतियोगिता खेल्न तीन दिनको यात्रा गरेर आएको थियो । उपाधिका लागि',
    section: 'खेलकुद',
    illustration: 'volleyball',
  },
  {
    title: 'Public libraries in twelve towns will stay open until nine',
    teaser:
      'BUTWAL: Twelve municipal libraries are extending their hours for the examination season. Reading rooms will be heated and free to enter. If attendance holds, the',
    section: 'National',
  },
  {
    title: 'बाजुराका तीन तुइनको ठाउँमा बने झोलुङ्गे पुल',
    teaser:
      'मार्तडी । बाजुराको बुढीगङ्गा नदीमा रहेका तीन तुइन हटाएर झोलुङ्गे पुल बनाइएको छ । यसबाट करिब नौ सय परिवारलाई विद्यालय, बजार र स्वास्थ्य चौकी पुग्न सजिलो भएको छ । पुलको मर्मतका लागि',
    section: 'समाज',
    illustration: 'suspensionBridge',
  },
];
