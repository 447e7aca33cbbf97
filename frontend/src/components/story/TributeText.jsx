import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import Typography from '../Typography.jsx';
import { MAX_CAPTION_FONT_SCALE } from './cardFit.js';
import { formatByline } from './storyLabels.js';
import { formatTributeDetails } from './tributeLabels.js';

/** The name, details and byline of a tribute, with `children` as its message. */
export default function TributeText({ story, nowMs, bsCorrections, nameProps, children }) {
  const styles = useStyles();
  const locale = useLocale();
  return (
    <>
      <Typography variant="headline" align="center" {...nameProps}>
        {story.title}
      </Typography>
      {formatTributeDetails(story, locale, bsCorrections).map((line) => (
        <Typography
          key={line}
          variant="caption"
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          color="memorialText"
          align="center"
        >
          {line}
        </Typography>
      ))}
      {children}
      <Typography
        variant="caption"
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        color="muted"
        align="center"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.byline}
      >
        {formatByline(story, nowMs, locale.t)}
      </Typography>
    </>
  );
}

const useStyles = createStyleHook(() => ({ byline: { marginTop: 4 } }));
