import { useRemoteImage } from '../../hooks/files/useRemoteImage';
import Avatar from '../ui/Avatar';

/** `file` is the input of `files.getFileLink`, or null for a person without a portrait. */
export default function PortraitAvatar({ name, file, size }) {
  const { uri } = useRemoteImage(file);
  return <Avatar name={name} uri={uri} size={size} />;
}
