/** In a browser, the inbox badge announces new notices. */
export default function NoticeAlerts() {
  return null;
}
