import { z } from 'zod';

import { addMonths, type CalendarDate, getEarlierDate } from '../../domain/calendar/calendarDate';
import type { ScriptLink } from '../../domain/importing/linkDraft';
import { parseScriptLinks } from '../../domain/importing/parseScriptLinks';
import {
  MAX_CODE_LENGTH,
  MAX_INTERVAL_DAYS,
  MAX_LINK_LENGTH,
  MAX_REPEATS,
} from '../../domain/limits';
import type { SavedCode } from '../../domain/medications/findSavedCode';
import type { SaveMode } from '../../domain/scripts/chooseSaveMode';
import {
  getDefaultExpiryDate,
  normalizeCode,
  SCRIPT_LOCATIONS,
  type ScriptDetails,
  type ScriptLocation,
  VALIDITY_MONTHS,
} from '../../domain/scripts/script';
import { formatDateInput } from '../../shared/format/formatDate';
import { formatQuantityInput } from '../../shared/format/formatQuantity';
import { formatMedicationName } from '../../shared/format/formatText';
import {
  allowBlank,
  createIntegerInput,
  createPastDateInput,
  createSupplyInput,
  dateInput,
  positiveQuantityInput,
} from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';
import type { CountingRules } from '../stock/countValues';

const t = i18n.getFixedT(null, 'review', 'script');

/** The Script section of Review, as typed. */
export type ScriptValues = {
  code: string;
  /** The page of the link in `code`, which may name another medication, is still being read. */
  isLinkPending: boolean;
  quantity: string;
  repeatsLeft: string;
  isFirstSupplyPending: boolean;
  scriptDate: string;
  expiryDate: string;
  /** The months by which `expiryDate` follows `scriptDate`, or null for a date of its own. */
  validityMonths: number | null;
  supplyIntervalDays: string;
  /** Null until the user chooses, because the default depends on the other fields. */
  location: ScriptLocation | null;
  saveMode: SaveMode | null;
};

function findValidityMonths({ scriptDate, expiryDate }: Partial<ScriptDetails>): number | null {
  return (
    VALIDITY_MONTHS.find(months => scriptDate && addMonths(scriptDate, months) === expiryDate) ??
    null
  );
}

export function createScriptValues(script: Partial<ScriptDetails>): ScriptValues {
  return {
    code: script.code ?? '',
    isLinkPending: false,
    quantity: formatQuantityInput(script.quantity),
    repeatsLeft: String(script.repeatsLeft ?? ''),
    isFirstSupplyPending: script.isFirstSupplyPending ?? false,
    scriptDate: formatDateInput(script.scriptDate),
    expiryDate: formatDateInput(script.expiryDate),
    validityMonths: findValidityMonths(script),
    supplyIntervalDays: String(script.supplyIntervalDays ?? ''),
    location: null,
    saveMode: null,
  };
}

export function hasScriptValues(values: ScriptValues): boolean {
  const hasText = Object.values(values).some(
    value => typeof value === 'string' && value.trim() !== '',
  );
  return hasText || values.isFirstSupplyPending;
}

export function areRepeatsMissing({ repeatsLeft }: Pick<ScriptValues, 'repeatsLeft'>): boolean {
  return repeatsLeft.trim() === '';
}

/** Reads the Code field, into which the user may also paste a link or a whole message. */
export function parseCodeField(text: string): ScriptLink {
  return (
    parseScriptLinks(text.slice(0, MAX_LINK_LENGTH))[0] ?? {
      link: null,
      code: normalizeCode(text) || null,
    }
  );
}

/** Returns the chosen location, or else the one that the import, the prescription or the profile gives. */
export function getScriptLocation(
  values: Pick<ScriptValues, 'location'>,
  baseScript: Partial<ScriptDetails>,
  profileLocation: ScriptLocation,
): ScriptLocation {
  const { source, isPaperRepeat, location } = baseScript;
  const importedLocation = isPaperRepeat ? 'paper' : 'phone';
  const isImported = source === 'link' || source === 'scan';
  return values.location ?? location ?? (isImported ? importedLocation : profileLocation);
}

type ScriptSchemaOptions = {
  /** The script that the section was prefilled from. It supplies the fields that have no input. */
  baseScript: Partial<ScriptDetails>;
  profileLocation: ScriptLocation;
  rules: CountingRules;
  today: CalendarDate;
  findOtherScript: (code: string) => SavedCode | null;
};

function createCodeInput(findOtherScript: ScriptSchemaOptions['findOtherScript']) {
  return z.string().transform((text, context) => {
    const { code, link } = parseCodeField(text);
    const savedCode = code === null ? null : findOtherScript(code);
    if (savedCode) {
      const state = i18n.t(`scriptStates.${savedCode.state}`).toLowerCase();
      context.addIssue(t('codeSaved', { name: formatMedicationName(savedCode.medication), state }));
    }
    if (code !== null && code.length > MAX_CODE_LENGTH) {
      context.addIssue(i18n.t('validation.textTooLong', { max: MAX_CODE_LENGTH }));
    }
    return { code, link };
  });
}

export function createScriptSchema(
  values: ScriptValues,
  { baseScript, profileLocation, rules, today, findOtherScript }: ScriptSchemaOptions,
): z.ZodType<
  Omit<ScriptDetails, 'prescriber'>,
  Omit<ScriptValues, 'isLinkPending' | 'validityMonths' | 'saveMode'>
> {
  return z
    .object({
      code: createCodeInput(findOtherScript).refine(() => !values.isLinkPending, t('linkPending')),
      quantity: allowBlank(createSupplyInput(positiveQuantityInput, rules)),
      repeatsLeft: z
        .string()
        .trim()
        .min(1, t('repeatsRequired'))
        .pipe(createIntegerInput(0, MAX_REPEATS)),
      isFirstSupplyPending: z.boolean(),
      scriptDate: allowBlank(createPastDateInput(today)),
      expiryDate: allowBlank(dateInput),
      supplyIntervalDays: allowBlank(createIntegerInput(1, MAX_INTERVAL_DAYS)),
      location: z.enum(SCRIPT_LOCATIONS).nullable(),
    })
    .transform((fields, context) => {
      const scriptDate = fields.scriptDate ?? today;
      const expiryDate = fields.expiryDate ?? getDefaultExpiryDate(scriptDate);
      const { repeatsLeft } = fields;
      if (fields.scriptDate && expiryDate < fields.scriptDate) {
        context.addIssue({ code: 'custom', path: ['expiryDate'], message: t('expiryTooEarly') });
      }
      const { code, link } = fields.code;
      const isSameCode = code === (baseScript.code ?? null);
      return {
        ...fields,
        code,
        scriptDate: getEarlierDate(scriptDate, expiryDate),
        expiryDate,
        repeatsTotal: fields.isFirstSupplyPending
          ? repeatsLeft
          : Math.max(repeatsLeft, baseScript.repeatsTotal ?? 0),
        source: link ? 'link' : (baseScript.source ?? 'manual'),
        link: link ?? (isSameCode || !baseScript.code ? (baseScript.link ?? null) : null),
        isPaperRepeat: link === null && (baseScript.isPaperRepeat ?? false),
        location: getScriptLocation(fields, baseScript, profileLocation),
      };
    });
}
