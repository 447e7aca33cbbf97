export default function RateTile() {
  return null;
}
