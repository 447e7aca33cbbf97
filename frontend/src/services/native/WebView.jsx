import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

/** `onProgress` receives a fraction from 0 to 1. */
export default function WebView({ url, onProgress, onError }) {
  const webViewRef = useRef(null);
  const [canGoBack, setCanGoBack] = useState(false);

  // Android's back button goes through the page history before it closes the screen.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (canGoBack) webViewRef.current.goBack();
        return canGoBack;
      });
      return () => subscription.remove();
    }, [canGoBack]),
  );

  return (
    <NativeWebView
      ref={webViewRef}
      source={{ uri: url }}
      allowsBackForwardNavigationGestures
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onLoadProgress={(event) => onProgress(event.nativeEvent.progress)}
      onError={onError}
    />
  );
}
