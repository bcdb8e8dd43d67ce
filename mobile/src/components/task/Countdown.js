import { SECOND_MS } from '@dasti/domain/durations';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { secondsInMinute } from 'date-fns/constants';
import { StyleSheet } from 'react-native';

import { useScheduledNow } from '../../hooks/time/useScheduledNow';
import Text from '../ui/Text';

function getRemainingSeconds(endsAt, now) {
  return differenceInSeconds(endsAt, now, { roundingMethod: 'ceil' });
}

function formatRemainingTime(endsAt, now) {
  const seconds = Math.max(0, getRemainingSeconds(endsAt, now));
  const minutes = Math.floor(seconds / secondsInMinute);
  return `${minutes}:${String(seconds % secondsInMinute).padStart(2, '0')}`;
}

/** Ticks are aligned to `endsAt`, so two countdowns on one screen always agree. */
function getNextTickAt(endsAt, now) {
  return endsAt - (getRemainingSeconds(endsAt, now) - 1) * SECOND_MS;
}

/** The time until `endsAt` as m:ss. It owns the timer, so nothing else renders each second. */
export default function Countdown({ endsAt, style, ...textProps }) {
  const now = useScheduledNow((previousNow) => getNextTickAt(endsAt, previousNow));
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
