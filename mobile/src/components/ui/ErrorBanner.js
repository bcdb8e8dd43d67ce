import { useAnnouncement } from '../../hooks/text/useAnnouncement';
import Banner from './Banner';

export default function ErrorBanner({ message, ...props }) {
  useAnnouncement(message);
  return message ? <Banner tone="danger" message={message} {...props} /> : null;
}
