import { createStyleHook } from '../../theme/theme.js';

/** The filled box of a form control, and the borders that mark its states. */
export const useFieldStyles = createStyleHook(({ colors, radii }) => ({
  box: {
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
}));
