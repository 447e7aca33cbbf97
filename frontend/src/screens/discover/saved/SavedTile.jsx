export default function SavedTile() {
  return null;
}
