import { View } from 'react-native';

import { spacing } from '../../constants/theme';

export default function Row({
  gap = 'md',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...props
}) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };
  return <View style={[layout, style]} {...props} />;
}
