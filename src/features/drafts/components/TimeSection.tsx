import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useCurrentTime } from '../../../core/services/clockHooks';
import type { DraftValues } from '../../../domain/drafts/draft';
import {
  getAutomaticEndTime,
  getMinuteOfDay,
  resolveEndTime,
  resolveStartTime,
} from '../../../domain/drafts/visitTime';
import {
  countDaysBetween,
  DAY_MS,
  toLocalDate,
  type LocalDate,
} from '../../../domain/time/localTime';
import { formatDuration, formatTime, formatWeekdayDate } from '../../../domain/time/timeFormat';
import { calculateMinutes } from '../../../domain/time/timeOnSite';
import { Button } from '../../../shared/components/basic/Button';
import { StatusPill } from '../../../shared/components/basic/StatusPill';
import { FieldError } from '../../../shared/components/inputs/Field';
import { SelectBox } from '../../../shared/components/inputs/SelectBox';
import { Card } from '../../../shared/components/layout/Card';
import { Column, Row } from '../../../shared/components/layout/Flex';
import { Section } from '../../../shared/components/layout/Section';
import { DateSheet } from '../../../shared/components/overlays/DateSheet';
import { TimeSheet } from '../../../shared/components/overlays/TimeSheet';
import { Notice } from '../../../shared/components/states/Notice';
import type { DraftForm } from '../data/useDraftForm';

interface TimeSectionProps {
  form: DraftForm;
  utcOffsetMinutes: number;
  isResumedAfterPause: boolean;
}

export function TimeSection({ form, utcOffsetMinutes, isResumedAfterPause }: TimeSectionProps) {
  const [openPicker, setOpenPicker] = useState<'date' | 'start' | 'end' | null>(null);
  const { field: endField, fieldState } = useController({ control: form.control, name: 'endAt' });
  const now = useCurrentTime();
  const startAt = useWatch({ control: form.control, name: 'startAt' });
  const interval = { startAt, endAt: endField.value ?? getAutomaticEndTime(startAt, now) };
  const visitDate = toLocalDate(startAt, utcOffsetMinutes);
  const duration = formatDuration(Math.max(0, calculateMinutes(interval)));
  const closePicker = () => setOpenPicker(null);

  function setTimes(times: Pick<DraftValues, 'startAt' | 'endAt'>) {
    closePicker();
    form.setValue('startAt', times.startAt);
    endField.onChange(times.endAt);
  }

  function moveToDate(date: LocalDate) {
    const shiftMs = countDaysBetween(visitDate, date) * DAY_MS;
    setTimes({ startAt: startAt + shiftMs, endAt: interval.endAt + shiftMs });
  }

  return (
    <Section label="Time spent">
      <Card>
        {isResumedAfterPause && (
          <Notice
            tone="warning"
            icon="clock-alert-outline"
            message="The end is set to your last edit."
          />
        )}
        <Row gap="md">
          <Column flex={1}>
            <SelectBox
              label="Start"
              icon="clock-outline"
              valueText={formatTime(startAt, utcOffsetMinutes)}
              onPress={() => setOpenPicker('start')}
            />
          </Column>
          <Column flex={1}>
            <SelectBox
              label="End"
              icon="clock-outline"
              valueText={formatTime(interval.endAt, utcOffsetMinutes)}
              onPress={() => setOpenPicker('end')}
            />
          </Column>
        </Row>
        <FieldError message={fieldState.error?.message} />
        <Row wrap justify="space-between">
          <Button
            variant="link"
            icon="calendar-outline"
            label={formatWeekdayDate(visitDate)}
            onPress={() => setOpenPicker('date')}
          />
          <StatusPill
            tone="accent"
            icon="timer-outline"
            label={endField.value === null ? `${duration} so far` : duration}
          />
        </Row>
      </Card>
      {openPicker === 'date' && (
        <DateSheet
          title="Date of the visit"
          value={visitDate}
          onSelect={moveToDate}
          onClose={closePicker}
        />
      )}
      {openPicker === 'start' && (
        <TimeSheet
          currentValue={getMinuteOfDay(now, utcOffsetMinutes)}
          title="Start"
          value={getMinuteOfDay(startAt, utcOffsetMinutes)}
          onSelect={minute =>
            setTimes({
              startAt: resolveStartTime(interval, minute, utcOffsetMinutes),
              endAt: endField.value,
            })
          }
          onClose={closePicker}
        />
      )}
      {openPicker === 'end' && (
        <TimeSheet
          currentValue={getMinuteOfDay(now, utcOffsetMinutes)}
          title="End"
          value={getMinuteOfDay(interval.endAt, utcOffsetMinutes)}
          onSelect={minute =>
            setTimes({ startAt, endAt: resolveEndTime(interval, minute, utcOffsetMinutes) })
          }
          onClose={closePicker}
        />
      )}
    </Section>
  );
}
