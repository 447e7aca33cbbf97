// The brand band of a share card. It prints the link, because some apps drop the accompanying text.
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook, useAppTheme } from '../../theme/theme.js';
import BrandMark from '../BrandMark.jsx';
import Typography from '../Typography.jsx';

const RIDGE_HEIGHT = 56;

export default function ShareCardFooter({ link, width, color }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { t } = useLocale();
  return (
    <View style={[styles.footer, { backgroundColor: colors[color] }]}>
      <View style={styles.ridge}>
        <Svg
          width={width}
          height={RIDGE_HEIGHT}
          viewBox="0 0 360 56"
          preserveAspectRatio="none"
          aria-hidden
        >
          <Path
            d="m170 56 52-30 22 14 46-38 38 32 32-18v40Z"
            fill={colors.onAccent}
            opacity={0.12}
          />
        </Svg>
      </View>
      <BrandMark color="onAccent" chevronColor={color} />
      <View style={styles.text}>
        <Typography
          variant="captionStrong"
          color="onAccent"
        >{`${t('common.appName')} · ${t('share.tagline')}`}</Typography>
        <Typography variant="caption" color="onAccent">
          {link.replace(/^https?:\/\//, '')}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  footer: {
    paddingHorizontal: gutter,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  ridge: { position: 'absolute', left: 0, bottom: 0 },
  text: { flex: 1 },
}));
