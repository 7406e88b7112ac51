import { createBareLabelPattern, PRESCRIBER_TITLE, LABELS } from '../fields/fieldLabels';
import { DATE_PATTERN } from '../fields/readDates';
import { composePattern } from '../patterns';
import type { ScannedLine, TextFrame } from '../scan';

/** A form has far fewer. The limit keeps the cost linear for any input. */
const MAX_LABEL_COUNT = 40;
/** Both gaps are in multiples of the label's height. */
const MAX_HORIZONTAL_GAP = 8;
const MAX_VERTICAL_GAP = 2;

// A text near "Medicine" may be the patient's name, so that label is not attached.
const NUMERIC_LABEL_PATTERN = createBareLabelPattern(
  composePattern`${LABELS.quantity}|${LABELS.repeatsTotal}|${LABELS.repeatsLeft}|${LABELS.suppliesLeft}|${LABELS.scriptDate}|${LABELS.expiryDate}`,
);
const NUMERIC_VALUE_PATTERN = composePattern`^(?:\d{1,3}|${DATE_PATTERN})$`;
const PATIENT_LABEL_PATTERN = createBareLabelPattern(LABELS.patientName);
const PRESCRIBER_TITLE_PATTERN = composePattern`^${PRESCRIBER_TITLE}`;
/** A paper repeat prints the prescriber on the row of the repeats. */
const PRESCRIBER_ROW_PATTERN = composePattern`${LABELS.repeatsLeft}|deferred supply|^${LABELS.prescriber}`;

type FramedLine = Required<ScannedLine>;

function getCenterY(frame: TextFrame): number {
  return frame.top + frame.height / 2;
}

function isSameRow(first: TextFrame, second: TextFrame): boolean {
  return (
    Math.abs(getCenterY(first) - getCenterY(second)) <= Math.max(first.height, second.height) / 2
  );
}

function isBesideLabel(value: TextFrame, label: TextFrame): boolean {
  return (
    isSameRow(value, label) &&
    value.left > label.left &&
    value.left - (label.left + label.width) <= MAX_HORIZONTAL_GAP * label.height
  );
}

function isBelowLabel(value: TextFrame, label: TextFrame): boolean {
  const labelBottom = label.top + label.height;
  return (
    value.left < label.left + label.width &&
    value.left + value.width > label.left &&
    getCenterY(value) > labelBottom &&
    value.top - labelBottom <= MAX_VERTICAL_GAP * label.height
  );
}

function listValues(label: FramedLine, lines: readonly FramedLine[]): FramedLine[] {
  const candidates = PATIENT_LABEL_PATTERN.test(label.text)
    ? lines
    : lines.filter(({ text }) => NUMERIC_VALUE_PATTERN.test(text));
  const valuesBeside = candidates.filter(({ frame }) => isBesideLabel(frame, label.frame));
  return valuesBeside.length > 0
    ? valuesBeside
    : candidates.filter(({ frame }) => isBelowLabel(frame, label.frame));
}

function labelPrescribers(lines: readonly FramedLine[]): string[] {
  const rowLines = lines
    .filter(({ text }) => PRESCRIBER_ROW_PATTERN.test(text) && !PRESCRIBER_TITLE_PATTERN.test(text))
    .slice(0, MAX_LABEL_COUNT);
  return lines
    .filter(({ text }) => PRESCRIBER_TITLE_PATTERN.test(text))
    .filter(({ frame }) => rowLines.some(rowLine => isSameRow(frame, rowLine.frame)))
    .map(({ text }) => `Prescriber: ${text}`);
}

/** Returns each line's text, and `Label: value` for each value printed beside or below a label. */
export function attachLabels(lines: readonly ScannedLine[]): string[] {
  const framedLines = lines.filter((line): line is FramedLine => line.frame !== undefined);
  const labelledTexts = framedLines
    .filter(({ text }) => NUMERIC_LABEL_PATTERN.test(text) || PATIENT_LABEL_PATTERN.test(text))
    .slice(0, MAX_LABEL_COUNT)
    .flatMap(label =>
      listValues(label, framedLines).map(
        ({ text }) => `${label.text.replace(/ ?:$/, '')}: ${text}`,
      ),
    );
  return lines.map(({ text }) => text).concat(labelledTexts, labelPrescribers(framedLines));
}
