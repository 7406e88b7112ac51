/** A template tag that composes a case-insensitive pattern. Each embedded pattern is one group. */
export function composePattern(template: TemplateStringsArray, ...parts: RegExp[]): RegExp {
  return new RegExp(String.raw(template, ...parts.map(part => `(?:${part.source})`)), 'i');
}

/** Returns a copy of `pattern` that finds every match. */
export function toGlobalPattern(pattern: RegExp): RegExp {
  return new RegExp(pattern.source, 'gi');
}

/** Returns the first capture group of `pattern` from each line that matches it. */
export function listCaptures(lines: readonly string[], pattern: RegExp): string[] {
  return lines.flatMap(line => pattern.exec(line)?.[1] ?? []);
}
