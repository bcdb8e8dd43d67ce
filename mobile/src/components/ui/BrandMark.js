import { Image } from 'react-native';

export default function BrandMark({ size = 72 }) {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/emblem.png')}
      style={{ width: size, height: size }}
    />
  );
}
