export default function NotificationBannerHost() {
  return null;
}
