const DEVICE_FILE_PATTERN = /^daysworth-[0-9a-f]+\.sync$/;
const DEVICE_FILE_OR_COPY_PATTERN = /^daysworth-[0-9a-f]+.*\.sync\b/;

export function getSyncFileName(deviceId: string): string {
  return `daysworth-${deviceId}.sync`;
}

export function listOtherDeviceFileNames(
  fileNames: readonly string[],
  ownFileName: string,
): string[] {
  return fileNames.filter(name => name !== ownFileName && DEVICE_FILE_PATTERN.test(name));
}

/** Also matches the conflict copies that a drive makes, such as `daysworth-1f (2).sync`. */
export function isSyncFileOrCopy(fileName: string): boolean {
  return DEVICE_FILE_OR_COPY_PATTERN.test(fileName);
}
