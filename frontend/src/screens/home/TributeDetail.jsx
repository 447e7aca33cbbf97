// Story detail of a memorial or congratulations post: the card's design at full length.
import { View } from 'react-native';
import Panel from '../../components/Panel.jsx';
import { getCardDesign } from '../../components/story/cardDesigns.js';
import TributeFrame from '../../components/story/TributeFrame.jsx';
import TributePhoto from '../../components/story/TributePhoto.jsx';
import TributeText from '../../components/story/TributeText.jsx';
import Typography from '../../components/Typography.jsx';
import { useBsCorrections } from '../../state/calendar.js';
import { useNowMs } from '../../state/clock.js';
import { useImageUri } from '../../state/stories/offlineImages.js';
import { createStyleHook, useAppTheme } from '../../theme/theme.js';

const NAME_PROPS = { role: 'heading', variant: 'title', selectable: true };

export default function TributeDetail({ story }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const imageUri = useImageUri(story.imageUrls[0]);
  const nowMs = useNowMs();
  const bsCorrections = useBsCorrections();
  return (
    <Panel style={[styles.panel, { backgroundColor: colors[getCardDesign(story).background] }]}>
      <TributeFrame story={story} style={styles.frame}>
        <TributePhoto story={story} uri={imageUri} alt={story.title} style={styles.photo} />
        <View style={styles.text}>
          <TributeText
            story={story}
            nowMs={nowMs}
            bsCorrections={bsCorrections}
            nameProps={NAME_PROPS}
          >
            <Typography align="center" selectable style={styles.message}>
              {story.summary}
            </Typography>
          </TributeText>
        </View>
      </TributeFrame>
    </Panel>
  );
}

const useStyles = createStyleHook(({ radii, gutter }) => ({
  panel: { margin: gutter, marginTop: 0, padding: 0, borderRadius: radii.large },
  frame: { paddingTop: gutter, paddingBottom: gutter },
  photo: { height: 300 },
  text: { paddingHorizontal: gutter, paddingTop: 4 },
  message: { marginVertical: 12 },
}));
