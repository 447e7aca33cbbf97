import { localizeLegalDocument } from '@sarsarti/rules/legal/documents.js';
import { PRIVACY_POLICY } from '@sarsarti/rules/legal/privacy.js';
import { TERMS } from '@sarsarti/rules/legal/terms.js';
import { accountDeletionPageRoutes } from './accountDeletion.js';
import { DELETION_TEXT } from './accountDeletionText.js';
import { sendPage } from './layout.js';
import { getPageLanguage, languageQuerySchema } from './pageLanguage.js';

function createDocumentRoute(path, legalDocument) {
  return {
    method: 'get',
    path,
    summary: `Show the ${legalDocument.en.title}`,
    permission: 'anonymous',
    query: languageQuerySchema,
    contentType: 'text/html',
    handle({ settings: { publisher } }, context) {
      const language = getPageLanguage(context);
      const content = localizeLegalDocument(legalDocument, { language, publisher });
      sendPage(context.response, {
        template: 'legalDocument',
        title: content.title,
        language,
        data: { ...content, language, deletionLinkLabel: DELETION_TEXT[language].title },
      });
    },
  };
}

export const legalPageRoutes = [
  createDocumentRoute('/terms', TERMS),
  createDocumentRoute('/privacy', PRIVACY_POLICY),
  ...accountDeletionPageRoutes,
];
