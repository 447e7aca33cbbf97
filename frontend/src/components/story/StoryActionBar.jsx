// The reactions, Save and Share under a story.
import { useState } from 'react';
import { View } from 'react-native';
import { REACTION_TYPES } from '@sarsarti/rules/schemas/story.js';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import IconAction from '../IconAction.jsx';
import ReactionButton from './ReactionButton.jsx';

const MEMORIAL_REACTION_TYPES = ['love', 'sad'];

export default function StoryActionBar({
  reactionCounts,
  myReaction,
  isMemorial,
  isSaved,
  canReact,
  onReact,
  onSave,
  onShare,
}) {
  const styles = useStyles();
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(!isMemorial);
  const visibleTypes = REACTION_TYPES.filter(
    (type) => isExpanded || type === myReaction || MEMORIAL_REACTION_TYPES.includes(type),
  );

  return (
    <View style={styles.bar}>
      {visibleTypes.map((type) => (
        <ReactionButton
          key={type}
          type={type}
          count={reactionCounts[type]}
          isSelected={type === myReaction}
          disabled={!canReact}
          onReact={onReact}
        />
      ))}
      {!isExpanded && (
        <IconAction
          icon="dots-horizontal"
          label={t('home.moreReactions')}
          color="muted"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <IconAction
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? t('home.saved') : t('home.save')}
        color={isSaved ? 'accent' : 'secondary'}
        hasHaptics
        onPress={onSave}
        style={styles.save}
      />
      <IconAction
        icon="share-variant-outline"
        label={t('home.share')}
        color="secondary"
        onPress={onShare}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  save: { marginLeft: 'auto' },
}));
