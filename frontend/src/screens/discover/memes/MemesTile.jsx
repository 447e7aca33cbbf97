export default function MemesTile() {
  return null;
}
