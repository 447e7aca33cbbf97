export default function PollTile() {
  return null;
}
