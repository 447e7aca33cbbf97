export default function PostMenu() {
  return null;
}
