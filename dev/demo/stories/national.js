export const NATIONAL_STORIES = [
  {
    id: 'demo-trail',
    illustrations: ['himalaya'],
    title: 'New five-day ridge trail brings trekkers back to Lamjung’s villages',
    summary:
      'Eleven villages bypassed by the jeep road have joined their old herding paths into a 58-kilometre trek facing Manaslu and the Annapurnas. The route stays below 3,700 metres and ends each day at a homestay. Hosts take guests in turn at one fixed price, and Nepali walkers have made most early bookings.',
    body: [
      'When the road reached the valley floor, trekkers began riding past the ridge villages of Lamjung without stopping. Residents have spent two years building a reason for them to get out and walk again.',
      'Volunteers relaid stone steps, repaired four water taps and painted markers along 58 kilometres of herding paths. Mothers’ groups run the homestays and send each party to the next house on the list, so the income is shared.',
      'A night costs Rs 1,500 with two meals. The third day has no shop and no phone signal, and walkers are advised to take a local guide.',
    ],
    sourceUrl: 'https://example.com/national/lamjung-ridge-trail',
  },
  {
    id: 'demo-rhino',
    illustrations: ['rhino'],
    title: 'चितवनको मध्यवर्ती वनमा गैँडाका सात नयाँ बच्चा देखिए',
    summary:
      'चितवनका मध्यवर्ती सामुदायिक वनमा यस वर्ष एकसिङ्गे गैँडाका सात नयाँ बच्चा देखिएका छन्। घाँसे मैदान विस्तार गरेर सुकेका घोलमा पानी भरेपछि माउ गैँडा यतै बस्न थालेका हुन्। स्थानीय युवाले पालैपालो बिहान र बेलुका गस्ती गरिरहेका छन्। बच्चासँग हुँदा माउ आक्रामक हुने भएकाले घाँस काट्न जाने उपभोक्ता र पर्यटकलाई टाढै रहन आग्रह गरिएको छ।',
    body: [
      'तीन वर्षअघिसम्म माइकेनिया झारले ढाकेको राप्ती किनारको वन अहिले गैँडाको चरन बनेको छ। त्यहाँ राखिएका स्वचालित क्यामेरामा यस वर्ष सातवटा माउ आआफ्ना बच्चासहित देखिएका छन्।',
      'उपभोक्ताले श्रमदान गरेर ८० हेक्टरमा झाडी फाँडेका थिए। सौर्य पम्प जडान गरेपछि चारवटा घोलमा बाह्रै महिना पानी रहन थालेको छ। वनभित्रै आहारा पाइएकाले गैँडा खेतमा पस्ने क्रम पनि घटेको छ।',
      'बच्चा नहुर्किन्जेल दुईवटा सफारी मार्ग बन्द रहनेछन्। पर्यटकले गाइडसँगै मचानमा बसेर भने गैँडा हेर्न पाउनेछन्।',
    ],
  },
  {
    id: 'demo-bridge',
    illustrations: ['suspensionBridge'],
    title: 'Footbridge over the Karnali turns a two-hour school walk into 15 minutes',
    summary:
      'A 164-metre suspension bridge has opened in Kalikot, replacing a cable crossing that parents would not let children use alone. About 900 households now have a direct path to the secondary school, health post and highway. Villagers carried the steel cables in from the road head on their shoulders over four days.',
    correctionNote:
      'An earlier version gave the length of the bridge as 146 metres. It is 164 metres.',
  },
  {
    id: 'demo-bus',
    illustrations: ['electricBus'],
    title: 'चक्रपथमा राति ११ बजेसम्म विद्युतीय बस चल्ने',
    summary:
      'काठमाडौंको चक्रपथमा अब राति ११ बजेसम्म विद्युतीय बस चल्ने भएका छन्। पहिलो चरणमा २० वटा बस हरेक १५ मिनेटको फरकमा दुवै दिशाबाट छुट्नेछन्। सबै बसमा सीसी क्यामेरा र ह्विलचेयर चढाउन मिल्ने ढोका छ। भाडा दिउँसोकै बराबर लाग्नेछ। अबेरसम्म काम गर्ने होटल र अस्पतालका कर्मचारीलाई महँगो ट्याक्सी चढ्नुपर्ने बाध्यता अब हट्नेछ।',
    sourceUrl: 'https://example.com/national/ring-road-night-buses',
  },
  {
    id: 'demo-dam',
    illustrations: ['dam'],
    title: 'Hydropower plant in Taplejung starts sending 86 MW to the grid',
    summary:
      'All three turbines at a new plant in the Tamor basin are running after a fortnight of tests. A small reservoir holds enough water for four hours at full output, letting it cover the evening peak even when the river is low. Families in the affected wards own a tenth of the shares.',
    body: [
      'A hydropower plant six years in the making has entered commercial service in Taplejung, adding 86 megawatts to the national grid. Floods twice washed out its access road during construction.',
      'Most Nepali plants run on whatever the river brings, so their output falls sharply in the dry months. This one fills a pond through the day and releases it after dark, when stoves and lights come on.',
      'The licence requires a minimum flow below the dam at all times. Sirens have been installed in five downstream settlements to warn people before the gates open.',
    ],
  },
  {
    id: 'demo-clinic',
    illustrations: ['healthPost'],
    title: 'हुम्लाको स्वास्थ्य चौकीमा सौर्य बिजुली, चौबीसै घण्टा प्रसूति सेवा',
    summary:
      'हुम्लाको एउटा दुर्गम स्वास्थ्य चौकीमा सौर्य बिजुली जडान भएपछि चौबीसै घण्टा प्रसूति सेवा सुरु भएको छ। यसअघि स्वास्थ्यकर्मीले राति टर्चको उज्यालोमा सुत्केरी गराउनुपर्थ्यो। अब नवजात शिशुलाई न्यानो राख्ने उपकरण र खोप राख्ने फ्रिज पनि चल्नेछन्। गर्भवतीले भिडियो एक्सरेका लागि दुई दिन हिँडेर सदरमुकाम सिमकोट पुग्नुपर्ने बाध्यता पनि हटेको छ।',
    body: [
      'हुम्लाका चार बस्तीलाई सेवा दिने स्वास्थ्य चौकीमा पहिलो पटक रातभर बत्ती बलेको छ। छानामा राखिएको पाँच किलोवाटको सौर्य प्रणालीले घाम नलाग्दा पनि तीन दिनसम्म बिजुली दिन सक्छ।',
      'सेवा सुरु भएको पहिलो महिनामै नौ जना महिला यहाँ सुत्केरी भएका छन्। तालिम लिएर फर्केकी नर्सले सातामा दुई दिन भिडियो एक्सरे गर्छिन्। जटिलता देखिए समयमै जिल्ला अस्पताल पठाइन्छ।',
      'प्यानल र ब्याट्रीको मर्मतका लागि गाउँकै दुई युवालाई तालिम दिइएको छ। त्यसको खर्च गाउँपालिकाले बेहोर्नेछ।',
    ],
  },
  {
    id: 'demo-meals',
    illustrations: ['school'],
    title: 'Afternoon attendance climbs where school lunch comes from local farms',
    summary:
      'Thirty community schools in Dhading that swapped packet noodles for hot millet, beans and eggs now keep far more pupils past midday. Afternoon attendance rose from 68 to 89 percent in a year. Farmers’ cooperatives deliver twice a week at agreed prices, and parents take turns helping in the kitchens.',
    body: [
      'Teachers in rural Dhading used to lose a third of their classes at the lunch break, when children walked home to eat and did not return. A year of cooked meals has brought most of them back.',
      'The 30 schools follow a six-day menu built on what grows nearby. Buying together from four cooperatives keeps the cost close to that of packaged snacks, and gives about 200 farming families a steady customer.',
      'The meals stop after grade five. Parents have asked the rural municipality to extend them to grade eight in its next budget.',
    ],
  },
  {
    id: 'demo-paddy',
    illustrations: ['terraces'],
    title: 'गुल्मीका बाँझा गरामा फेरि झुल्यो रैथाने धान',
    summary:
      'बसाइँसराइले वर्षौंदेखि बाँझो रहेका गुल्मीका खेतमा फेरि रैथाने धान फल्न थालेको छ। वैदेशिक रोजगारीबाट फर्केका १८ जना युवाले सहकारी खोलेर चार सय रोपनी जग्गा भाडामा लिएका हुन्। उनीहरूले पुरानो कुलो मर्मत गरी हाते ट्र्याक्टरले खेत जोतेका थिए। बास्नादार चामल किन्न बुटवल र पोखराका व्यापारीले बाली भित्र्याउनुअघि नै बैना दिइसकेका छन्।',
    body: [
      'गुल्मीको एउटा गाउँमा दस वर्षदेखि बनमाराले ढाकेका गरा अहिले पहेँलपुर छन्। खाडी र मलेसियाबाट फर्केका युवाले सहर पसेका छिमेकीको खेत भाडामा लिएर सामूहिक खेती थालेका हुन्।',
      'हराउनै लागेका तीन जातका धानको बीउ उनीहरूले गाउँकै बूढापाकाको भकारीबाट खोजेका थिए। उन्नत जातभन्दा कम फले पनि यसको चामल झन्डै दोब्बर मूल्यमा बिक्छ।',
      'सहकारीले अर्को वर्ष आफ्नै मिल राख्ने योजना बनाएको छ। बाँदरबाट बाली जोगाउन भने सदस्यहरू अझै पालो मिलाएर खेत कुर्छन्।',
    ],
  },
  {
    id: 'demo-market',
    illustrations: ['market'],
    title: 'Farmers’ market in Patan lets growers set their own prices',
    summary:
      'Sixty growers from southern Lalitpur now sell directly to shoppers in a Patan courtyard twice a week. With no wholesaler in between, they keep about a third more per kilo while customers pay slightly less than in shops. Stalls are allotted by lottery, and produce is spot-tested for pesticide residue before opening.',
  },
  {
    id: 'demo-temple',
    illustrations: ['pagodaSquare'],
    title: 'भक्तपुरको तीनतले मन्दिर पुरानै शैलीमा ठडियो',
    summary:
      'भूकम्पले जीर्ण बनाएको भक्तपुरको तीनतले मन्दिरको पुनर्निर्माण सकिएको छ। स्थानीय कालिगडले सिमेन्ट प्रयोग नगरी इँटा, माटो र सालको काठबाट पुरानै शैलीमा मन्दिर ठड्याएका हुन्। भग्नावशेषबाट जोगाइएका टुँडाल र आँखीझ्याल पहिलेकै ठाउँमा राखिएका छन्। टोलवासीको श्रमदानले लागत अनुमानभन्दा झन्डै एक चौथाइ कम भयो। गजुर राख्ने दिन धिमे बाजासहित नगर परिक्रमा गरिएको थियो।',
  },
  {
    id: 'demo-cranes',
    illustrations: ['wetland'],
    title: 'Sarus cranes nest again in a restored wetland near Lumbini',
    summary:
      'Volunteers have counted 14 nesting pairs of sarus cranes in a Rupandehi marsh that was a dumping ground five years ago. Neighbours cleared the rubbish and reopened a blocked channel. Farmers who find a nest in their paddy are now paid to leave that patch untouched until the chicks can walk.',
  },
  {
    id: 'demo-phewa',
    illustrations: ['lake'],
    title: 'फेवातालको जलकुम्भीबाट मल बनाउँदै डुङ्गा चालक',
    summary:
      'पोखराका डुङ्गा चालकले फेवातालबाट निकालेको जलकुम्भी कुहाएर प्राङ्गारिक मल बनाउन थालेका छन्। किनारमा थुपार्दा झार फेरि तालमै पुग्ने भएपछि उनीहरूले यो उपाय निकालेका हुन्। तीन महिनामा तयार भएको ४० टन मल वरपरका तरकारी किसानले किनिसकेका छन्। बिक्रीबाट आएको रकमले यात्रुका लागि नयाँ लाइफ ज्याकेट किनिनेछ। सरसफाइ हरेक शनिबार बिहान हुन्छ।',
  },
  {
    id: 'demo-sirens',
    illustrations: [],
    title: 'Flood sirens to be tested in 40 riverside settlements next week',
    summary:
      'Residents along the Koshi, Narayani and West Rapti will hear a one-minute siren during a drill next week. Phones in the area will receive a text marked as a test in Nepali, Maithili or Tharu. Volunteers will time how long older and disabled neighbours need to reach the nearest raised shelter.',
  },
  {
    id: 'demo-gompa',
    illustrations: ['mustang'],
    title: 'मुस्ताङका पुराना भित्तेचित्र जोगाउँदै गाउँकै महिला',
    summary:
      'उपल्लो मुस्ताङको पाँच सय वर्ष पुरानो गुम्बाका भित्तेचित्र गाउँकै महिलाले सफा गरिरहेका छन्। दुई वर्षको तालिम लिएका १२ जनाले धुवाँ र धुलोले छोपिएका चित्रमा पुरानो रङ फर्काएका हुन्। हिउँको सट्टा पानी पर्न थालेपछि माटोको छाना चुहिएर चित्र बिग्रँदै गएका थिए। छाना मर्मतको खर्च पर्यटकबाट उठेको प्रवेश शुल्कले धानेको छ।',
  },
];
