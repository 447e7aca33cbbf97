import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NewsCardText from './NewsCardText.jsx';
import StoryPicture from './StoryPicture.jsx';

/** The body of an editorial or brief news card. The image takes the height that the text leaves. */
export default function NewsCardBody({ story, imageUri, nowMs }) {
  const [height, setHeight] = useState(0);

  function handleLayout(event) {
    const measuredHeight = Math.round(event.nativeEvent.layout.height);
    // A screen that is covered by another measures 0.
    if (measuredHeight > 0) setHeight(measuredHeight);
  }

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      <StoryPicture story={story} uri={imageUri} style={styles.fill} />
      {/* The key restarts the fit from the largest type when the card's height changes. */}
      {height > 0 && (
        <NewsCardText key={height} story={story} nowMs={nowMs} availableHeight={height} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
