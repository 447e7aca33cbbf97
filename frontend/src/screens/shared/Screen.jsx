// The frame of every screen: safe area, title bar, offline banner and keyboard avoidance.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import OfflineBanner from '../../components/OfflineBanner.jsx';
import TitleBar from '../../components/TitleBar.jsx';
import { useIsOffline } from '../../state/connectivity.js';
import { createStyleHook } from '../../theme/theme.js';

/**
 * `header` replaces the title bar. `isScrollable` wraps the children in a padded scroll view.
 * `footer` stays at the bottom, above the keyboard.
 */
export default function Screen({
  title,
  actions,
  isModal,
  header,
  isScrollable,
  footer,
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  // Inside a tab there is nothing to go back to, and the tab bar covers the bottom inset.
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;

  // The keyboard covers the bottom inset, so the offset keeps it from being added twice.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {header ?? (
          <TitleBar
            title={title}
            actions={actions}
            isModal={isModal}
            onBack={isTab ? undefined : navigation.goBack}
          />
        )}
        {isOffline && <OfflineBanner />}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors, gutter }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, padding: gutter, paddingTop: 4, gap: 12 },
  footer: { paddingHorizontal: gutter, paddingVertical: 12, gap: 8 },
}));
