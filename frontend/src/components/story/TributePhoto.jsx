// The photo of a tribute, uncropped: under a garland on a memorial, and on confetti otherwise.
import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { createStyleHook } from '../../theme/theme.js';
import { useLayoutSize } from '../../utils/useLayoutSize.js';
import Picture from '../Picture.jsx';
import Confetti from './Confetti.jsx';
import Garland from './Garland.jsx';

const DEFAULT_ASPECT_RATIO = 0.8;
const MIN_AREA_HEIGHT = 40;
// The fraction of the area's width and height that the photo may take. Artwork fills the rest.
const PHOTO_FRACTION = 0.86;

function useAspectRatio(uri) {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(DEFAULT_ASPECT_RATIO),
    );
  }, [uri]);
  return aspectRatio;
}

function fitPhoto(area, aspectRatio) {
  const width = Math.min(area.width, area.height * aspectRatio) * PHOTO_FRACTION;
  return { width, height: width / aspectRatio };
}

function MemorialPortrait({ size, ...pictureProps }) {
  const styles = useStyles();
  // On a landscape photo a full-width garland would reach the face.
  const garlandWidth = Math.min(size.width, size.height) / PHOTO_FRACTION;
  return (
    <View style={[styles.portrait, { paddingBottom: garlandWidth * 0.12 }]}>
      <Picture {...pictureProps} style={[styles.photo, size]} />
      <Garland width={garlandWidth} style={styles.garland} />
    </View>
  );
}

function FramedPhoto({ size, ...pictureProps }) {
  const styles = useStyles();
  return (
    <>
      <Confetti />
      <View style={styles.frame}>
        <Picture {...pictureProps} style={[styles.photo, size]} />
      </View>
    </>
  );
}

/** `style` must give the view a height. `pictureProps`, such as `onLoad`, go to the image. */
export default function TributePhoto({ story, uri, style, ...pictureProps }) {
  const styles = useStyles();
  const [area, handleLayout] = useLayoutSize();
  const aspectRatio = useAspectRatio(uri);
  const Photo = story.postType === 'condolence' ? MemorialPortrait : FramedPhoto;
  return (
    <View style={[styles.area, style]} onLayout={handleLayout}>
      {area?.height >= MIN_AREA_HEIGHT && (
        <Photo
          uri={uri}
          placeholder={story.imagePlaceholders[0]}
          resizeMode="contain"
          size={fitPhoto(area, aspectRatio)}
          {...pictureProps}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  area: { alignItems: 'center', justifyContent: 'center' },
  photo: { borderRadius: radii.small },
  portrait: { alignSelf: 'stretch', alignItems: 'center' },
  garland: { position: 'absolute', bottom: 0 },
  frame: {
    padding: 4,
    borderRadius: radii.medium,
    backgroundColor: colors.card,
    transform: [{ rotate: '-2deg' }],
  },
}));
