import { DELETION_WARNING } from '@sarsarti/rules/legal/deletionWarning.js';

// `errors` is keyed by ApiError code.
export const DELETION_TEXT = {
  en: {
    title: 'Delete your Sarsarti account',
    warning: DELETION_WARNING.en,
    emailLabel: 'E-mail address',
    emailOrPhoneLabel: 'E-mail address or mobile number',
    addressHint: 'Use the one you sign in with. We send a code there to check that it is yours.',
    sendCode: 'Send me a code',
    describeSentCode: (address) => `We sent a code to ${address}.`,
    codeLabel: 'Six-digit code',
    confirm: 'Delete my account',
    startAgain: 'Start again',
    doneTitle: 'Your account has been deleted',
    doneMessage: 'Its data will be erased within 30 days. You can still read Sarsarti as a guest.',
    errors: {
      invalid_input: 'Sign-in by phone is not available. Use an e-mail address.',
      code_not_sent: 'The code could not be sent. Please try again in a moment.',
      rate_limited: 'That was a lot of codes. Wait a while and try again.',
      invalid_code: 'That code is wrong or has expired.',
      not_found: 'No account uses this address, so there is nothing to delete.',
      last_admin: 'You are the only admin. Add another admin in the newsroom first.',
    },
  },
  ne: {
    title: 'सरसर्ती खाता मेटाउनुहोस्',
    warning: DELETION_WARNING.ne,
    emailLabel: 'इमेल ठेगाना',
    emailOrPhoneLabel: 'इमेल ठेगाना वा मोबाइल नम्बर',
    addressHint: 'साइन इन गर्ने ठेगाना नै लेख्नुहोस्। त्यो तपाईंकै हो भनी जाँच्न हामी कोड पठाउँछौं।',
    sendCode: 'कोड पठाउनुहोस्',
    describeSentCode: (address) => `${address} मा कोड पठाएका छौं।`,
    codeLabel: 'छ अङ्कको कोड',
    confirm: 'मेरो खाता मेटाउनुहोस्',
    startAgain: 'फेरि सुरु गर्नुहोस्',
    doneTitle: 'तपाईंको खाता मेटाइयो',
    doneMessage: 'यसका विवरण ३० दिनभित्र मेटिन्छन्। साइन इन नगरी सरसर्ती पढिरहन सक्नुहुन्छ।',
    errors: {
      invalid_input: 'फोनबाट साइन इन उपलब्ध छैन। इमेल ठेगाना लेख्नुहोस्।',
      code_not_sent: 'कोड पठाउन सकिएन। एकछिनपछि फेरि प्रयास गर्नुहोस्।',
      rate_limited: 'धेरै पटक कोड मागियो। केही बेरपछि फेरि प्रयास गर्नुहोस्।',
      invalid_code: 'कोड मिलेन वा यसको समय सकियो।',
      not_found: 'यो ठेगानामा कुनै खाता छैन, त्यसैले मेटाउनुपर्ने केही छैन।',
      last_admin: 'तपाईं एक मात्र एडमिन हुनुहुन्छ। पहिले समाचार कक्षमा अर्को एडमिन थप्नुहोस्।',
    },
  },
};
