import { z } from 'zod';

import { type CalendarDate, getEarlierDate } from '../../domain/calendar/calendarDate';
import { parseScriptLinks } from '../../domain/importing/parseScriptLinks';
import { MAX_CODE_LENGTH, MAX_LINK_LENGTH, MAX_REPEATS } from '../../domain/limits';
import type { SavedCode } from '../../domain/medications/findSavedCode';
import {
  getDefaultExpiryDate,
  normalizeCode,
  type ScriptDetails,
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
  quantity: string;
  repeatsLeft: string;
  isFirstSupplyPending: boolean;
  scriptDate: string;
  expiryDate: string;
};

export function createScriptValues(script: Partial<ScriptDetails>): ScriptValues {
  return {
    code: script.code ?? '',
    quantity: formatQuantityInput(script.quantity),
    repeatsLeft: String(script.repeatsLeft ?? ''),
    isFirstSupplyPending: script.isFirstSupplyPending ?? false,
    scriptDate: formatDateInput(script.scriptDate),
    expiryDate: formatDateInput(script.expiryDate),
  };
}

export function hasScriptValues({ isFirstSupplyPending, ...texts }: ScriptValues): boolean {
  return isFirstSupplyPending || Object.values(texts).some(text => text.trim() !== '');
}

/** Reads the Code field, into which the user may also paste a link or a whole message. */
export function parseCodeField(text: string): string | null {
  return parseScriptLinks(text.slice(0, MAX_LINK_LENGTH))[0]?.code ?? (normalizeCode(text) || null);
}

type ScriptSchemaOptions = {
  /** The script that the section was prefilled from. It supplies the fields that have no input. */
  baseScript: Partial<ScriptDetails>;
  rules: CountingRules;
  today: CalendarDate;
  findOtherScript: (code: string) => SavedCode | null;
};

function createCodeInput(findOtherScript: ScriptSchemaOptions['findOtherScript']) {
  return z.string().transform((text, context) => {
    const code = parseCodeField(text);
    const savedCode = code === null ? null : findOtherScript(code);
    if (savedCode) {
      const state = i18n.t(`scriptStates.${savedCode.state}`).toLowerCase();
      context.addIssue(t('codeSaved', { name: formatMedicationName(savedCode.medication), state }));
    }
    if (code !== null && code.length > MAX_CODE_LENGTH) {
      context.addIssue(i18n.t('validation.textTooLong', { max: MAX_CODE_LENGTH }));
    }
    return code;
  });
}

export function createScriptSchema({
  baseScript,
  rules,
  today,
  findOtherScript,
}: ScriptSchemaOptions): z.ZodType<Omit<ScriptDetails, 'prescriber'>, ScriptValues> {
  return z
    .object({
      code: createCodeInput(findOtherScript),
      quantity: allowBlank(createSupplyInput(positiveQuantityInput, rules)),
      repeatsLeft: allowBlank(createIntegerInput(0, MAX_REPEATS)),
      isFirstSupplyPending: z.boolean(),
      scriptDate: allowBlank(createPastDateInput(today)),
      expiryDate: allowBlank(dateInput),
    })
    .transform((fields, context) => {
      const scriptDate = fields.scriptDate ?? today;
      const expiryDate = fields.expiryDate ?? getDefaultExpiryDate(scriptDate);
      const repeatsLeft = fields.repeatsLeft ?? 0;
      if (fields.scriptDate && expiryDate < fields.scriptDate) {
        context.addIssue({ code: 'custom', path: ['expiryDate'], message: t('expiryTooEarly') });
      }
      const isSameCode = fields.code === (baseScript.code ?? null);
      return {
        ...fields,
        scriptDate: getEarlierDate(scriptDate, expiryDate),
        expiryDate,
        repeatsLeft,
        repeatsTotal: Math.max(repeatsLeft, baseScript.repeatsTotal ?? 0),
        source: baseScript.source ?? 'manual',
        link: isSameCode || !baseScript.code ? (baseScript.link ?? null) : null,
        isPaperRepeat: baseScript.isPaperRepeat ?? false,
      };
    });
}
