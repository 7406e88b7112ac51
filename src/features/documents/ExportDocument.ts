import type { ChartDose } from '../../domain/medicationList/buildWeekChart';
import type { Medication } from '../../domain/medications/medication';
import type { Slot } from '../../domain/schedules/schedule';

// The wording of a document, which its text and PDF forms share. It holds no code or link.

export type PersonDescription = {
  /** Null while the profile has only its default name, which identifies nobody. */
  name: string | null;
  birthDate: string;
  allergies: string;
  /** One line each for the contacts, the prescribers and the pharmacy. */
  contactLines: string[];
};

/** A cell's lines. Empty ones are skipped. */
export type DocumentCell = string[];

/** The rows of one medication or product. A page break never falls inside an entry. */
export type DocumentEntry = { rows: DocumentCell[][]; notes?: string[] };

export type DocumentTable = {
  /** Replaces the column headings. */
  caption?: string;
  columns: { heading: string; widthPercent: number }[];
  entries: DocumentEntry[];
};

export type DocumentSection = { heading: string; isHighlighted?: boolean; tables: DocumentTable[] };

export type DoseDescription = {
  /** "1½", for a grid that names the unit once in each row. */
  amount: string;
  /** "1½ tablets" */
  quantity: string;
  isDue: boolean;
  boxState: ChartDose['boxState'];
  boxNote: string;
};

export type ChartItem = { medication: Medication; title: string; details: string };

export type ChartRowDescription = ChartItem & {
  unit: string;
  doses: (DoseDescription | null)[];
};

export type ChartPage = {
  heading: string;
  dayHeadings: string[];
  slots: { slot: Slot; heading: string; rows: ChartRowDescription[] }[];
  /** Beneath the grid, such as the as-needed medications. */
  lists: { heading: string; items: ChartItem[] }[];
};

export type DocumentFrame = {
  title: string;
  /** The start of the file name. */
  fileTitle: string;
  person: PersonDescription;
  dateLine: string;
  disclaimer: string;
};

export type TableDocument = DocumentFrame & { kind: 'tables'; sections: DocumentSection[] };
export type ChartDocument = DocumentFrame & { kind: 'chart'; pages: ChartPage[] };
export type ExportDocument = TableDocument | ChartDocument;
