import { View } from 'react-native';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';
import SkeletonBlock from '../SkeletonBlock.jsx';
import CardFrame from './CardFrame.jsx';

const LINES = [
  ['24%', 12],
  ['92%', 22],
  ['64%', 22],
  ['100%', 14],
  ['96%', 14],
  ['98%', 14],
  ['52%', 14],
];

export default function CardSkeleton() {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <CardFrame accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonBlock style={styles.image} />
      <View style={styles.text}>
        {LINES.map(([width, height]) => (
          <SkeletonBlock key={width} width={width} height={height} />
        ))}
      </View>
    </CardFrame>
  );
}

const useStyles = createStyleHook(({ gutter }) => ({
  image: { flex: 1, borderRadius: 0 },
  text: { padding: gutter, paddingBottom: 64, gap: 12 },
}));
