import { WebView as NativeWebView } from 'react-native-webview';

/** `onProgress` receives a fraction from 0 to 1. */
export default function WebView({ url, onProgress, onError }) {
  return (
    <NativeWebView
      source={{ uri: url }}
      allowsBackForwardNavigationGestures
      onLoadProgress={(event) => onProgress(event.nativeEvent.progress)}
      onError={onError}
    />
  );
}
