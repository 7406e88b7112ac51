import { Buffer } from 'buffer';

import type { FileService, PickedFile } from '../src/services/FileService';

/** False in Jest, where there is no file chooser and nothing to download to. */
export const IS_BROWSER = typeof document !== 'undefined';

type TextFile = { name: string; text: string; encoding?: BufferEncoding };
type BinaryFile = { name: string; bytes: Uint8Array };

function encodeFile({ name, text, encoding }: TextFile): BinaryFile {
  return { name, bytes: Buffer.from(text, encoding) };
}

/** `path` is an object URL whose fragment is the file name. */
export function downloadFile(path: string): void {
  const [href, download] = path.split('#');
  Object.assign(document.createElement('a'), { href, download }).click();
}

function openFileChooser(): Promise<BinaryFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = async () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null);
    };
    input.click();
  });
}

export class FakeFileService implements FileService {
  deletedPaths: string[] = [];
  savedPaths: string[] = [];
  saveOutcome: 'saved' | 'cancelled' = 'saved';
  /** The text of each exported file, by path. */
  readonly exportedFiles = new Map<string, string>();
  /** What the user picks outside a browser. Null cancels the picker. */
  fileToPick: TextFile | null = null;
  private readonly pickedFiles = new Map<string, Uint8Array>();

  /** In a browser the path is an object URL, which the fake share sheet downloads. */
  async writeExportFile(fileName: string, text: string) {
    const path = IS_BROWSER ? `${URL.createObjectURL(new Blob([text]))}#${fileName}` : fileName;
    this.exportedFiles.set(path, text);
    return path;
  }

  async saveJsonFile(path: string) {
    if (this.saveOutcome === 'cancelled') {
      return false;
    }
    this.savedPaths.push(path);
    if (IS_BROWSER) {
      downloadFile(path);
    }
    return true;
  }

  async deleteExportFiles() {
    this.exportedFiles.clear();
  }

  async pickFile(): Promise<PickedFile | null> {
    const file = IS_BROWSER
      ? await openFileChooser()
      : this.fileToPick && encodeFile(this.fileToPick);
    if (!file) {
      return null;
    }
    const path = `picked/${file.name}`;
    this.pickedFiles.set(path, file.bytes);
    return { path, name: file.name, sizeBytes: file.bytes.length };
  }

  async readFile(path: string) {
    const bytes = this.pickedFiles.get(path);
    if (!bytes) {
      throw new Error(`no file exists at path ${path}`);
    }
    return bytes;
  }

  async deleteFile(path: string) {
    this.pickedFiles.delete(path);
    this.deletedPaths.push(path);
  }
}
