import { Emitter } from './Emitter';
import { type CalendarDate, toLocalInstant } from '../src/domain/calendar/calendarDate';
import type { ClockService } from '../src/services/ClockService';

/** Runs at the speed of the system clock, from wherever it was last set. */
export class FakeClockService implements ClockService {
  private offsetMs = 0;
  private readonly timeZoneChanges = new Emitter<void>();

  getNow() {
    return new Date(Date.now() + this.offsetMs);
  }

  subscribeToTimeZone(listener: () => void) {
    return this.timeZoneChanges.addListener(listener);
  }

  emitTimeZoneChange() {
    this.timeZoneChanges.emitEvent();
  }

  setNow(instant: Date) {
    this.offsetMs = instant.getTime() - Date.now();
  }

  setDate(date: CalendarDate, time = '09:00') {
    this.setNow(toLocalInstant(date, time));
  }

  advanceTime(durationMs: number) {
    this.offsetMs += durationMs;
  }
}
