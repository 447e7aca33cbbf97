// The body of a memorial or congratulations card. The photo takes the height that the text leaves.
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_TYPE_SCALES } from '@sarsarti/rules/tokens.js';
import { useLayoutSize } from '../../utils/useLayoutSize.js';
import Typography from '../Typography.jsx';
import { getNextFit, INITIAL_FIT } from './cardFit.js';
import { TruncatedSummary } from './NewsCardText.jsx';
import TributeFrame from './TributeFrame.jsx';
import TributePhoto from './TributePhoto.jsx';
import TributeText from './TributeText.jsx';

// A face needs more height than a news photo, so the type steps down sooner.
const MIN_PHOTO_HEIGHT = 150;

function FittedText({ availableHeight, ...textProps }) {
  const { fontScale } = useWindowDimensions();
  const [fit, setFit] = useState(INITIAL_FIT);
  const scale = CARD_TYPE_SCALES[fit.scaleIndex];
  const Message = fit.isTruncated ? TruncatedSummary : Typography;

  function handleLayout({ nativeEvent: { layout } }) {
    const constraints = { availableHeight, fontScale, minImageHeight: MIN_PHOTO_HEIGHT };
    setFit(getNextFit(fit, { ...constraints, textHeight: layout.height }));
  }

  return (
    <View
      testID="card-text"
      onLayout={handleLayout}
      style={[styles.text, fit.isTruncated && { height: availableHeight }]}
    >
      <TributeText
        {...textProps}
        nameProps={{
          testID: 'card-title',
          numberOfLines: fit.isTruncated ? 2 : undefined,
          style: scale.title,
        }}
      >
        <Message color="secondary" style={StyleSheet.flatten([scale.summary, styles.message])}>
          {textProps.story.summary.replace(/\s+/g, ' ')}
        </Message>
      </TributeText>
    </View>
  );
}

export default function TributeCardBody({ story, imageUri, ...textProps }) {
  const [area, handleLayout] = useLayoutSize();
  return (
    <TributeFrame story={story} style={styles.fill}>
      <View style={styles.fill} onLayout={handleLayout}>
        <TributePhoto story={story} uri={imageUri} style={styles.fill} />
        {area && (
          <FittedText
            key={area.height}
            story={story}
            availableHeight={area.height}
            {...textProps}
          />
        )}
      </View>
    </TributeFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  text: { paddingHorizontal: 12, paddingTop: 2 },
  message: { marginTop: 4, textAlign: 'center' },
});
