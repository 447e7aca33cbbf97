export default function HoroscopeTile() {
  return null;
}
