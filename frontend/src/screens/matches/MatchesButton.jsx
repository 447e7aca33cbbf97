export default function MatchesButton() {
  return null;
}
