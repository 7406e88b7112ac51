import { execFileSync } from 'node:child_process';

/** Returns the command's standard output, and throws if it fails. */
export function runReactNativeCli(...cliArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    encoding: 'utf8',
  });
}
