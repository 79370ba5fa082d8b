import { RECORD_LIMITS } from './limits';

/** The notes of two records that become one, as paragraphs within `RECORD_LIMITS.notesLength`. */
export function joinNotes(firstNotes: string, secondNotes: string): string {
  const paragraphs = [...new Set([firstNotes, secondNotes])].filter(Boolean);
  return paragraphs.join('\n\n').slice(0, RECORD_LIMITS.notesLength);
}
