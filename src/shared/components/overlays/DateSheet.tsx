import type { LocalDate } from '../../../domain/time/localTime';
import { MonthCalendar } from '../inputs/MonthCalendar';
import { Sheet, SheetBody, type SheetProps } from './Sheet';

interface DateSheetProps extends SheetProps {
  value: LocalDate;
  onSelect(date: LocalDate): void;
}

export function DateSheet({ value, onSelect, ...sheetProps }: DateSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <SheetBody>
        <MonthCalendar selection={{ from: value, to: value }} onDatePress={onSelect} />
      </SheetBody>
    </Sheet>
  );
}
