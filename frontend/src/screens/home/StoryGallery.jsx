// A story's images, uncropped, in a horizontal pager.
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import IconAction from '../../components/IconAction.jsx';
import Picture from '../../components/Picture.jsx';
import CategoryCover from '../../components/story/CategoryCover.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useImageUri } from '../../state/stories/offlineImages.js';
import { createStyleHook, useAppTheme } from '../../theme/theme.js';
import { joinLabels } from '../../utils/joinLabels.js';
import { isMotionReduced } from '../../utils/motion.js';

const ASPECT_RATIO = 1.2;

function GalleryImage({ imageUrl, ...pictureProps }) {
  return <Picture uri={useImageUri(imageUrl)} resizeMode="contain" {...pictureProps} />;
}

export default function StoryGallery({ story }) {
  const styles = useStyles();
  const { t } = useLocale();
  const width = useWindowDimensions().width - 2 * useAppTheme().gutter;
  const scrollRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const total = story.imageUrls.length;
  if (total === 0)
    return <CategoryCover category={story.category} style={[styles.frame, styles.cover]} />;

  const scrollToIndex = (index) =>
    scrollRef.current.scrollTo({
      x: ((index + total) % total) * width,
      animated: !isMotionReduced(),
    });
  const caption = joinLabels([
    total > 1 && t('home.photoPosition', { number: currentIndex + 1, total }),
    story.photoCredit && t('home.photoCredit', { credit: story.photoCredit }),
  ]);

  return (
    <View>
      <View style={styles.frame}>
        <ScrollView
          ref={scrollRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={(event) =>
            setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))
          }
        >
          {story.imageUrls.map((imageUrl, index) => (
            <GalleryImage
              key={index}
              imageUrl={imageUrl}
              placeholder={story.imagePlaceholders[index]}
              alt={t('home.photoPosition', { number: index + 1, total })}
              style={{ width, height: width / ASPECT_RATIO }}
            />
          ))}
        </ScrollView>
      </View>
      {Boolean(caption) && (
        <View style={styles.captionRow}>
          <Typography variant="caption" color="muted" style={styles.caption}>
            {caption}
          </Typography>
          {total > 1 && (
            <>
              <IconAction
                icon="chevron-left"
                label={t('home.previousPhoto')}
                onPress={() => scrollToIndex(currentIndex - 1)}
              />
              <IconAction
                icon="chevron-right"
                label={t('home.nextPhoto')}
                onPress={() => scrollToIndex(currentIndex + 1)}
              />
            </>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ radii }) => ({
  frame: { borderRadius: radii.large, overflow: 'hidden' },
  cover: { height: 160 },
  captionRow: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, paddingVertical: 4 },
}));
