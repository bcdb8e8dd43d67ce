import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/text/useFormatters';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { STATUS_APPEARANCES } from './statusAppearances';

const MARKER_SIZE = 24;

export default function TimelineStep({ status, state, at, isLast }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { tone, icon } = STATUS_APPEARANCES[status];
  const isCurrent = state === 'current';
  const isUpcoming = state === 'upcoming';
  const markerColor = colors[isCurrent ? tones[tone].color : 'success'];

  return (
    <Row role="listitem" accessible aria-current={isCurrent && 'step'} align="stretch">
      <View style={styles.rail}>
        <View
          style={[
            styles.marker,
            isUpcoming ? styles.upcomingMarker : { backgroundColor: markerColor },
          ]}
        >
          {!isUpcoming && <Icon name={isCurrent ? icon : 'checkmark'} size={14} color="onDark" />}
        </View>
        {!isLast && <View style={[styles.line, state === 'completed' && styles.completedLine]} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <Text variant={isCurrent ? 'strong' : 'body'} color={isUpcoming ? 'textSecondary' : 'text'}>
          {t(`terms:status.${status}`)}
        </Text>
        {at !== null && (
          <Text variant="caption" color="textSecondary">
            {formatInstant(at)}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  upcomingMarker: { borderWidth: 2, borderColor: colors.border },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  completedLine: { backgroundColor: colors.success },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  spacedContent: { paddingBottom: spacing.lg },
});
