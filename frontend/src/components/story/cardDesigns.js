import NewsCardBody from './NewsCardBody.jsx';
import TributeCardBody from './TributeCardBody.jsx';

const NEWS_DESIGN = { Body: NewsCardBody, background: 'card' };
const DESIGNS_BY_POST_TYPE = {
  condolence: { Body: TributeCardBody, background: 'memorial' },
  congratulations: { Body: TributeCardBody, background: 'celebration' },
};

/** Returns the card's `Body` component and the token name of its `background`. */
export const getCardDesign = (story) => DESIGNS_BY_POST_TYPE[story.postType] ?? NEWS_DESIGN;
