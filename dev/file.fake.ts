import type { FileService } from '../src/services/FileService';

export class FakeFileService implements FileService {
  deletedPaths: string[] = [];

  async writeExportFile(fileName: string) {
    return fileName;
  }

  async deleteExportFiles() {}

  async pickFile() {
    return null;
  }

  async readTextFile() {
    return '';
  }

  async deleteFile(path: string) {
    this.deletedPaths.push(path);
  }
}
