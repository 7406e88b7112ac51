import { z } from 'zod';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import { parseUseByDate } from '../../domain/calendar/parseUseByDate';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { isContainerForm } from '../../domain/medications/medication';
import { parseQuantity } from '../../domain/quantity/parseQuantity';
import { MAX_QUANTITY, type Quantity, toUnits } from '../../domain/quantity/quantity';
import {
  formatNumber,
  formatQuantityInput,
  formatSupply,
  formatUnit,
  parseSupply,
  type SupplyUnits,
} from '../format/formatQuantity';
import { i18n } from '../i18n/i18n';

// Each schema takes a field's text and gives its domain value, or the message shown beside the field.

function createParsedInput<Value>(
  parseText: (text: string) => Value | null,
  blankMessage: string,
  invalidMessage: string,
) {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value === null) {
      context.addIssue(text.trim() === '' ? blankMessage : invalidMessage);
      return z.NEVER;
    }
    return value;
  });
}

/** Trims the text and collapses its whitespace. */
export function createTextInput(maxLength = MAX_NAME_LENGTH) {
  return z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' ').trim())
    .max(maxLength, i18n.t('validation.textTooLong', { max: maxLength }));
}

export const quantityInput = createParsedInput(
  parseQuantity,
  i18n.t('validation.quantityRequired'),
  i18n.t('validation.quantityInvalid'),
).pipe(
  z
    .number()
    .max(MAX_QUANTITY, i18n.t('validation.quantityTooLarge', { max: formatNumber(MAX_QUANTITY) })),
);

export const positiveQuantityInput = quantityInput.pipe(
  z.number().positive(i18n.t('validation.quantityZero')),
);

export function createIntegerInput(min: number, max: number) {
  const message = i18n.t('validation.integerRange', { min, max });
  const parseInteger = (text: string) => {
    const value = toUnits(parseQuantity(text) ?? NaN);
    return Number.isInteger(value) && value >= min && value <= max ? value : null;
  };
  return createParsedInput(parseInteger, message, message);
}

export const dateInput = createParsedInput(
  parseCalendarDate,
  i18n.t('validation.dateRequired'),
  i18n.t('validation.dateInvalid'),
);

export function createPastDateInput(today: CalendarDate) {
  return dateInput.pipe(
    z.custom<CalendarDate>().refine(date => date <= today, i18n.t('validation.dateInFuture')),
  );
}

/** A blank field gives null. */
export function allowBlank<Value>(schema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}

export const optionalUseByInput = allowBlank(
  createParsedInput(
    parseUseByDate,
    i18n.t('validation.dateRequired'),
    i18n.t('stock:useBy.invalid'),
  ),
);

/** A field that the form hides gives null, whatever it holds. */
export function ignoreUnless<Output, Input>(
  isVisible: boolean,
  schema: z.ZodType<Output, Input>,
): z.ZodType<Output | null, Input> {
  return isVisible ? schema : z.transform(() => null);
}

/** Converts text such as "25 pens" to dose units before `input` reads it. */
export function allowContainers(input: z.ZodType<Quantity, string>, medication: SupplyUnits) {
  return z
    .string()
    .overwrite(text => formatQuantityInput(parseSupply(text, medication)) || text)
    .pipe(input);
}

/** A pen, inhaler, bottle of drops or tube is supplied whole. A liquid can be measured out, so it has 0. */
export function getMinSupplyQuantity({ form, usesPerUnit }: SupplyUnits): Quantity {
  return isContainerForm(form) ? (usesPerUnit ?? 0) : 0;
}

/** Rejects less than one container: a script's "quantity 1" means one inhaler, not one puff. */
export function createSupplyInput(input: z.ZodType<Quantity, string>, medication: SupplyUnits) {
  const containerSize = getMinSupplyQuantity(medication);
  const message = i18n.t('validation.partialContainer', {
    unit: formatUnit(medication.unit),
    supply: formatSupply(containerSize, medication),
  });
  return allowContainers(input, medication).pipe(
    z.number().refine(quantity => quantity === 0 || quantity >= containerSize, message),
  );
}
