export const PHOTOGRAPHY_STORIES = [
  {
    id: 'demo-boudha',
    illustrations: ['stupa', 'oilLamps'],
    title: 'तस्बिरमा: दियोको उज्यालोमा बौद्धको साँझ',
    summary:
      'घाम डाँडापारि पुगेपछि बौद्धको रङ नै फेरिन्छ। सेतो गुम्बज गुलाबी देखिन थाल्छ र परिक्रमा गर्नेको लहर बाक्लिँदै जान्छ। कोही माला जप्दै हिँड्छन्, कोही कार्यालयबाट फर्कँदा एक फन्को लगाउँछन्। अँध्यारो बढेसँगै स्तूपवरिपरि सयौँ दियो बल्छन्। सहरको कोलाहलबाट केही पाइला मात्र भित्र भेटिने यही शान्त साँझलाई हामीले दुई तस्बिरमा समेटेका छौँ।',
    body: [
      'मूल सडकको ढोकाबाट भित्र पस्नेबित्तिकै गाडीको हर्न सुनिन छाड्छ। त्यसको ठाउँ माने घुमेको आवाज र धूपको बास्नाले लिन्छ। साँझको बौद्धमा सबै जना एउटै दिशामा हिँड्छन्।',
      'दियो बेच्नेहरू दिउँसैदेखि बत्ती कातेर बसेका हुन्छन्। कसैले बितेका आफन्तको सम्झनामा बत्ती बाल्छन्, कसैले परदेश गएका छोराछोरीको सुस्वास्थ्यका लागि।',
      'तस्बिर खिच्न सूर्यास्तपछिको आधा घण्टा सबैभन्दा राम्रो हुन्छ। परिक्रमा गर्नेको बाटो नछेक्नुहोला र प्रार्थनामा बसेकालाई सोधेर मात्र क्यामेरा तेर्स्याउनुहोला।',
    ],
  },
  {
    id: 'demo-pokhara',
    illustrations: ['lake', 'himalaya', 'paragliding', 'terraces'],
    title: 'In pictures: Pokhara from first light to first flight',
    summary:
      'For twenty minutes at dawn, Phewa is still enough to hold the whole of Machhapuchhre upside down. Then the first boat leaves for the island temple and the reflection breaks. We followed one morning from the water’s edge up to Sarangkot, where pilots wait for warm air to rise off the terraces.',
    body: [
      'The boatmen of Phewa start before sunrise, bailing out the night’s water while the peaks turn from grey to pink. Their first passengers are worshippers, not tourists.',
      'By ten the sun has warmed the slopes below Sarangkot. Pilots watch the kites and vultures, and lay out their wings as soon as the birds begin to circle without flapping.',
      'Below them, farmers have already been in the fields for four hours. Cloud usually hides the mountains by noon, so anyone hoping for these views should set an alarm.',
    ],
  },
  {
    id: 'demo-ilam',
    illustrations: ['teaGarden', 'market', 'villageMeeting'],
    title: 'तस्बिरमा: इलामको चियाबारीदेखि हाटसम्म',
    summary:
      'इलाममा बिहानको कुहिरो नफाट्दै डोको बोकेका श्रमिक चियाबारी पुगिसक्छन्। दुई पात एक सुइरो टिप्दै उनीहरू मध्याह्नसम्ममा सिङ्गो पाखो छिचोल्छन्। हाट लाग्ने दिन भने काम अलि चाँडै सकिन्छ। अकबरे, छुर्पी र तरकारीको किनमेलपछि चौतारीमा भलाकुसारी चल्छ। पूर्वी पहाडको यही एक दिनको लय पछ्याउँदै तयार पारिएका तीन तस्बिर यहाँ हेर्नुहोस्।',
  },
  {
    id: 'demo-stars',
    illustrations: ['nightCamp', 'suspensionBridge'],
    title: 'In pictures: a night under the Milky Way at 4,800 metres',
    summary:
      'Six days’ walk from the nearest streetlight, the sky above the Manaslu valley is bright enough to outline every ridge. Our gallery starts at high camp, where batteries spend the night inside sleeping bags, and follows the trail down through farming villages to the last bridge before the road.',
  },
  {
    id: 'demo-kites',
    illustrations: ['kites', 'pagodaSquare', 'oilLamps'],
    title: 'तस्बिरमा: कौसीमा फर्किएको चङ्गा र लट्टाइ',
    summary:
      'अग्ला घर र मोबाइलले ओझेलमा पारेको चङ्गा पाटनका कौसीमा फेरि देखिन थालेको छ। टोलका हजुरबुबाहरूले बिदाको दिन केटाकेटीलाई लोक्ता कागजको चङ्गा बनाउन र कक्का बाँध्न सिकाइरहेका छन्। दिउँसोभर आकाशमा चङ्गा जुध्छन्, चेट भएका चङ्गा लखेट्दै बालबालिका दरबार क्षेत्रसम्मै पुग्छन्। साँझ चोकमा दियो बलेपछि मात्र उनीहरू लट्टाइ बेरेर घर फर्कन्छन्।',
  },
  {
    id: 'demo-mustang',
    illustrations: ['mustang', 'himalaya'],
    title: 'In pictures: the red cliffs and whitewashed walls of Mustang',
    summary:
      'North of the Annapurnas the rain gives out and the land turns the colour of brick. Villagers paint their shrines with the same red, white and grey earth that streaks the cliffs. Two scenes show both ends of the old salt road: the high desert, and the green foothills a week’s walk south.',
    body: [
      'Caravans once carried Tibetan salt down the Kali Gandaki and returned with grain. Jeeps make the trip in a day now, but the footpath survives on the far bank, linking villages that the road missed.',
      'Each settlement is announced by three small shrines in red, white and grey. They are repainted every year with clay dug from the hillside, mixed with water and poured from the top.',
      'The wind arrives before noon and blows until dusk. When it drops, the dry air leaves some of the clearest night skies in the country.',
    ],
  },
  {
    id: 'demo-tarai',
    illustrations: ['wetland', 'rhino'],
    title: 'तस्बिरमा: तराईका सिमसारमा बिहानीको चहलपहल',
    summary:
      'उज्यालो नहुँदै सारसको जोडीले घाँटी तन्काएर कराउन थालेपछि तराईको सिमसार ब्युँझन्छ। कमलका पातमा शीत टल्किरहेकै बेला चराका बथान आहारा खोज्न निस्कन्छन्। उता अग्लो घाँसभित्रबाट गैँडाको माउ बच्चालाई अघि लगाएर घोलतिर झर्छ। लुम्बिनीदेखि नवलपुरसम्म एक साता घुम्दा भेटिएका यी दृश्य वन्यजन्तुलाई बाधा नपुग्ने गरी निकै टाढाको मचानबाट नियालिएका हुन्।',
  },
  {
    id: 'demo-squares',
    illustrations: ['pagodaSquare', 'kites', 'stupa'],
    title: 'In pictures: the valley’s old squares on a day without traffic',
    summary:
      'With motorbikes stopped at the edge of the old town for a day, the valley’s brick squares sounded as they once did: bells, pigeons and bargaining. Vendors spread into the lanes and children took over the temple steps and rooftops. Three scenes follow the day from sunrise to the evening lamps.',
  },
  {
    id: 'demo-harvest',
    illustrations: ['terraces', 'suspensionBridge', 'school'],
    title: 'तस्बिरमा: गरा, खोला र पुल हुँदै विद्यालयको बाटो',
    summary:
      'बागलुङका यी बालबालिकाको विद्यालय जाने बाटो आफैँमा एउटा पाठशाला हो। घरबाट निस्केपछि उनीहरू खेतका आली हुँदै ओरालो झर्छन्, झोलुङ्गे पुल तर्छन् र फेरि उकालो लाग्छन्। बाटोमा साथी थपिँदै जान्छन्, ठूलाले सानाको झोला बोकिदिन्छन्। प्रार्थनाको घण्टी बज्नुअघि नै चौरमा पुग्ने उनीहरूको डेढ घण्टाको दैनिक यात्रालाई हामीले एक बिहान पछ्याएका थियौँ।',
    body: [
      'बिहान साढे आठ बजे भात खाएर निस्कँदा गाउँका ठूला मान्छे खेतमा पुगिसकेका हुन्छन्। बालबालिकाको टोली उनीहरूलाई बोलाउँदै आलीआली ओरालो झर्छ।',
      'खोलामा पुल नबन्दासम्म बर्खाका तीन महिना पढाइ छुट्थ्यो। अहिले त्यही पुल उनीहरूको सुस्ताउने ठाउँ बनेको छ। पारिको उकालोमा कोही पहाडा घोक्छन्, कोही गाउँखाने कथा हाल्छन्।',
      'चार बजे छुट्टी भएपछि फेरि उही बाटो फर्कनुपर्छ। दिनको तीन घण्टा हिँड्नुपरे पनि यो टोलीका धेरैजसो विद्यार्थी वर्षभरि एक दिन पनि गयल भएका छैनन्।',
    ],
  },
  {
    id: 'demo-potters',
    illustrations: ['oilLamps', 'market'],
    title: 'In pictures: the short, bright life of a Thimi clay lamp',
    summary:
      'A practised potter in Thimi shapes a lamp in eight seconds. It dries for two days in the courtyard, bakes for three under straw and ash, then travels to market packed among the vegetables. We followed one batch to a family doorstep, where it burned for a single evening on coloured powder.',
  },
];
