export default function WebView({ url, onProgress }) {
  return (
    <iframe
      title="Source page"
      src={url}
      sandbox="allow-scripts"
      style={{ flex: 1, border: 0 }}
      onLoad={() => onProgress(1)}
    />
  );
}
