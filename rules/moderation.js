// Which decisions a post is open to, and the standard reasons that its author is given.

/** How long a suspension outlives its deleted account. The Privacy Policy states this period. */
export const SUSPENSION_RETENTION_DAYS = 365;

export const STATUS_BY_DECISION = {
  approve: 'published',
  reject: 'rejected',
  remove: 'removed',
  restore: 'published',
};

/** On a reported post, "restore" dismisses the reports and "remove" upholds them. */
export function getAllowedDecisions({ status, queuedAt }) {
  if (status === 'pending') return ['approve', 'reject'];
  if (queuedAt) return ['restore', 'remove'];
  return status === 'published' ? ['remove'] : ['restore'];
}

export const STANDARD_REASONS = {
  spam: {
    en: 'Advertising and repeated posts are not allowed.',
    ne: 'विज्ञापन र दोहोरिएका पोस्ट राख्न पाइँदैन।',
  },
  harassment: {
    en: 'Posts may not insult or target a person.',
    ne: 'कसैको अपमान गर्ने वा सताउने पोस्ट राख्न पाइँदैन।',
  },
  hate: {
    en: 'Posts may not attack a caste, religion or community.',
    ne: 'कुनै जात, धर्म वा समुदायप्रति घृणा फैलाउन पाइँदैन।',
  },
  violence: {
    en: 'Posts may not threaten or show violence.',
    ne: 'धम्की दिने वा हिंसा देखाउने पोस्ट राख्न पाइँदैन।',
  },
  misinformation: {
    en: 'We could not confirm this. Please add where it comes from.',
    ne: 'यो कुरा पुष्टि हुन सकेन। कृपया स्रोत खुलाउनुहोस्।',
  },
  photo: {
    en: 'The photo is unclear or does not suit the post.',
    ne: 'तस्बिर स्पष्ट छैन वा पोस्टसँग मिल्दैन।',
  },
  other: {
    en: 'This post does not follow the Terms of Use.',
    ne: 'यो पोस्ट प्रयोगका सर्तअनुसार छैन।',
  },
};

export const AUTOMATIC_REMOVAL_REASON = {
  en: 'Readers reported this post. It is hidden until a moderator reviews it.',
  ne: 'पाठकहरूले यो पोस्टबारे उजुरी गरेकाले समीक्षा नहुन्जेल लुकाइएको छ।',
};
