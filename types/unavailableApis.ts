// Hermes lacks these APIs. `npm run typecheck` fails if a dependency or setting declares one for `src`.
export type UnavailableApis = [
  // @ts-expect-error DOM and Node only
  typeof TextDecoder,
  // @ts-expect-error DOM and Node only
  typeof structuredClone,
  // @ts-expect-error DOM only
  typeof document,
  // @ts-expect-error Node only: `src` imports it from the `buffer` package
  typeof Buffer,
  // @ts-expect-error ES2023
  typeof Array.prototype.toSorted,
  // @ts-expect-error ES2021 Intl
  typeof Intl.ListFormat,
];
