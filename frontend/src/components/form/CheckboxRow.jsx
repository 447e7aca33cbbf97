import { createStyleHook } from '../../theme/theme.js';
import Icon from '../Icon.jsx';
import Touchable from '../Touchable.jsx';
import Typography from '../Typography.jsx';

export default function CheckboxRow({ label, isChecked, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      hasHaptics
      pressedScale={0.98}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={isChecked ? 'accent' : 'secondary'}
      />
      <Typography variant="label" maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ touchSize }) => ({
  row: { minHeight: touchSize, flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
}));
