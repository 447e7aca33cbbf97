export const INTERNATIONAL_STORIES = [
  {
    id: 'demo-doha',
    illustrations: ['gulfSkyline'],
    title: 'खाडीका श्रमिकले अब आफ्नै क्याम्पनजिक राहदानी नवीकरण गर्न पाउने',
    summary:
      'कतार र यूएईमा रहेका नेपाली श्रमिकका लागि साप्ताहिक बिदाको दिन घुम्ती कन्सुलर सेवा सुरु भएको छ। टोली श्रमिक बस्ने क्षेत्रमै पुगेर राहदानी नवीकरणको आवेदन लिनेछ र करारपत्रबारे निःशुल्क सल्लाह दिनेछ। यसअघि दूतावास पुग्न एक दिनको ज्याला गुमाउनुपर्थ्यो। सेवा लिन मोबाइलबाटै समय मिलाउन सकिन्छ र यसका लागि थप शुल्क लाग्दैन।',
    body: [
      'दोहाको औद्योगिक क्षेत्रमा राखिएको पहिलो घुम्ती शिविरमा एकै दिन ६ सयभन्दा बढी नेपालीले सेवा लिएका छन्। धेरैजसो राहदानीको म्याद सकिन लागेका निर्माण मजदुर र सुरक्षा गार्ड थिए।',
      'शिविरमै फोटो खिच्ने र औँठाछाप लिने व्यवस्था छ। नयाँ राहदानी तयार भएपछि मोबाइलमा सन्देश आउँछ र अर्को शिविरबाट बुझ्न सकिन्छ। तलब नपाएका श्रमिकको उजुरी पनि त्यहीँ दर्ता हुन्छ।',
      'सेवाग्राहीले पुरानो राहदानी, नागरिकताको प्रतिलिपि र आवासीय परिचयपत्र लैजानुपर्छ। फाराम भर्न स्वयंसेवकले सघाउने भएकाले बिचौलियालाई पैसा तिर्नु पर्दैन।',
    ],
  },
  {
    id: 'demo-flights',
    illustrations: ['airport'],
    title: 'Direct Sydney flights to cut six hours from the journey home',
    summary:
      'A twice-weekly service between Kathmandu and Sydney will begin with a six-month trial, sparing students and families an overnight change of planes. The schedule includes a short refuelling stop on the outbound leg. Fares allow two checked bags, and Nepali-speaking crew will assist parents who are flying abroad for the first time.',
    body: [
      'Nepalis in Australia are to get a same-plane link with Kathmandu. Most now travel through Southeast Asia, where a long wait between flights can stretch the trip beyond 20 hours.',
      'Kathmandu’s altitude and runway limit how much fuel a full aircraft can lift, so the outbound flight will stop briefly to refuel. Passengers stay on board. The return leg is nonstop.',
      'The hold will carry tea, carpets and handicrafts. Whether the route outlasts its trial depends on filling seats outside the festival season and the start of university terms.',
    ],
    sourceUrl: 'https://example.com/international/sydney-flights',
  },
  {
    id: 'demo-power',
    illustrations: ['powerLines'],
    title: 'बङ्गलादेशतर्फ थप बिजुली पठाउने परीक्षण सफल',
    summary:
      'नेपालबाट भारतीय प्रसारण लाइन हुँदै बङ्गलादेशतर्फ थप ६० मेगावाट बिजुली पठाउने परीक्षण सफल भएको छ। तीन दिनसम्म चलेको परीक्षणमा आपूर्ति एक पटक पनि अवरुद्ध भएन। नियमित निर्यात भने नदीमा बहाव बढ्ने बर्खाका पाँच महिना मात्र हुनेछ। यसबाट खेर जाने बिजुलीले बजार पाउनेछ र भुक्तानी अमेरिकी डलरमा आउनेछ।',
  },
  {
    id: 'demo-tea',
    illustrations: ['teaGarden'],
    title: 'Ilam’s small tea growers land their first direct order from Germany',
    summary:
      'A cooperative of 340 families will ship 18 tonnes of organic orthodox tea to Hamburg under its own name. Until now its leaf was sold in bulk across the border and blended. The three-year contract pays nearly double, and each packet will carry a code showing the hillside where it was picked.',
    body: [
      'Tea from Ilam has long reached European cups without the district’s name on the box. One cooperative has now signed its own contract with an importer in Hamburg.',
      'Getting there took four years. Every member had to give up chemical sprays, keep a field diary and pass an inspection, and samples were sent abroad for residue tests at the cooperative’s expense.',
      'The first container leaves through Kolkata after the next plucking. Members have voted to put a fifth of the extra income into pickers’ wages and a second drying machine.',
    ],
  },
  {
    id: 'demo-border',
    illustrations: ['borderTrucks'],
    title: 'वीरगन्ज नाकामा अनलाइन जाँचपासले घट्यो ट्रकको लाम',
    summary:
      'दुवैतर्फका भन्सारले कागजात अनलाइनबाटै साटासाट गर्न थालेपछि वीरगन्ज नाकामा मालवाहक ट्रकको लाम घटेको छ। पहिले दुई दिनसम्म कुर्नुपर्ने गाडी अहिले औसत सात घण्टामै सीमा पार गर्छन्। तरकारी, फलफूल र औषधि बोकेका गाडीलाई छुट्टै लेन तोकिएको छ। ढुवानी खर्च घटेपछि यही प्रणाली भैरहवा र विराटनगर नाकामा पनि लागू गर्ने तयारी छ।',
    sourceUrl: 'https://example.com/international/birgunj-customs',
  },
  {
    id: 'demo-glacier',
    illustrations: ['nightCamp'],
    title: 'Nepal and Bhutan send a joint team to measure high glacial lakes',
    summary:
      'Fourteen scientists from the two countries will camp above 5,000 metres for a month, mapping the depth of six fast-growing lakes. They will leave behind solar-powered sensors that report water levels by satellite every ten minutes. The readings will be public, and will trigger sirens in the villages downstream.',
  },
  {
    id: 'demo-japan',
    illustrations: ['expressTrain'],
    title: 'रेल प्रविधि सिक्न ३० नेपाली इन्जिनियर जापान जाँदै',
    summary:
      'रेलमार्ग र सुरुङ निर्माणको तालिम लिन ३० जना नेपाली इन्जिनियर जापान जाने भएका छन्। खुला प्रतिस्पर्धाबाट छानिएका उनीहरूमध्ये ११ जना महिला छन्। डेढ वर्षको तालिममा भूकम्प थेग्ने पुल, सङ्केत प्रणाली र लिक मर्मतबारे कार्यस्थलमै सिकाइनेछ। सबै खर्च छात्रवृत्तिले बेहोर्नेछ। फर्केपछि कम्तीमा पाँच वर्ष नेपालकै आयोजनामा काम गर्नुपर्ने सर्त राखिएको छ।',
    body: [
      'रेल चलाउन र मर्मत गर्न विदेशी प्राविधिकको भर पर्नुपरेको अवस्था बदल्न नेपाली इन्जिनियरको पहिलो टोली जापान जान लागेको छ। ३० सिटका लागि नौ सयभन्दा बढीले आवेदन दिएका थिए।',
      'उनीहरूले सुरुका तीन महिना भाषा सिक्नेछन्। त्यसपछि साना समूहमा बाँडिएर नियन्त्रण कक्ष, मर्मत केन्द्र र निर्माणाधीन सुरुङमा काम गर्नेछन्। पहाडी भूगोल र भूकम्पको जोखिम दुवै देशको साझा चुनौती हो।',
      'फर्केपछि उनीहरूले इन्जिनियरिङ क्याम्पसका लागि पाठ्यक्रम बनाउन पनि सघाउनेछन्। दोस्रो समूहको आवेदन अर्को वर्ष खुल्नेछ।',
    ],
  },
  {
    id: 'demo-remit',
    illustrations: ['gulfSkyline'],
    title: 'Sending money home from the Gulf gets cheaper as wallets link up',
    summary:
      'Workers in three Gulf countries can now send wages straight to a Nepali mobile wallet for a flat fee of about Rs 150, less than half the usual counter charge. Transfers arrive within minutes, including on holidays. The exchange rate appears before payment, so senders know exactly what their family will receive.',
  },
  {
    id: 'demo-alumni',
    illustrations: ['graduation'],
    title: 'प्रवासी नेपालीको छात्रवृत्तिमा ४५ छात्रा स्नातक',
    summary:
      'बेलायत र अमेरिकामा बस्ने नेपालीले खोलेको छात्रवृत्ति कोषबाट पढेका ४५ छात्राले स्नातक पूरा गरेका छन्। कर्णाली र मधेसका सामुदायिक विद्यालयबाट छानिएका उनीहरूले नर्सिङ, कृषि र इन्जिनियरिङ पढेका हुन्। धेरैजसो आफ्नो परिवारबाट क्याम्पस पुग्ने पहिलो सदस्य हुन्। कोषमा बाह्र सय जनाले हरेक महिना एक छाक खानाबराबरको रकम जम्मा गर्दै आएका छन्।',
  },
  {
    id: 'demo-transit',
    illustrations: ['cargoPort'],
    title: 'Fixed-day freight train gets Nepali exports to the sea in four days',
    summary:
      'Containers of carpets, cardamom and felt now leave Birgunj for Visakhapatnam on a weekly timetable instead of waiting for a full train. The first load reached its ship in four days, down from around eleven. Electronic seals replace inspections along the way, and small exporters can book part of a container.',
  },
  {
    id: 'demo-struts',
    illustrations: ['pagodaSquare'],
    title: 'चार दशकअघि हराएका टुँडाल युरोपबाट पाटन फर्किए',
    summary:
      'पाटनको एउटा मन्दिरबाट चार दशकअघि चोरिएका काठका दुई टुँडाल युरोपबाट फिर्ता आएका छन्। लिलामीको सूचीमा राखिएको तस्बिर सम्पदा अभियन्ताले पुरानो फोटोसँग भिडाएपछि तिनको पहिचान खुलेको थियो। प्रमाण देखेपछि निजी सङ्ग्रहकर्ता टुँडाल फर्काउन राजी भएका हुन्। सत्रौँ शताब्दीका यी कलाकृतिलाई क्षमापूजा गरेर मन्दिरको पुरानै ठाउँमा राख्ने तयारी गुठीले गरेको छ।',
    body: [
      'पाटनका बूढापाकाले सानामा देखेका दुई टुँडाल चालीस वर्षपछि टोलमा फर्किएका छन्। एकै रात हराएका ती टुँडालको ठाउँमा अहिलेसम्म बुट्टा नभएका काठले छानो थामेको थियो।',
      'एक परिवारको बिहेको एल्बममा भेटिएको तस्बिर मुख्य प्रमाण बन्यो। जन्तीको पछाडि देखिएको टुँडालमा भएको चिरा लिलामीमा राखिएको कलाकृतिसँग ठ्याक्कै मिलेको थियो। कागजी प्रक्रिया पूरा हुन १४ महिना लाग्यो।',
      'फेरि चोरी नहोस् भनेर मन्दिरमा क्यामेरा जडान गरिएको छ। टोलका युवाले बाँकी सबै कलाकृतिको नाप र तस्बिरसहितको अभिलेख पनि बनाउँदै छन्।',
    ],
  },
  {
    id: 'demo-corridor',
    illustrations: ['rhino'],
    title: 'Rangers on both sides of the border to count wildlife together',
    summary:
      'Teams in Bardiya and neighbouring Indian reserves will survey rhinos, tigers and elephants during the same three weeks, so animals that cross the frontier are not counted twice. They will pool pictures from 900 camera traps. The results will guide where forest corridors are widened and where highways need underpasses.',
  },
];
