import Stack from './Stack';
import Text from './Text';

export default function Detail({ label, value }) {
  if (!value) return null;
  return (
    <Stack gap="none">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Stack>
  );
}
