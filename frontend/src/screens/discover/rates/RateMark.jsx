import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import Icon from '../../../components/Icon.jsx';
import { createStyleHook } from '../../../theme/theme.js';
import { FLAGS_BY_CURRENCY } from './flags.js';

const MARK_WIDTH = 30;

const ICONS_BY_CODE = {
  fine_gold: { name: 'gold', color: 'flame' },
  tejabi_gold: { name: 'ring', color: 'flame' },
  silver: { name: 'gold', color: 'muted' },
  petrol: { name: 'motorbike', color: 'accent' },
  diesel: { name: 'truck', color: 'accent' },
  kerosene: { name: 'fire', color: 'accent' },
};

/** A currency's flag, or the icon of a metal or fuel. */
export default function RateMark({ code }) {
  const styles = useStyles();
  const flag = FLAGS_BY_CURRENCY[code];
  if (!flag) return <Icon name="cash" color="accent" size={MARK_WIDTH} {...ICONS_BY_CODE[code]} />;
  return (
    <View aria-hidden style={styles.flag}>
      <SvgXml xml={flag} width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  flag: {
    width: MARK_WIDTH,
    height: 21,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
}));
