export const WORLD_STORIES = [
  {
    id: 'demo-rocket',
    illustrations: ['rocket'],
    title: 'मनसुनको निगरानी गर्ने नयाँ भूउपग्रह अन्तरिक्षमा',
    summary:
      'हिन्द महासागरमाथि बन्ने बादल र आँधीको निगरानी गर्ने नयाँ मौसम भूउपग्रह सफलतापूर्वक प्रक्षेपण गरिएको छ। फ्रेन्च गायनाबाट राति उडेको रकेटले आधा घण्टामै त्यसलाई कक्षमा पुर्‍यायो। भूउपग्रहले हरेक पाँच मिनेटमा नयाँ तस्बिर पठाउनेछ, जसबाट भारी वर्षाको चेतावनी केही घण्टा अगावै दिन सकिनेछ। यसको तथ्याङ्क सबै देशले निःशुल्क प्रयोग गर्न पाउनेछन्।',
    body: [
      'तेज हावाका कारण दुई पटक सरेको मौसम भूउपग्रहको प्रक्षेपण तेस्रो प्रयासमा सफल भएको छ। सौर्य प्यानल खुलेको सङ्केत नियन्त्रण कक्षमा आइसकेको छ।',
      'पृथ्वीबाट करिब ३६ हजार किलोमिटर माथि रहने यसले दक्षिण एसिया र पूर्वी अफ्रिकालाई लगातार नियाल्नेछ। यसमा चट्याङ गन्ने र हावाको आर्द्रता नाप्ने उपकरण छन्। मौसमी राडार नपुगेका पहाडी क्षेत्रलाई यसबाट बढी लाभ हुनेछ।',
      'उपकरण जाँच्न ६ महिना लाग्नेछ। त्यसपछि मात्र यसका तस्बिर दैनिक पूर्वानुमानमा प्रयोग हुन थाल्नेछन्।',
    ],
  },
  {
    id: 'demo-whales',
    illustrations: ['whale'],
    title: 'Humpback whales return to a South Pacific bay after sixty years',
    summary:
      'Researchers have identified 43 humpbacks, including nine calves, in a bay that whaling had emptied by the 1960s. Underwater microphones first picked up their songs two years ago. Island councils have since moved a shipping lane and set a speed limit, and fishing crews are being trained to guide visitors.',
    body: [
      'The oldest islanders remembered whales close enough to hear from the beach. Their grandchildren had never seen one until a mother and calf spent a week inside the reef.',
      'A survey has now matched 43 animals by the markings under their tails, which are as individual as fingerprints. Several had been photographed feeding off Antarctica, some 6,000 kilometres away.',
      'Boats must slow to ten knots in the bay and stay well clear of calves. Only six whale-watching permits will be issued, all of them to local crews.',
    ],
  },
  {
    id: 'demo-solar',
    illustrations: ['solarDesert'],
    title: 'मोरक्कोको मरुभूमिबाट अब राति पनि सौर्य बिजुली',
    summary:
      'मोरक्कोको मरुभूमिमा बनेको विशाल सौर्य आयोजनाले घाम अस्ताएपछि पनि बिजुली दिन थालेको छ। दिउँसो ब्याट्रीमा सञ्चित ऊर्जाले करिब पाँच लाख घरलाई राति ६ घण्टासम्म पुग्छ। प्यानलमा जम्ने धुलो पानी नचाहिने रोबोटले सफा गर्छन्। आयोजना पूर्ण क्षमतामा चलेपछि नजिकैको कोइलाबाट चल्ने पुरानो विद्युत् केन्द्र क्रमशः बन्द गर्ने योजना छ।',
  },
  {
    id: 'demo-wind',
    illustrations: ['windFarm'],
    title: 'Floating wind farm in the North Sea reaches full power',
    summary:
      'The last of 40 turbines moored in water too deep for fixed foundations has been switched on, supplying enough electricity for about 600,000 homes. Each was assembled in harbour and towed out to sea. The design could open windy, steep coastlines in Asia to offshore power if costs keep falling.',
    sourceUrl: 'https://example.com/world/floating-wind-farm',
  },
  {
    id: 'demo-freight',
    illustrations: ['cargoPort'],
    title: 'समुद्री ढुवानी भाडा दुई वर्षयताकै सस्तो',
    summary:
      'नयाँ जहाज थपिएको र एसियाका प्रमुख बन्दरगाहमा भिड घटेकाले कन्टेनर ढुवानीको भाडा दुई वर्षयताकै न्यून बिन्दुमा झरेको छ। पूर्वी एसियाबाट दक्षिण एसिया आउने मार्गमा भाडा तीन महिनामै झन्डै एक चौथाइ घटेको हो। यसले विद्युतीय सामान, कपडा र मलको आयात लागत कम गर्नेछ। खुद्रा बजारमा असर देखिन भने केही महिना लाग्न सक्छ।',
    sourceUrl: 'https://example.com/world/container-rates',
  },
  {
    id: 'demo-train',
    illustrations: ['expressTrain'],
    title: 'Japan puts fresh fish and fruit on its bullet trains',
    summary:
      'Short of lorry drivers, Japan is turning spare high-speed carriages over to freight. Seats have been removed to fit chilled trolleys, so a morning catch can reach city restaurants by lunch. The service also carries medicines and machine parts, with a fraction of the emissions of the same trip by road.',
  },
  {
    id: 'demo-coral',
    illustrations: ['whale'],
    title: 'इन्डोनेसियामा रोपिएको मुगाले फर्कायो समुद्री जीवन',
    summary:
      'विस्फोटक प्रयोग गरेर माछा मार्दा उजाड बनेको इन्डोनेसियाको एउटा समुद्री क्षेत्रमा मुगाको चट्टान फेरि मौलाएको छ। स्थानीय गोताखोरले पाँच वर्ष लगाएर फलामे जालीमा मुगाका तीन लाख टुक्रा रोपेका थिए। अहिले त्यहाँ माछाको सङ्ख्या तेब्बर भएको छ र नजिकै ह्वेल पनि देखिन थालेका छन्। समुद्रको बढ्दो तापक्रम भने अझै मुख्य खतरा हो।',
  },
  {
    id: 'demo-moon',
    illustrations: ['rocket'],
    title: 'Robot lander sets off to drill for ice at the Moon’s south pole',
    summary:
      'An uncrewed lander built by universities in eleven countries is on its way after a night launch. It will take six weeks to arrive, then drill a metre into ground that sunlight barely touches. Ice found there could one day give astronauts drinking water, oxygen and fuel for the journey home.',
    body: [
      'Orbiting spacecraft have seen signs of water at the lunar poles for years, but nobody knows whether it lies in sheets or as frost mixed thinly through the dust. A lander the size of a small car has left to find out.',
      'It is taking a slow, looping route to save fuel. After touchdown it will have about twelve days of power to drill, warm the samples and weigh the vapour they release.',
      'Students built two of its five instruments. All the measurements will be published within three months.',
    ],
  },
  {
    id: 'demo-turbine',
    illustrations: ['windFarm'],
    title: 'भियतनामका माझी बन्दै छन् वायु ऊर्जाका प्राविधिक',
    summary:
      'भियतनामको दक्षिणी तटमा माछा मार्ने परिवारका युवा समुद्री वायु ऊर्जा केन्द्रमा प्राविधिक बन्न थालेका छन्। छाल र मौसम राम्ररी बुझेका उनीहरूलाई नौ महिनाको तालिमपछि टर्बाइन मर्मतको काम दिइएको हो। पहिलो समूहका दुई सय जनाको आम्दानी पहिलेभन्दा दोब्बर भएको छ। माछा मार्ने क्षेत्र खुम्चिएकामा भने पुराना माझीले क्षतिपूर्ति मागिरहेका छन्।',
  },
  {
    id: 'demo-shade',
    illustrations: ['solarDesert'],
    title: 'Desert farmers find that vegetables thrive under solar panels',
    summary:
      'A three-year trial in northern Kenya has found that beans, onions and greens grown beneath raised solar panels need a third less water and often yield more. The shade keeps the soil cool, while gutters collect what little rain falls. The electricity runs a pump and a cold store shared by the village.',
  },
];
