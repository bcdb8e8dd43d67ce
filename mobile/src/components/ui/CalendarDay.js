import { formatDate } from '@dasti/domain/dateFormat';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, colors, radii, tones } from '../../constants/theme';
import Text from './Text';
import Touchable from './Touchable';

/** react-native-calendars memoises its day cells, so they read MonthCalendar's props from context. */
export const CalendarContext = createContext(null);

export default function CalendarDay({ date: { dateString, day } }) {
  const { i18n } = useTranslation();
  const { value, onChange, minDate, isDateMarked, markedLabel } = useContext(CalendarContext);
  const isSelected = dateString === value;
  const isDisabled = Boolean(minDate) && dateString < minDate;
  const isMarked = !isDisabled && Boolean(isDateMarked?.(dateString));
  const dateText = formatDate(dateString, i18n.language);
  const unselectedColor = isMarked ? 'danger' : 'text';

  return (
    <Touchable
      aria-label={isMarked ? `${dateText}, ${markedLabel}` : dateText}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onChange(dateString)}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          isMarked && styles.marked,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <Text
          variant={isDisabled ? 'body' : 'strong'}
          color={isSelected ? 'onDark' : unselectedColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {String(day)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 2 },
  day: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  marked: {
    backgroundColor: tones.danger.backgroundColor,
    borderWidth: 1,
    borderColor: tones.danger.borderColor,
  },
  selected: { backgroundColor: colors.action },
  disabled: { opacity: 0.35 },
});
