import { listCauses } from './listCauses';

/** SQLite and Android's file system report the condition only in the message. */
const MESSAGE_PATTERN = /disk (is )?full|SQLITE_FULL|ENOSPC|no space left/i;
/** iOS localises the message. These are `NSFileWriteOutOfSpaceError` and `ENOSPC` in react-native-fs. */
const IOS_CODES = ['ENSCOCOAERRORDOMAIN640', 'ENSPOSIXERRORDOMAIN28'];

export function isDiskFullError(error: unknown): boolean {
  return listCauses(error).some(
    ({ message, code }) =>
      MESSAGE_PATTERN.test(String(message)) || IOS_CODES.includes(String(code)),
  );
}
