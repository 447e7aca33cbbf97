import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/useLocale.js';
import Pill from '../Pill.jsx';
import FieldFrame from './FieldFrame.jsx';

/** A single choice among wrapping pills. An option's label is at `{labelKeyPrefix}.{option}`. */
export default function ChoiceField({ label, options, labelKeyPrefix, value, error, onChange }) {
  const { t } = useLocale();
  return (
    <FieldFrame label={label} error={error && t('community.chooseOne')}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Pill
            key={option}
            role="radio"
            aria-checked={option === value}
            label={t(`${labelKeyPrefix}.${option}`)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
