// Account deletion without the app: two plain HTML forms, for the address and then the code.
import { codeRequestSchema, credentialSchema } from '@sarsarti/rules/schemas/account.js';
import { getParseOptions } from '@sarsarti/rules/schemas/messages.js';
import { deleteAccountByCredential } from '../../lib/accounts/deletion.js';
import { sendSignInCode } from '../../lib/auth/signInCodes.js';
import { readFormBody } from '../../middleware/formBody.js';
import { DELETION_TEXT } from './accountDeletionText.js';
import { sendPage } from './layout.js';
import { getPageLanguage, languageQuerySchema } from './pageLanguage.js';

const PAGE_ROUTE = {
  permission: 'anonymous',
  query: languageQuerySchema,
  contentType: 'text/html',
};

/** `step` is "address", "code" or "done". */
function sendStep({ smsSender }, context, { step, address = '', errorMessage, status }) {
  const language = getPageLanguage(context);
  const text = DELETION_TEXT[language];
  const addressLabel = smsSender ? text.emailOrPhoneLabel : text.emailLabel;
  sendPage(context.response, {
    template: 'accountDeletion',
    title: text.title,
    language,
    status,
    data: { step, address, addressLabel, errorMessage, language, text },
  });
}

/** Returns a route handler that shows `nextStep` after `submit`, or `step` again with the error. */
function createFormHandler({ step, nextStep, schema, submit }) {
  return async (services, context) => {
    const language = getPageLanguage(context);
    const form = await readFormBody(context.request, context.response);
    const sendError = (status, errorMessage) =>
      sendStep(services, context, { step, address: form.address, errorMessage, status });

    const { data, error: parseError } = schema.safeParse(form, getParseOptions(language));
    if (parseError) return sendError(400, parseError.issues[0].message);
    try {
      await submit(services, { ...data, ip: context.request.ip });
    } catch (error) {
      const errorMessage = DELETION_TEXT[language].errors[error.code];
      if (!errorMessage) throw error;
      return sendError(error.status, errorMessage);
    }
    return sendStep(services, context, { step: nextStep, address: data.address });
  };
}

export const accountDeletionPageRoutes = [
  {
    ...PAGE_ROUTE,
    method: 'get',
    path: '/delete-account',
    summary: 'Show the account deletion form',
    handle: (services, context) => sendStep(services, context, { step: 'address' }),
  },
  {
    ...PAGE_ROUTE,
    method: 'post',
    path: '/delete-account',
    summary: 'Send a code to the form field `address`',
    handle: createFormHandler({
      step: 'address',
      nextStep: 'code',
      schema: codeRequestSchema,
      submit: sendSignInCode,
    }),
  },
  {
    ...PAGE_ROUTE,
    method: 'post',
    path: '/delete-account/confirm',
    summary: 'Delete the account that the form fields `address` and `code` identify',
    handle: createFormHandler({
      step: 'code',
      nextStep: 'done',
      schema: credentialSchema,
      submit: deleteAccountByCredential,
    }),
  },
];
