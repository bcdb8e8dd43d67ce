import { SECOND_MS } from '@dasti/domain/durations';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { secondsInMinute } from 'date-fns/constants';
import { StyleSheet } from 'react-native';

import { useServerNow } from '../../hooks/useServerNow';
import Text from '../ui/Text';

function formatRemainingTime(endsAt, now) {
  const seconds = Math.max(0, differenceInSeconds(endsAt, now, { roundingMethod: 'ceil' }));
  const minutes = Math.floor(seconds / secondsInMinute);
  return `${minutes}:${String(seconds % secondsInMinute).padStart(2, '0')}`;
}

/** The time until `endsAt` as m:ss. It owns the timer, so nothing else renders each second. */
export default function Countdown({ endsAt, style, ...textProps }) {
  const now = useServerNow(SECOND_MS);
  return (
    // `aria-live` keeps an enclosing live region from announcing every tick.
    <Text role="timer" aria-live="off" style={[styles.digits, style]} {...textProps}>
      {formatRemainingTime(endsAt, now)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
