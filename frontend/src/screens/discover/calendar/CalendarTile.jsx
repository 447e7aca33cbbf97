export default function CalendarTile() {
  return null;
}
