import { View } from 'react-native';
import { formatSign, SIGN_DETAILS, SIGNS } from '@sarsarti/rules/signs.js';
import Panel from '../../../components/Panel.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { createStyleHook } from '../../../theme/theme.js';
import SignEmblem from './SignEmblem.jsx';

const FIRST_LINE_SYLLABLE_COUNT = 5;
// Three columns leave no room for larger text.
const MAX_FONT_SCALE = 1.2;

function formatSyllableLines(sign) {
  const syllables = SIGN_DETAILS[sign].syllables.split(' ');
  const firstLine = syllables.slice(0, FIRST_LINE_SYLLABLE_COUNT).join(' ');
  return `${firstLine}\n${syllables.slice(FIRST_LINE_SYLLABLE_COUNT).join(' ')}`;
}

export default function SignGrid({ highlightedSign, hasSyllables, onSelect }) {
  const styles = useStyles();
  const { language } = useLocale();
  return (
    <View style={styles.grid}>
      {SIGNS.map((sign) => (
        <Panel
          key={sign}
          aria-label={`${formatSign(sign, language)}, ${SIGN_DETAILS[sign].syllables}`}
          onPress={() => onSelect(sign)}
          style={[styles.cell, sign === highlightedSign && styles.highlighted]}
        >
          <SignEmblem sign={sign} size={40} isFilled={sign === highlightedSign} />
          <Typography
            variant="bodyStrong"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            align="center"
            style={styles.name}
          >
            {SIGN_DETAILS[sign][language]}
          </Typography>
          {language === 'en' && (
            <Typography variant="small" maxFontSizeMultiplier={MAX_FONT_SCALE} color="secondary">
              {SIGN_DETAILS[sign].roman}
            </Typography>
          )}
          {hasSyllables && (
            <Typography
              variant="caption"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              color="muted"
              align="center"
            >
              {formatSyllableLines(sign)}
            </Typography>
          )}
        </Panel>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: {
    flexBasis: '30%',
    flexGrow: 1,
    paddingHorizontal: 4,
    paddingVertical: 10,
    alignItems: 'center',
  },
  highlighted: { borderColor: colors.accent },
  name: { marginTop: 4 },
}));
