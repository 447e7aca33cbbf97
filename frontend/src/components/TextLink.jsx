import { createStyleHook } from '../theme/theme.js';
import Touchable from './Touchable.jsx';
import Typography from './Typography.jsx';

export default function TextLink({ label, disabled, onPress }) {
  const styles = useStyles();
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.link}>
      <Typography variant="label" color={disabled ? 'muted' : 'accent'}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ touchSize }) => ({
  link: { minHeight: touchSize, alignSelf: 'flex-start', justifyContent: 'center' },
}));
