import { Calendar, type CalendarProps } from './Calendar';
import { Sheet } from './Sheet';

type DateSheetProps = CalendarProps & { isOpen: boolean; title: string; onClose: () => void };

/** Closes when a date is chosen. */
export function DateSheet({ isOpen, title, onClose, onSelect, ...calendarProps }: DateSheetProps) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Calendar
        {...calendarProps}
        onSelect={date => {
          onSelect(date);
          onClose();
        }}
      />
    </Sheet>
  );
}
