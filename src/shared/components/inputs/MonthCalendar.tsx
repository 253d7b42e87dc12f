import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../core/services/clockHooks';
import { chunkItems } from '../../../domain/common/chunkItems';
import {
  addDays,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  type LocalDate,
} from '../../../domain/time/localTime';
import { isDateInRange, type DateRange } from '../../../domain/time/period';
import { formatDate, formatMonth } from '../../../domain/time/timeFormat';
import { createStyleHook } from '../../design/palette';
import { cornerRadius, spacing } from '../../design/tokens';
import { AppText, SecondaryText } from '../basic/AppText';
import { IconButton } from '../basic/IconButton';
import { Touchable } from '../basic/Touchable';

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
/** Six weeks hold any month, and keep the height constant while paging. */
const CELL_COUNT = 42;

function addYears(monthStart: LocalDate, yearCount: number): LocalDate {
  return `${Number(monthStart.slice(0, 4)) + yearCount}${monthStart.slice(4)}`;
}

interface MonthCalendarProps {
  selection: DateRange;
  onDatePress(date: LocalDate): void;
}

export function MonthCalendar({ selection, onDatePress }: MonthCalendarProps) {
  const styles = useStyles();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(selection.to));
  const dates = Array.from({ length: CELL_COUNT }, (_value, index) =>
    addDays(getWeekStart(monthStart), index),
  );

  function renderDay(date: LocalDate) {
    if (getMonthStart(date) !== monthStart) {
      return <View key={date} style={styles.day} />;
    }
    const isRangeEnd = date === selection.from || date === selection.to;
    return (
      <Touchable
        key={date}
        aria-label={formatDate(date)}
        style={[
          styles.day,
          isDateInRange(date, selection) && styles.selectedDay,
          isRangeEnd && styles.rangeEnd,
        ]}
        onPress={() => onDatePress(date)}
      >
        <AppText
          variant="navigation"
          color={isRangeEnd ? 'onPrimary' : 'text'}
          style={date === today && styles.today}
        >
          {Number(date.slice(8))}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-double-left"
          label="Previous year"
          onPress={() => setMonthStart(addYears(monthStart, -1))}
        />
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
        />
        <AppText aria-live="polite" variant="smallStrong" align="center" style={styles.column}>
          {formatMonth(monthStart)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonthStart(addDays(getMonthEnd(monthStart), 1))}
        />
        <IconButton
          icon="chevron-double-right"
          label="Next year"
          onPress={() => setMonthStart(addYears(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_LABELS.map(label => (
          <SecondaryText key={label} variant="captionStrong" align="center" style={styles.column}>
            {label}
          </SecondaryText>
        ))}
      </View>
      {chunkItems(dates, WEEKDAY_LABELS.length).map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  column: { flex: 1 },
  week: { flexDirection: 'row', marginBottom: 2 },
  day: { flex: 1, minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  selectedDay: { backgroundColor: palette.tile },
  rangeEnd: { backgroundColor: palette.primary, borderRadius: cornerRadius.button },
  today: { textDecorationLine: 'underline' },
}));
