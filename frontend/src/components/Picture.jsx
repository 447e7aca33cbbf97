import { useMemo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';
import { createStyleHook } from '../theme/theme.js';

function decodePlaceholder(placeholder) {
  return thumbHashToDataURL(Uint8Array.from(atob(placeholder), (byte) => byte.charCodeAt(0)));
}

/**
 * An image over its blurred ThumbHash `placeholder`, which shows alone while `uri` is null. Without
 * `alt` it is decorative.
 */
export default function Picture({
  uri,
  placeholder,
  alt,
  resizeMode = 'cover',
  style,
  ...imageProps
}) {
  const styles = useStyles();
  // An image that is already on the device loads as fast as its placeholder would.
  const [needsDownload] = useState(uri === null || /^https?:/.test(uri));
  const placeholderUri = useMemo(
    () => needsDownload && placeholder && decodePlaceholder(placeholder),
    [needsDownload, placeholder],
  );
  return (
    <View style={[styles.frame, style]}>
      {Boolean(placeholderUri) && (
        <Image source={{ uri: placeholderUri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
      )}
      {uri !== null && (
        <Image
          source={{ uri }}
          accessible={Boolean(alt)}
          aria-label={alt}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.fill },
}));
