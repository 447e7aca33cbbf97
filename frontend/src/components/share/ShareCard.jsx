// The branded image that a shared story travels as. It is light in both themes. Its artwork is
// SVG and its words are Text, because SVG text does not shape Devanagari.
import { View } from 'react-native';
import { isTribute } from '@sarsarti/rules/schemas/story.js';
import { AppThemeContext, THEMES } from '../../theme/theme.js';
import { getCardDesign } from '../story/cardDesigns.js';
import { NewsShareBody, TributeShareBody } from './ShareCardBodies.jsx';
import ShareCardFooter from './ShareCardFooter.jsx';

/** `bodyProps` are `imageUri`, `imageProps` (load handlers) and `bsCorrections`. */
export default function ShareCard({ ref, story, link, width, ...bodyProps }) {
  const { background } = getCardDesign(story);
  const Body = isTribute(story) ? TributeShareBody : NewsShareBody;
  return (
    <AppThemeContext value={THEMES.light}>
      <View
        ref={ref}
        collapsable={false}
        style={{ width, backgroundColor: THEMES.light.colors[background] }}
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
