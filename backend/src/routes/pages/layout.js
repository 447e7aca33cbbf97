// Renders the public HTML pages. In a template, <%= %> escapes its value.
import { Eta } from 'eta';
import { BRAND_MARK, PALETTES } from '@sarsarti/rules/tokens.js';

const APP_NAMES = { en: 'Sarsarti', ne: 'सरसर्ती' };
const FOOTER_LINKS = [
  { path: '/terms', en: 'Terms of Use', ne: 'प्रयोगका सर्तहरू' },
  { path: '/privacy', en: 'Privacy Policy', ne: 'गोपनीयता नीति' },
];

const eta = new Eta({ views: `${import.meta.dirname}/templates`, cache: true });

function toCssVariables(palette) {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');
}

/**
 * Sends templates/{template}.eta inside the shared layout. The template reads `data` as `it`.
 * `metaProperties` maps Open Graph property names to their values.
 */
export function sendPage(
  response,
  { template, data, title, language, metaProperties = {}, status = 200 },
) {
  const html = eta.render('layout', {
    title,
    language,
    appName: APP_NAMES[language],
    metaProperties: Object.entries(metaProperties).filter(([, value]) => value),
    footerLinks: FOOTER_LINKS,
    mark: BRAND_MARK,
    lightVariables: toCssVariables(PALETTES.light),
    darkVariables: toCssVariables(PALETTES.dark),
    content: eta.render(template, data),
  });
  response.status(status).type('html').send(html);
}
