import { formatAdDate } from '../dateFormats.js';

const describeUpdate = (date) => ({ en: `Updated ${date}`, ne: `${date} मा अद्यावधिक` });

const describePublisher = ({ name, email }) => ({
  en: { heading: 'Contact', text: `This app is published by ${name}. Write to ${email}.` },
  ne: { heading: 'सम्पर्क', text: `यो एपको प्रकाशक ${name} हो। हामीलाई ${email} मा लेख्नुहोस्।` },
});

/**
 * Returns TERMS or PRIVACY_POLICY in `language`, ready to render. The contact section is omitted
 * without a `publisher`, which an app that has never been online lacks.
 */
export function localizeLegalDocument(legalDocument, { language, publisher }) {
  const { sections, ...otherFields } = legalDocument[language];
  return {
    ...otherFields,
    updatedLabel: describeUpdate(formatAdDate(legalDocument.updatedOn, language))[language],
    sections: publisher ? [...sections, describePublisher(publisher)[language]] : sections,
  };
}
