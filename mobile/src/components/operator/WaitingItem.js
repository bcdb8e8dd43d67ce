import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import AgeText from './AgeText';

/** One item of a queue, with its age. With `onPress` the whole row is a button. */
export default function WaitingItem({ icon, tone, title, description, since, onPress }) {
  const content = (
    <Row>
      <IconTile icon={icon} tone={tone} />
      <Stack gap="none" fill>
        <Row gap="none" justify="space-between" wrap>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          <AgeText since={since} />
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {description}
        </Text>
      </Stack>
      {onPress && (
        <Icon name="chevron-forward" size={16} color="textSecondary" style={styles.chevron} />
      )}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  title: { marginRight: spacing.sm },
  chevron: { marginHorizontal: -spacing.xs },
});
