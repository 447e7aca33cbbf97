// Maps an outlet's section names to categories, most specific first. An outlet's "international"
// section is World here; International is for Nepal's dealings abroad and its diaspora.
const SECTION_PATTERNS = {
  sports: /^(sports?|cricket|football|खेलकुद|क्रिकेट|फुटबल)( |$)/i,
  photography: /^(photos?|photography|visual stories|in pictures|फोटो|तस्बिर)( |$)/i,
  politics: /^(politics|राजनीति)( |$)/i,
  international: /^(diaspora|diplomacy|foreign affairs|प्रवास|कूटनीति)( |$)/i,
  world: /^(world|international|विश्व|अन्तर्राष्ट्रिय)( news| समाचार)?$/i,
};

/** Returns the category that an item's labels or the first segment of its link suggest, if any. */
export function suggestCategory(labels, link) {
  const linkSection = link && new URL(link).pathname.split('/')[1].replaceAll('-', ' ');
  const sections = [...labels, linkSection].filter(Boolean);
  return Object.keys(SECTION_PATTERNS).find((category) =>
    sections.some((section) => SECTION_PATTERNS[category].test(section)),
  );
}
