// A spreadsheet runs a CSV cell that starts like a formula, unless an apostrophe comes first. Text that
// already has apostrophes there gets one more, so that taking one off always gives the original back.

export function guardFormula(text: string): string {
  return /^'*[=+\-@\t\r]/.test(text) ? `'${text}` : text;
}

/** Also unwraps `="0712"`, which booking systems write to keep a leading zero. */
export function unguardFormula(text: string): string {
  if (/^'+[=+\-@\t\r]/.test(text)) return text.slice(1);
  return /^="([^"]*)"$/.exec(text)?.[1] ?? text;
}
