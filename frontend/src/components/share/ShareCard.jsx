// The branded image that a shared story travels as. It is light in both themes. Its artwork is
// SVG and its words are Text, because SVG text does not shape Devanagari.
import { View } from 'react-native';
import { isTribute } from '@sarsarti/rules/schemas/story.js';
import { AppThemeContext, THEMES } from '../../theme/theme.js';
import { getCardDesign } from '../story/cardDesigns.js';
import { NewsShareBody, TributeShareBody } from './ShareCardBodies.jsx';
import ShareCardFooter from './ShareCardFooter.jsx';

// The recipient gets the same image whatever the sender's text size.
const CARD_THEME = { ...THEMES.light, allowFontScaling: false };

/** `bodyProps` are `imageUri`, `imageProps` (load handlers) and `bsCorrections`. */
export default function ShareCard({ ref, story, link, width, ...bodyProps }) {
  const { background } = getCardDesign(story);
  const Body = isTribute(story) ? TributeShareBody : NewsShareBody;
  return (
    <AppThemeContext value={CARD_THEME}>
      <View
        ref={ref}
        collapsable={false}
        style={{ width, backgroundColor: CARD_THEME.colors[background] }}
      >
        <Body story={story} {...bodyProps} />
        <ShareCardFooter
          link={link}
          width={width}
          color={story.postType === 'condolence' ? 'memorialText' : 'accent'}
        />
      </View>
    </AppThemeContext>
  );
}
