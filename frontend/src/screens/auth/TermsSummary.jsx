import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { TERMS } from '@sarsarti/rules/legal/terms.js';
import BulletList from '../../components/BulletList.jsx';
import Panel from '../../components/Panel.jsx';
import TextLink from '../../components/TextLink.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { createStyleHook } from '../../theme/theme.js';

export default function TermsSummary() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t, language } = useLocale();
  return (
    <Panel style={styles.panel}>
      <Typography role="heading" variant="bodyStrong">
        {TERMS[language].title}
      </Typography>
      <BulletList items={TERMS[language].highlights} variant="caption" />
      <View style={styles.links}>
        <TextLink label={t('auth.readTerms')} onPress={() => navigation.navigate('Terms')} />
        <TextLink label={t('auth.readPrivacy')} onPress={() => navigation.navigate('Privacy')} />
      </View>
    </Panel>
  );
}

const useStyles = createStyleHook(() => ({
  panel: { paddingTop: 12, paddingBottom: 0, gap: 2 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24 },
}));
