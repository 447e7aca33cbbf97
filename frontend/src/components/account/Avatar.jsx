import { Image, StyleSheet, View } from 'react-native';
import { getRenditionUrl } from '@sarsarti/rules/images.js';
import { createStyleHook } from '../../theme/theme.js';
import Icon from '../Icon.jsx';
import Typography from '../Typography.jsx';

// The first letter with its vowel signs. A virama (U+094D) joins the next consonant, as in "श्री".
const FIRST_SYLLABLE = /\p{L}(?:\u094d\p{L}|\p{M})*/u;

/** A member's photo over their initial, which shows until the photo loads. A guest gets an icon. */
export default function Avatar({ name = '', imageUrl, size }) {
  const styles = useStyles();
  const initial = FIRST_SYLLABLE.exec(name)?.[0].toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {initial ? (
        <Typography
          variant="title"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
        >
          {initial}
        </Typography>
      ) : (
        <Icon name="account" size={size * 0.56} color="accent" />
      )}
      {Boolean(imageUrl) && (
        <Image
          source={{ uri: getRenditionUrl(imageUrl, 'small') }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
