import type { CalendarDate } from '../calendar/calendarDate';

export type SystemWidgetKind = 'nextRunOut' | 'coveredUntil' | 'pharmacyRun' | 'box';

/** Display-ready text for one widget. Native code draws it and computes nothing. */
export type SystemWidgetContent = {
  /** "Next run-out" */
  title: string;
  /** The large figure: "In 5 days". It never names a medication or a person. */
  value: string;
  /** The line under the figure: "Fri 15 Jan". It never names a medication or a person. */
  caption: string;
  /** At most three rows for Home Screen widgets. They may hold names, so Lock Screen families omit them. */
  rows: { label: string; value: string }[];
  tone: 'accent' | 'warning' | 'danger' | 'success';
  /** The `daysworth://` link that a tap opens. */
  url: string;
};

export type SystemWidgetContents = Record<SystemWidgetKind, SystemWidgetContent>;

export type SystemWidgetSnapshot = {
  version: 1;
  /** One entry per consecutive date, starting today. */
  entries: { date: CalendarDate; contents: SystemWidgetContents }[];
  /** Drawn on a date that has no entry. */
  fallback: SystemWidgetContents;
};
