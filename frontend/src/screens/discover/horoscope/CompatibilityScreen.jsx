import { useState } from 'react';
import { View } from 'react-native';
import { getCompatibility, rankPartners } from '@sarsarti/rules/compatibility.js';
import { localizeDigits } from '@sarsarti/rules/numbers.js';
import { formatSign, SIGN_DETAILS } from '@sarsarti/rules/signs.js';
import BottomSheet from '../../../components/BottomSheet.jsx';
import Icon from '../../../components/Icon.jsx';
import MenuRow from '../../../components/MenuRow.jsx';
import Panel from '../../../components/Panel.jsx';
import Typography from '../../../components/Typography.jsx';
import { useLocale } from '../../../i18n/useLocale.js';
import { useCompatibilityOverrides } from '../../../state/horoscope.js';
import { createStyleHook } from '../../../theme/theme.js';
import Screen from '../../shared/Screen.jsx';
import CompatibilityResult from './CompatibilityResult.jsx';
import SignEmblem from './SignEmblem.jsx';
import SignGrid from './SignGrid.jsx';

const BEST_MATCH_COUNT = 3;

function SignPicker({ label, sign, onChange }) {
  const styles = useStyles();
  const { t, language } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  function selectSign(newSign) {
    onChange(newSign);
    setIsOpen(false);
  }

  return (
    <>
      <Panel onPress={() => setIsOpen(true)} style={styles.picker}>
        <SignEmblem sign={sign} size={52} isFilled={sign !== null} />
        <Typography variant="caption" color="muted" style={styles.pickerLabel}>
          {label}
        </Typography>
        <Typography variant="subtitle" align="center">
          {sign ? SIGN_DETAILS[sign][language] : t('horoscope.choose')}
        </Typography>
      </Panel>
      <BottomSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <SignGrid highlightedSign={sign} onSelect={selectSign} />
      </BottomSheet>
    </>
  );
}

function BestMatches({ sign, overrides, onSelect }) {
  const { t, language } = useLocale();
  const partners = rankPartners(sign, overrides).slice(0, BEST_MATCH_COUNT);
  return (
    <View>
      <Typography role="heading" variant="bodyStrong">
        {t('horoscope.bestMatches', { sign: SIGN_DETAILS[sign][language] })}
      </Typography>
      {partners.map((partner) => (
        <MenuRow
          key={partner.sign}
          icon={`zodiac-${partner.sign}`}
          label={formatSign(partner.sign, language)}
          trailing={
            <Typography variant="subtitle">{localizeDigits(partner.score, language)}</Typography>
          }
          onPress={() => onSelect(partner.sign)}
        />
      ))}
    </View>
  );
}

export default function CompatibilityScreen({ route }) {
  const styles = useStyles();
  const { t } = useLocale();
  const overrides = useCompatibilityOverrides();
  const [signA, setSignA] = useState(route.params.sign);
  const [signB, setSignB] = useState(null);

  return (
    <Screen title={t('horoscope.compatibility')} isScrollable>
      <View style={styles.pickers}>
        <SignPicker label={t('horoscope.firstSign')} sign={signA} onChange={setSignA} />
        <Icon name="heart-outline" color="muted" />
        <SignPicker label={t('horoscope.secondSign')} sign={signB} onChange={setSignB} />
      </View>
      {signA && signB ? (
        <CompatibilityResult compatibility={getCompatibility({ signA, signB }, overrides)} />
      ) : (
        <Typography color="secondary" align="center" style={styles.prompt}>
          {t('horoscope.chooseBoth')}
        </Typography>
      )}
      {signA && <BestMatches sign={signA} overrides={overrides} onSelect={setSignB} />}
    </Screen>
  );
}

const useStyles = createStyleHook(() => ({
  pickers: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  picker: { flex: 1, padding: 12, alignItems: 'center' },
  pickerLabel: { marginTop: 6 },
  prompt: { paddingVertical: 16 },
}));
