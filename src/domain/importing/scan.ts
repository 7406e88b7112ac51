/** In pixels of the upright photo, from its top left corner. */
export type TextFrame = { left: number; top: number; width: number; height: number };

export type ScannedLine = { text: string; frame?: TextFrame };

export type Scan = { lines: ScannedLine[]; barcodes: string[] };
