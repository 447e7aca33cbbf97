/** A decorative icon. `path` comes from @mdi/js, the set that the app uses. */
export default function Icon({ path, size = 20 }) {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flex: 'none' }}>
      <path d={path} fill="currentColor" />
    </svg>
  );
}
