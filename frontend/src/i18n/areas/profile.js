import { DELETION_WARNING } from '@sarsarti/rules/legal/deletionWarning.js';

// A language is named in its own script, so that a reader of either can find theirs.
const LANGUAGE_NAMES = { ne: 'नेपाली', en: 'English' };

export default {
  en: {
    guestTitle: 'Reading as a guest',
    unnamed: 'New member',
    suspended:
      'Your account is suspended. You can still read, but not react, vote or post. To appeal, contact the publisher from Settings.',
    accountId: 'Give this account ID in your appeal',
    startStreak: 'Start a streak',
    startStreakHint: 'Finish today’s pack to light the flame.',
    settings: 'Settings',
    edit: 'Edit profile',
    removePhoto: 'Remove photo',
    saveChanges: 'Save changes',
    updated: 'Profile updated',
    signOut: 'Sign out',
    unsent: {
      title: 'Sign out and lose changes?',
      message:
        'This phone has a draft or changes that have not reached your account. Signing out removes them.',
      confirm: 'Sign out anyway',
    },
    groups: { reading: 'Reading', account: 'Account' },
    preferences: { theme: 'Theme', language: 'App language', storyLanguage: 'Story languages' },
    options: { light: 'Light', dark: 'Dark', system: 'System', both: 'Both', ...LANGUAGE_NAMES },
    dataSaver: 'Data saver',
    dataSaverHint: 'Loads smaller pictures.',
    deletion: {
      label: 'Delete account',
      title: 'Delete your account?',
      message: DELETION_WARNING.en,
      confirm: 'Delete my account',
      done: 'Your account has been deleted',
    },
    errors: { last_admin: 'You are the only admin. Add another admin in the newsroom first.' },
  },
  ne: {
    guestTitle: 'अतिथि पाठक',
    unnamed: 'नयाँ सदस्य',
    suspended:
      'तपाईंको खाता निलम्बित छ। पढ्न सक्नुहुन्छ, तर प्रतिक्रिया, मत र पोस्ट बन्द छन्। पुनर्विचारका लागि सेटिङबाट प्रकाशकलाई सम्पर्क गर्नुहोस्।',
    accountId: 'सम्पर्क गर्दा यो खाता आईडी दिनुहोस्',
    startStreak: 'दिनहुँ पढ्न थाल्नुहोस्',
    startStreakHint: 'आजको प्याक सकेपछि गन्ती सुरु हुन्छ।',
    settings: 'सेटिङ',
    edit: 'प्रोफाइल सम्पादन',
    removePhoto: 'तस्बिर हटाउनुहोस्',
    saveChanges: 'सेभ गर्नुहोस्',
    updated: 'प्रोफाइल सेभ भयो',
    signOut: 'साइन आउट',
    unsent: {
      title: 'साइन आउट गर्ने?',
      message: 'यो फोनमा तपाईंको खातामा नपुगेका ड्राफ्ट वा परिवर्तन छन्। साइन आउट गर्दा ती हट्छन्।',
      confirm: 'तैपनि साइन आउट गर्नुहोस्',
    },
    groups: { reading: 'पढाइ', account: 'खाता' },
    preferences: { theme: 'थिम', language: 'एपको भाषा', storyLanguage: 'समाचारको भाषा' },
    options: { light: 'उज्यालो', dark: 'अँध्यारो', system: 'फोनअनुसार', both: 'दुवै', ...LANGUAGE_NAMES },
    dataSaver: 'डेटा बचत',
    dataSaverHint: 'साना तस्बिर लोड गर्छ।',
    deletion: {
      label: 'खाता मेटाउनुहोस्',
      title: 'खाता मेटाउने?',
      message: DELETION_WARNING.ne,
      confirm: 'मेरो खाता मेटाउनुहोस्',
      done: 'तपाईंको खाता मेटाइयो',
    },
    errors: { last_admin: 'तपाईं एक मात्र एडमिन हुनुहुन्छ। पहिले समाचार कक्षमा अर्को एडमिन थप्नुहोस्।' },
  },
};
