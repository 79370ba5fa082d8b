import { RECORD_LIMITS } from '../../records';
import type { ItemLabel } from '../importProblem';
import type { ImportPlan } from './importPlan';

/** Never ends in half of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

export function fitName(name: string, suffix = ''): string {
  return truncateText(name.replace(/\s+/g, ' '), RECORD_LIMITS.nameLength - suffix.length) + suffix;
}

/** Joins `lines`, after all of a `label.name` that `fitName` truncates. */
export function fitNotes(
  { warnings }: ImportPlan,
  label: ItemLabel,
  lines: (string | false)[],
): string {
  const longName = label.name.length > RECORD_LIMITS.nameLength && label.name;
  const notes = [...new Set([longName, ...lines])].filter(Boolean).join('\n');
  if (notes.length > RECORD_LIMITS.notesLength)
    warnings.push({ ...label, reason: 'shortenedNotes' });
  return truncateText(notes, RECORD_LIMITS.notesLength);
}
