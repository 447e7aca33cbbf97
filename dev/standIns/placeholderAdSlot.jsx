// An AdSlot that fills every slot with a placeholder.
import StatusMessage from '../../frontend/src/components/StatusMessage.jsx';

const TEXT = {
  en: { title: 'Your advertisement here', message: 'An ad provider fills this card.' },
  ne: { title: 'तपाईंको विज्ञापन यहाँ', message: 'यो कार्ड विज्ञापन प्रदायकले भर्छ।' },
};

export function createPlaceholderAdSlot() {
  return {
    renderAd: ({ language }) => <StatusMessage icon="bullhorn-outline" {...TEXT[language]} />,
  };
}
