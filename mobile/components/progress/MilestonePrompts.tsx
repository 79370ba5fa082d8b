import { useMilestonePrompts } from '../../hooks/progress/useMilestonePrompts';

/** A component of its own, so that a toast does not render the navigator again. */
export function MilestonePrompts(): null {
  useMilestonePrompts();
  return null;
}
