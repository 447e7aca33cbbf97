import { View } from 'react-native';
import { LANGUAGES } from '@sarsarti/rules/schemas/common.js';
import SegmentedChoice from '../../components/form/SegmentedChoice.jsx';
import MenuGroup from '../../components/MenuGroup.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import Typography from '../../components/Typography.jsx';
import { useLocale } from '../../i18n/useLocale.js';
import { STORY_LANGUAGE_OPTIONS, THEME_OPTIONS, usePreferences } from '../../state/preferences.js';
import { createStyleHook } from '../../theme/theme.js';

function PreferenceChoice({ name, values, selectedValue }) {
  const styles = useStyles();
  const { t } = useLocale();
  const label = t(`profile.preferences.${name}`);
  return (
    <View style={styles.choice}>
      <Typography variant="label">{label}</Typography>
      <SegmentedChoice
        label={label}
        options={values.map((value) => ({ value, label: t(`profile.options.${value}`) }))}
        value={selectedValue}
        onChange={(value) => usePreferences.setState({ [name]: value })}
      />
    </View>
  );
}

export default function ReadingSettings() {
  const { t, language } = useLocale();
  const { theme, storyLanguage, isDataSaverOn } = usePreferences();
  return (
    <MenuGroup title={t('profile.groups.reading')}>
      <PreferenceChoice name="theme" values={THEME_OPTIONS} selectedValue={theme} />
      <PreferenceChoice name="language" values={LANGUAGES} selectedValue={language} />
      <PreferenceChoice
        name="storyLanguage"
        values={STORY_LANGUAGE_OPTIONS}
        selectedValue={storyLanguage}
      />
      <SwitchRow
        label={t('profile.dataSaver')}
        description={t('profile.dataSaverHint')}
        isOn={isDataSaverOn}
        onChange={(isOn) => usePreferences.setState({ isDataSaverOn: isOn })}
      />
    </MenuGroup>
  );
}

const useStyles = createStyleHook(() => ({ choice: { paddingVertical: 8, gap: 4 } }));
