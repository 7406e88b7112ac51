import type { MedicationForm } from '../../medications/medication';

// The first match wins: "powder for inhalation, 30 capsules" is an inhaler, and "solution for
// injection" is not a liquid.
const FORM_PATTERNS: [MedicationForm, RegExp][] = [
  ['other', /\b(nebules?|nebuliser|ampoules?|spray)\b/i],
  [
    'inhaler',
    /\b(inh|inhal|inhalation|[a-z]{2,5}halers?|ellipta|genuair|respimat|spiromax|mdi|puffer)\b/i,
  ],
  ['tablet', /\b(tab|tablet|cap|capsule|caplet|wafer)s?\b/i],
  ['patch', /\bpatch(es)?\b/i],
  ['pen', /\b(pens?|flexpen|flextouch|kwikpen|penfill|solostar|cartridges?)\b/i],
  ['drops', /\b(drop|drp)s?\b/i],
  ['cream', /\b(crm|cream|oint|ointment|gel|lotion)\b/i],
  ['injection', /\b(inj|injection|syringes?|vials?)\b/i],
  ['other', /\b(sachets?|suppositor(y|ies)|pessar(y|ies))\b/i],
  ['liquid', /\b(liq|liquid|soln|solution|susp|suspension|syrup|mixture|elixir)\b/i],
  ['other', /\b(granules|powder|lozenges?|enemas?|foam|implants?)\b/i],
];

export function findForm(text: string): MedicationForm | undefined {
  return FORM_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}
