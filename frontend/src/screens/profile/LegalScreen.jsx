import { View } from 'react-native';
import { localizeLegalDocument } from '@sarsarti/rules/legal/documents.js';
import { PRIVACY_POLICY } from '@sarsarti/rules/legal/privacy.js';
import { TERMS } from '@sarsarti/rules/legal/terms.js';
import BulletList from '../../components/BulletList.jsx';
import TextLink from '../../components/TextLink.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { useServerConfig } from '../../state/serverConfig.js';
import { createStyleHook } from '../../theme/theme.js';
import Screen from '../shared/Screen.jsx';

const DOCUMENTS_BY_ROUTE = { Terms: TERMS, Privacy: PRIVACY_POLICY };

export default function LegalScreen({ route, navigation }) {
  const styles = useStyles();
  const { language } = useLocale();
  const publisher = useServerConfig()?.publisher;
  const { title, updatedLabel, highlights, sections } = localizeLegalDocument(
    DOCUMENTS_BY_ROUTE[route.name],
    { language, publisher },
  );
  const otherRouteName = route.name === 'Terms' ? 'Privacy' : 'Terms';

  return (
    <Screen title={title} isScrollable>
      <View style={styles.highlights}>
        <BulletList items={highlights} variant="label" color="text" />
      </View>
      {sections.map(({ heading, text, items }) => (
        <View key={heading} style={styles.section}>
          <Typography role="heading" aria-level={2} variant="subtitle">
            {heading}
          </Typography>
          <Typography color="secondary" selectable>
            {text}
          </Typography>
          {items && <BulletList items={items} />}
        </View>
      ))}
      <Typography variant="caption" color="muted">
        {updatedLabel}
      </Typography>
      <TextLink
        label={DOCUMENTS_BY_ROUTE[otherRouteName][language].title}
        onPress={() => navigation.replace(otherRouteName)}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, radii, gutter }) => ({
  highlights: { padding: gutter, borderRadius: radii.medium, backgroundColor: colors.accentTint },
  section: { marginTop: 8, gap: 4 },
}));
