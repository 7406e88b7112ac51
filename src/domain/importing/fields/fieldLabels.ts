import { SUPPLY_PATTERN } from '../description/resolveQuantity';
import { composePattern } from '../patterns';

/** No field is longer. Skipping longer lines bounds the cost of every pattern. */
export const MAX_LINE_LENGTH = 300;

export const LABELS = {
  description: /(?:medicine|medication|drug|item|product)(?: name| description| prescribed)?/,
  strength: /strength/,
  form: /(?:dose |dosage )?form/,
  quantity: /quantity(?: prescribed| per supply)?|qty\.?/,
  repeatsTotal: /(?:repeats?|rpts?)(?: authori[sz]ed| prescribed)?/,
  repeatsLeft: /(?:repeats?|rpts?) (?:left|remaining)|remaining repeats/,
  suppliesLeft: /suppl(?:y|ies) (?:left|remaining)|remaining supplies/,
  prescriber: /prescriber(?:(?:'s)? name)?|prescribed by|(?:prescribing )?doctor/,
  scriptDate:
    /date (?:prescribed|written|of prescription)|(?:script|prescription|original) date|(?:prescribed|written)(?: on| date)?|original prescription details|^date/,
  expiryDate: /valid (?:to|until)|expir(?:y|es|ation)(?: date| on)?/,
  status: /(?:script |prescription |token )?status/,
  patientName:
    /(?:patient|pt)(?:'?s)?(?: full)?(?: name| details)?|(?:full |given |first |family |last |sur)?names?(?: of patient)?|(?:prescription |script )?for/,
};

export const PRESCRIBER_TITLE = /(?:dr|prof)(?:\. ?| )/;

/** After a number, it makes that number a duration instead of a count. */
export const DURATION_UNIT = /[ -](?:min(?:ute)?|hour|hr|day|week|month)s?\b/;

const ANY_LABEL = new RegExp(
  Object.values(LABELS)
    .map(label => label.source)
    .join('|'),
);

/** Captures the value of "Qty 30" or "Quantity: 200 mL". */
export const QUANTITY_FIELD_PATTERN = composePattern`\b${LABELS.quantity} ?:? ?(${SUPPLY_PATTERN})(?!${DURATION_UNIT})`;

/** Returns a pattern for a text that is `label` alone, whose value is therefore in another text. */
export function createBareLabelPattern(label = ANY_LABEL): RegExp {
  return composePattern`^(?:(?:no\.?|number) of |total )?${label} ?:?$`;
}
