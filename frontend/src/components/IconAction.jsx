import { memo } from 'react';
import { createStyleHook } from '../theme/theme.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** An icon-only button. `label` is what a screen reader announces. */
export default memo(function IconAction({ icon, label, color, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} pressedScale={0.86} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
});

const useStyles = createStyleHook(({ touchSize, radii }) => ({
  button: {
    width: touchSize,
    height: touchSize,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
