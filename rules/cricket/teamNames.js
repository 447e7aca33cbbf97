// The Nepali names of the national teams that Nepal's readers follow. Other teams keep the name
// that the editor typed.
const NEPALI_TEAM_NAMES = new Map(
  Object.entries({
    Afghanistan: 'अफगानिस्तान',
    Australia: 'अस्ट्रेलिया',
    Bahrain: 'बहराइन',
    Bangladesh: 'बंगलादेश',
    Bhutan: 'भुटान',
    Canada: 'क्यानडा',
    China: 'चीन',
    England: 'इंग्ल्यान्ड',
    'Hong Kong': 'हङकङ',
    India: 'भारत',
    Ireland: 'आयरल्यान्ड',
    Italy: 'इटाली',
    Japan: 'जापान',
    Kenya: 'केन्या',
    Kuwait: 'कुवेत',
    Malaysia: 'मलेसिया',
    Maldives: 'माल्दिभ्स',
    Mongolia: 'मंगोलिया',
    Namibia: 'नामिबिया',
    Nepal: 'नेपाल',
    Netherlands: 'नेदरल्यान्ड्स',
    'New Zealand': 'न्युजिल्यान्ड',
    Oman: 'ओमान',
    Pakistan: 'पाकिस्तान',
    'Papua New Guinea': 'पपुवा न्युगिनी',
    Qatar: 'कतार',
    'Saudi Arabia': 'साउदी अरब',
    Scotland: 'स्कटल्यान्ड',
    Singapore: 'सिंगापुर',
    'South Africa': 'दक्षिण अफ्रिका',
    'Sri Lanka': 'श्रीलंका',
    Thailand: 'थाइल्यान्ड',
    UAE: 'युएई',
    Uganda: 'युगान्डा',
    'United Arab Emirates': 'युएई',
    'United States of America': 'अमेरिका',
    USA: 'अमेरिका',
    'West Indies': 'वेस्ट इन्डिज',
    Zimbabwe: 'जिम्बाब्वे',
  }),
);

export function localizeTeamName(name, language) {
  return language === 'ne' ? (NEPALI_TEAM_NAMES.get(name) ?? name) : name;
}
