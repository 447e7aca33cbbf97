export default function PackButton() {
  return null;
}
