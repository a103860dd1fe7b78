export interface Diagnosis {
  /** A note is of something that the operator may have chosen. */
  verdict: 'ok' | 'note' | 'FIX';
  found: string;
  advice?: string;
}

export const sound = (found: string): Diagnosis => ({ verdict: 'ok', found });
export const toNote = (found: string, advice: string): Diagnosis => ({ verdict: 'note', found, advice });
export const toFix = (found: string, advice: string): Diagnosis => ({ verdict: 'FIX', found, advice });
