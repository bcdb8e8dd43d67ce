import { StyleSheet } from 'react-native';

import Stack from '../ui/Stack';
import { useIsWideLayout } from '../../hooks/layout/useIsWideLayout';

/** Two columns on a wide screen; on a phone, `right` follows `left`. */
export default function Columns({ left, right }) {
  const isWide = useIsWideLayout();
  return (
    <Stack gap="lg" style={isWide && styles.sideBySide}>
      <Stack gap="lg" fill={isWide}>
        {left}
      </Stack>
      <Stack gap="lg" fill={isWide}>
        {right}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});
