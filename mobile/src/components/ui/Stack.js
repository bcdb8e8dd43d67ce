import { View } from 'react-native';

import { spacing } from '../../constants/theme';

/** A column. With `fill` it takes the remaining width of the Row that holds it. */
export default function Stack({ gap = 'md', align, fill = false, style, ...props }) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}
