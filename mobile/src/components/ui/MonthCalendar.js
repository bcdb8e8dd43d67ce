import { Suspense, lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, colors, spacing } from '../../constants/theme';
import CalendarDay, { CalendarContext } from './CalendarDay';
import Chip from './Chip';
import MonthSwitcher from './MonthSwitcher';
import Row from './Row';
import Skeleton from './Skeleton';
import Stack from './Stack';
import Text from './Text';

const Calendar = lazy(async () => ({ default: (await import('react-native-calendars')).Calendar }));

const CALENDAR_THEME = { calendarBackground: colors.card, weekVerticalMargin: 1 };

function WeekdayHeader() {
  const { t } = useTranslation('ui');
  return (
    <Row aria-hidden gap="none">
      {t('weekdays')
        .split(',')
        .map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
    </Row>
  );
}

export default function MonthCalendar({ initialDate, ...dayProps }) {
  const [month, setMonth] = useState(initialDate.slice(0, 7));
  return (
    <Stack gap="sm">
      <MonthSwitcher month={month} minMonth={dayProps.minDate?.slice(0, 7)} onChange={setMonth} />
      <CalendarContext value={dayProps}>
        <Suspense fallback={<Skeleton height={76} />}>
          <Calendar
            key={month}
            initialDate={`${month}-01`}
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
            hideExtraDays
            theme={CALENDAR_THEME}
            style={styles.grid}
          />
        </Suspense>
      </CalendarContext>
      {dayProps.markedLabel && <Chip tone="danger" label={dayProps.markedLabel} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point days need more than a card's inner width on a 360-point screen.
  grid: { marginHorizontal: -spacing.md, paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1, paddingBottom: spacing.xs },
});
