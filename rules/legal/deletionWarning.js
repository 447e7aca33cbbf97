// Shown before an account is deleted, in the app and on the web.
export const DELETION_WARNING = {
  en: 'You are signed out everywhere and your posts are hidden at once. Your posts, pictures, reactions, saved stories and streak are erased within 30 days. This cannot be undone.',
  ne: 'सबै फोनबाट तुरुन्तै साइन आउट हुन्छ र तपाईंका पोस्ट देखिन छाड्छन्। पोस्ट, तस्बिर, प्रतिक्रिया, सेभ गरेका समाचार र लगातार पढेका दिन ३० दिनभित्र मेटिन्छन्। मेटिएको खाता फर्काउन सकिँदैन।',
};
