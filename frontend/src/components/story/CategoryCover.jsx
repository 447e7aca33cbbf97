// The artwork of a story that has no image.
import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { CATEGORY_COVERS, COVER_RIDGE_PATHS } from '@sarsarti/rules/tokens.js';
import Icon from '../Icon.jsx';

export default function CategoryCover({ category, iconSize = 56, style }) {
  const gradientId = `sky${useId().replace(/\W/g, '')}`;
  const { icon, top, bottom } = CATEGORY_COVERS[category];
  const [canFitIcon, setCanFitIcon] = useState(true);
  return (
    <View
      aria-hidden
      style={[styles.cover, style]}
      onLayout={(event) => setCanFitIcon(event.nativeEvent.layout.height >= iconSize)}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 300"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={top} />
            <Stop offset="1" stopColor={bottom} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={300} fill={`url(#${gradientId})`} />
        {COVER_RIDGE_PATHS.map((path) => (
          <Path key={path} d={path} fill={top} opacity={0.5} />
        ))}
      </Svg>
      {canFitIcon && <Icon name={icon} size={iconSize} color="onScrim" />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
