// The words of a product's name that do not identify it. All are in lower case.

function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

/**
 * Salts and esters that a name may omit. One that is not listed, as in isosorbide mononitrate or
 * haloperidol decanoate, is part of the name.
 */
export const SALTS = createWordSet(`
  acetate arginine axetil benzoate besilate bitartrate bromide calcium carbonate chloride
  cilexetil citrate dihydrochloride dimesilate dipropionate disodium disoproxil ditosilate
  embonate erbumine esilate etexilate ethylsuccinate fumarate furoate hippurate hyclate
  hydrobromide hydrochloride magnesium malate maleate medoxomil mesilate mofetil olamine oxalate
  phosphate potassium propanediol propionate sodium succinate sulfate tartrate tosilate valerate
`);

/** By ingredient, the salts that are another product than the one that its bare name means. */
export const DISTINCT_SALTS = new Map([
  ['betamethasone', ['dipropionate', 'valerate']],
  ['diclofenac', ['potassium']],
  ['erythromycin', ['ethylsuccinate']],
  ['fluticasone', ['furoate']],
  ['metoprolol', ['succinate']],
  ['mycophenolate', ['sodium']],
]);

/** Manufacturers' and pharmacy chains' prefixes and suffixes. */
export const MANUFACTURERS = createWordSet(`
  accord actavis alphapharm amcal amneal an apo apohealth apotex apx arrow arx aspen auro
  aurobindo blooms bnm btc chemist chemists chemmart cipla drla ga generichealth genrx gh lapl
  lupin medis mylan noumed pfizer pharmacor ranbaxy rbx sandoz sun sz terrywhite teva tih tw
  viatris wgr winthrop zentiva
`);

/** Where drops, a spray or an ointment are applied. */
export const APPLICATION_SITES = createWordSet('eye ear nasal nose');

/** Hydrates, coatings, packaging and conjunctions. */
export const FILLER_WORDS = createWordSet(`
  anhydrous dihydrate hemihydrate hydrate hydrogen monohydrate pentahydrate sesquihydrate
  trihydrate coated ec enteric fc film oral blister bottle generic pack and as the with
`);

/**
 * Ingredients whose brands can differ in absorption, release or how often they are taken, so the
 * same ingredient and strength do not make two brands one medication.
 */
export const BRAND_SPECIFIC_INGREDIENTS = createWordSet(`
  buprenorphine carbamazepine ciclosporin clozapine estradiol fentanyl insulin itraconazole
  levothyroxine lithium mesalazine methylphenidate morphine phenytoin tacrolimus warfarin
`);

/** Former Australian names and common abbreviations, each with its current name. */
export const CURRENT_NAMES = new Map([
  ['acyclovir', 'aciclovir'],
  ['alendronic acid', 'alendronate'],
  ['amoxycillin', 'amoxicillin'],
  ['beclomethasone', 'beclometasone'],
  ['benzhexol', 'trihexyphenidyl'],
  ['benztropine', 'benzatropine'],
  ['besylate', 'besilate'],
  ['cephalexin', 'cefalexin'],
  ['chem mart', 'chemmart'],
  ['chlorthalidone', 'chlortalidone'],
  ['cholecalciferol', 'colecalciferol'],
  ['cholestyramine', 'colestyramine'],
  ['clavulanic acid', 'clavulanate'],
  ['clomiphene', 'clomifene'],
  ['cyclosporin', 'ciclosporin'],
  ['dexamphetamine', 'dexamfetamine'],
  ['dothiepin', 'dosulepin'],
  ['eformoterol', 'formoterol'],
  ['ethinyloestradiol', 'ethinylestradiol'],
  ['frusemide', 'furosemide'],
  ['generic health', 'generichealth'],
  ['glycopyrrolate', 'glycopyrronium'],
  ['hcl', 'hydrochloride'],
  ['hct', 'hydrochlorothiazide'],
  ['hctz', 'hydrochlorothiazide'],
  ['hexamine', 'methenamine'],
  ['hydroxyurea', 'hydroxycarbamide'],
  ['indomethacin', 'indometacin'],
  ['lignocaine', 'lidocaine'],
  ['mesylate', 'mesilate'],
  ['oestradiol', 'estradiol'],
  ['oestriol', 'estriol'],
  ['pericyazine', 'periciazine'],
  ['phenobarbitone', 'phenobarbital'],
  ['risedronic acid', 'risedronate'],
  ['sulphasalazine', 'sulfasalazine'],
  ['sulphate', 'sulfate'],
  ['terry white', 'terrywhite'],
  ['thyroxine', 'levothyroxine'],
  ['tosylate', 'tosilate'],
  ['vitamin d', 'colecalciferol'],
  ['vitamin d3', 'colecalciferol'],
]);
