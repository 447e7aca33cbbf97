import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/useLocale.js';
import BottomSheet from '../BottomSheet.jsx';
import FieldFrame from '../form/FieldFrame.jsx';
import { useFieldStyles } from '../form/fieldStyles.js';
import Icon from '../Icon.jsx';
import { formatDualDate } from '../story/tributeLabels.js';
import Touchable from '../Touchable.jsx';
import Typography from '../Typography.jsx';
import PastDatePicker from './PastDatePicker.jsx';

export default function PastDateField({ label, value, error, today, bsCorrections, onChange }) {
  const fieldStyles = useFieldStyles();
  const { t, language } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatDualDate(value, language, bsCorrections) : t('community.chooseDate');

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date) {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${text}`}
        pressedScale={0.98}
        onPress={openPicker}
        style={[fieldStyles.box, styles.button, error && fieldStyles.invalid]}
      >
        <Typography color={value ? 'text' : 'secondary'} style={styles.text}>
          {text}
        </Typography>
        <Icon name="calendar-month-outline" color="accent" />
      </Touchable>
      <BottomSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <PastDatePicker
          value={value}
          today={today}
          bsCorrections={bsCorrections}
          onChange={selectDate}
        />
      </BottomSheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1 },
});
