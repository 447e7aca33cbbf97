// The capsule tab bar. It takes its own space in the layout, so no content is hidden under it.
import { View } from 'react-native';
import Icon from '../components/Icon.jsx';
import Touchable from '../components/Touchable.jsx';
import Typography from '../components/Typography.jsx';
import { useLocale } from '../i18n/useLocale.js';
import { createStyleHook } from '../theme/theme.js';

const TAB_ICONS = {
  Home: 'home',
  Discover: 'compass',
  Create: 'plus-circle',
  Profile: 'account-circle',
};

export default function FloatingTabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { t } = useLocale();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { marginBottom: Math.max(insets.bottom, 8) }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'muted';
        const icon = TAB_ICONS[route.name];
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            hasHaptics
            pressedScale={0.9}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <Typography
              variant="small"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={isSelected && styles.selectedLabel}
            >
              {t(`common.tabs.${route.name}`)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, gutter, typography, isDark }) => ({
  bar: {
    marginHorizontal: gutter,
    marginTop: 4,
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: isDark ? colors.fill : colors.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  tab: { flex: 1, minHeight: 56, paddingTop: 4, alignItems: 'center', justifyContent: 'center' },
  selectedLabel: { fontFamily: typography.captionStrong.fontFamily },
}));
