export const SPORTS_STORIES = [
  {
    id: 'demo-chase',
    illustrations: ['cricket'],
    title: 'Last-ball six at Kirtipur gives Karnali a first under-19 title',
    summary:
      'Needing five from the final delivery, Karnali’s 17-year-old wicketkeeper cleared long-on to beat Bagmati by three wickets. Her unbeaten 64 from 41 balls rescued a chase of 138 that had slipped to 52 for five. The squad, who practise on a matting pitch in Surkhet, had never before reached the women’s final.',
    body: [
      'Karnali are the women’s under-19 champions after the closest final the tournament has seen. Bagmati made 137 for six and looked safe when their spinners took five wickets inside ten overs.',
      'A stand of 61 for the sixth wicket brought the target within reach. Fourteen were needed from the last over and five from the last ball, a full toss that landed among the spectators on the grass bank.',
      'Four of the side have been called to a national training camp. The team travels home by night bus, with a seat booked for the trophy.',
    ],
  },
  {
    id: 'demo-spike',
    illustrations: ['volleyball'],
    title: 'दुई सेटले पछि परेको गण्डकीलाई महिला भलिबलको उपाधि',
    summary:
      'सुरुका दुई सेट गुमाएर पनि गण्डकीले अन्तरप्रदेश महिला भलिबलको उपाधि जितेको छ। पोखरामा भएको फाइनलमा उसले कोशीलाई ३–२ को सेटमा हरायो। निर्णायक सेट १६–१४ मा टुङ्गिँदा कोर्टवरिपरि उभिएका हजारौँ दर्शक मैदानमै पसेर नाचेका थिए। फाइनलमा एक्लै २४ अङ्क जोडेकी म्याग्दीकी १९ वर्षीया स्पाइकर प्रतियोगिताकै उत्कृष्ट खेलाडी घोषित भइन्।',
    body: [
      'अढाई घण्टा चलेको फाइनलमा कोशीलाई हराउँदै गण्डकी अन्तरप्रदेश महिला भलिबलको च्याम्पियन बनेको छ। कोशीले बलियो सर्भिसको भरमा पहिलो सेट २५–१९ र दोस्रो सेट २५–२२ ले जितेको थियो।',
      'तेस्रो सेटमा सेटर फेरेपछि गण्डकी लयमा फर्कियो। उसले लगातार दुई सेट २५–२० र २५–२३ ले आफ्नो पक्षमा पार्‍यो। निर्णायक सेटमा एक म्याच प्वाइन्ट जोगाएको घरेलु टोलीले लगातार दुई ब्लकबाट खेल टुङ्ग्यायो।',
      'विजेताले ट्रफीसँगै पाँच लाख रुपैयाँ पायो। लुम्बिनीलाई सोझो सेटमा हराएको बागमती तेस्रो भयो।',
    ],
  },
  {
    id: 'demo-skyrace',
    illustrations: ['trailRun'],
    title: 'Former porter from Jumla breaks the course record in a 50 km mountain race',
    summary:
      'A 23-year-old who carried trekkers’ loads until last year has won a 50-kilometre race above Langtang in six hours and 12 minutes, taking 19 minutes off the women’s record. She led from the first climb and finished fourth overall. The win earns her a funded entry to a race in the Alps.',
    sourceUrl: 'https://example.com/sports/langtang-mountain-race',
  },
  {
    id: 'demo-final',
    illustrations: ['football'],
    title: 'इन्जुरी समयको गोलले धरान महिला लिगको फाइनलमा',
    summary:
      'इन्जुरी समयमा गरेको गोलको मदतले धरान महिला फुटबल लिगको फाइनलमा पुगेको छ। दशरथ रङ्गशालामा फ्लडलाइटमुनि भएको सेमिफाइनलमा उसले बुटवललाई २–१ ले हरायो। पहिलो हाफमा पछि परेको धरानले ७०औँ मिनेटमा बराबरी गरेको थियो। वैकल्पिक खेलाडीका रूपमा मैदान छिरेकी फरवार्डले बक्सबाहिरबाट निर्णायक गोल गरिन्। उपाधिका लागि धरानले अर्को साता ललितपुरसँग खेल्नेछ।',
  },
  {
    id: 'demo-gliders',
    illustrations: ['paragliding'],
    title: 'Syangja pilot wins paragliding accuracy cup by three centimetres',
    summary:
      'Six rounds of landings beside Phewa came down to the width of two fingers. A tandem pilot from Syangja touched the centre of the target on his last flight to finish ahead of 71 rivals from nine countries. He learned to fly after spending his school holidays folding wings for visitors.',
  },
  {
    id: 'demo-spinner',
    illustrations: ['cricket'],
    title: 'लेग स्पिनरको ह्याट्रिकमा सुदूरपश्चिमको सहज जित',
    summary:
      'कञ्चनपुरका १८ वर्षीय लेग स्पिनरले ह्याट्रिकसहित ६ विकेट लिएपछि सुदूरपश्चिमले युवा एकदिवसीय क्रिकेटमा मधेसलाई ८४ रनले हराएको छ। मूलपानी मैदानमा २३२ रनको लक्ष्य पछ्याएको मधेस १४७ रनमै समेटियो। दुई वर्षअघिसम्म टेनिस बलले खेल्ने उनको यो तेस्रो प्रतियोगितात्मक खेल मात्र थियो। यो जितसँगै सुदूरपश्चिम एक खेल बाँकी छँदै सेमिफाइनलमा पुगेको छ।',
    body: [
      'युवा एकदिवसीय क्रिकेटमा सुदूरपश्चिमले लगातार तेस्रो जित हात पारेको छ। टस हारेर पहिले ब्याटिङ गरेको उसले ओपनरको ७८ रनको मदतमा आठ विकेट गुमाएर २३१ रन बनाएको थियो।',
      'जवाफमा मधेस दुई विकेटको क्षतिमा १०५ रन जोडेर बलियो अवस्थामा थियो। तर २६औँ ओभरमा लगातार तीन बलमा तीन ब्याटर आउट भएपछि खेल पल्टियो। तीमध्ये दुई जना गुगलीमा बोल्ड भए।',
      'सेमिफाइनलको सम्भावना जोगाउन मधेसले अब समूह चरणको अन्तिम खेल ठूलो अन्तरले जित्नैपर्ने भएको छ।',
    ],
  },
  {
    id: 'demo-lights',
    illustrations: ['football'],
    title: 'Floodlights draw a record crowd to women’s football in Hetauda',
    summary:
      'More than 9,000 people watched Hetauda beat Chitwan 3–1 in the town’s first match under lights, three times the usual afternoon gate. The evening start let factory workers and shopkeepers attend. Both clubs will share the ticket money with their players, and four more fixtures have been moved to seven o’clock.',
    body: [
      'The queue in Hetauda stretched around the ground an hour before kick-off, and stewards closed the gates with hundreds still outside. Nobody had seen such a crowd for a women’s club match there.',
      'Chitwan scored first from a corner. The home side drew level before the break and settled it with two goals in six minutes, both made by a winger who is still at school.',
      'The four lighting towers were paid for by the city and local businesses. School teams can train under them free of charge on two evenings a week.',
    ],
  },
  {
    id: 'demo-runners',
    illustrations: ['trailRun'],
    title: 'सोलुखुम्बुमा किशोर धावकका लागि उच्च भेगको प्रशिक्षण केन्द्र',
    summary:
      'लामो दूरीका धावक तयार पार्न सोलुखुम्बुमा २,८०० मिटरको उचाइमा आवासीय प्रशिक्षण केन्द्र खुलेको छ। विद्यालयस्तरीय दौडबाट छानिएका १२ छात्रा र १२ छात्रले बिहान अभ्यास गरेर दिउँसो नजिकैको विद्यालयमा पढ्नेछन्। खाना, बसाइ र जुत्ताको खर्च केन्द्रले नै बेहोर्नेछ। प्रशिक्षणको जिम्मा विदेशका हिमाली दौडमा पदक जितिसकेका जिल्लाकै पूर्वधावकहरूले लिएका छन्।',
  },
  {
    id: 'demo-courts',
    illustrations: ['volleyball'],
    title: 'Village volleyball league grows to 120 teams across the western hills',
    summary:
      'What began as a holiday contest between four wards in Parbat now spans five districts, with a women’s division for the first time. Matches are played on school grounds and harvested fields, then streamed by phone to relatives working abroad. Those viewers have paid for most of the nets, balls and prizes.',
  },
  {
    id: 'demo-flight',
    illustrations: ['paragliding'],
    title: 'प्याराग्लाइडिङमा १४० किलोमिटर उडिन् कास्कीकी पाइलट',
    summary:
      'कास्कीकी २६ वर्षीया पाइलटले प्याराग्लाइडिङको क्रसकन्ट्री प्रतियोगितामा एकै उडानमा १४० किलोमिटर दूरी पार गरेकी छन्। सराङकोटबाट बिहान उडेकी उनी साढे ६ घण्टापछि फेवा किनारमा ओर्लिएकी थिइन्। तोकिएका सबै बिन्दु छोएर फर्कने उनी एक्ली प्रतिस्पर्धी बनिन्। चार वर्षअघि उडान सिकेकी उनी अब एसियाली प्रतियोगितामा भाग लिन प्रायोजक खोज्दै छिन्।',
  },
  {
    id: 'demo-chess',
    illustrations: [],
    title: 'Twelve-year-old goes unbeaten to win open chess title in Biratnagar',
    summary:
      'A grade seven student seeded 31st has won an open chess tournament in Biratnagar with eight points from nine games. She beat the top seed in a five-hour rook ending in the final round. She learned the game on her grandfather’s phone, and plans to spend the prize on her first laptop.',
  },
  {
    id: 'demo-ground',
    illustrations: ['cricket'],
    title: 'सुर्खेतमा घाँसे पिचसहितको क्रिकेट मैदान तयार',
    summary:
      'सुर्खेतमा घाँसे पिचसहितको नयाँ क्रिकेट मैदान तयार भएको छ। अहिलेसम्म म्याटमा अभ्यास गर्दै आएका कर्णालीका खेलाडी टर्फमा खेल्न नेपालगन्ज वा काठमाडौं धाउनुपर्थ्यो। मैदानमा पाँचवटा पिच, अभ्यासका लागि चारवटा नेट र तीन हजार दर्शक अट्ने प्यारापिट छन्। अर्को महिना हुने दस जिल्लाका विद्यालय टोलीबीचको प्रतियोगिताबाट मैदानको औपचारिक उद्घाटन गरिनेछ।',
  },
];
