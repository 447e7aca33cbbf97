// The text of a news card, measured and fitted to `availableHeight`.
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_SUMMARY_WORDS } from '@sarsarti/rules/schemas/story.js';
import { truncateWords } from '@sarsarti/rules/text.js';
import { CARD_TYPE_SCALES } from '@sarsarti/rules/tokens.js';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import Typography from '../Typography.jsx';
import { getNextFit, INITIAL_FIT, MAX_CAPTION_FONT_SCALE } from './cardFit.js';
import { formatByline, formatCategoryLine } from './storyLabels.js';

const MAX_TRUNCATED_TITLE_LINES = 3;

export function TruncatedSummary({ style, children }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const lineCount = Math.floor(height / (style.lineHeight * fontScale));
  return (
    <>
      <View
        style={styles.summaryArea}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        {lineCount > 0 && (
          <Typography color="secondary" numberOfLines={lineCount} style={style}>
            {children}
          </Typography>
        )}
      </View>
      <Typography
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        color="accent"
      >
        {t('home.readMore')}
      </Typography>
    </>
  );
}

export default function NewsCardText({ story, nowMs, availableHeight }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const [fit, setFit] = useState(INITIAL_FIT);
  const scale = CARD_TYPE_SCALES[fit.scaleIndex];
  const summary = truncateWords(story.summary, MAX_SUMMARY_WORDS).replace(/\s+/g, ' ');

  function handleLayout(event) {
    setFit(
      getNextFit(fit, { availableHeight, textHeight: event.nativeEvent.layout.height, fontScale }),
    );
  }

  return (
    <View
      testID="card-text"
      onLayout={handleLayout}
      style={[styles.text, fit.isTruncated && { height: availableHeight }]}
    >
      <Typography
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        color="accent"
        numberOfLines={1}
      >
        {formatCategoryLine(story, t)}
      </Typography>
      <Typography
        testID="card-title"
        variant="headline"
        numberOfLines={fit.isTruncated ? MAX_TRUNCATED_TITLE_LINES : undefined}
        style={scale.title}
      >
        {story.title}
      </Typography>
      {fit.isTruncated ? (
        <TruncatedSummary style={scale.summary}>{summary}</TruncatedSummary>
      ) : (
        <Typography color="secondary" style={scale.summary}>
          {summary}
        </Typography>
      )}
      <Typography
        variant="caption"
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        color="muted"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.byline}
      >
        {formatByline(story, nowMs, t)}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  text: { paddingHorizontal: gutter, paddingTop: 10, paddingBottom: 8, gap: 2 },
  summaryArea: { flex: 1, overflow: 'hidden' },
  byline: { marginTop: 2 },
}));
