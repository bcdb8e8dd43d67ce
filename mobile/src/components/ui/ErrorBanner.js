import Banner from './Banner';

export default function ErrorBanner({ message, ...props }) {
  return message ? <Banner tone="danger" message={message} {...props} /> : null;
}
