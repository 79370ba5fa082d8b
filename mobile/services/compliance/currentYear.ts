import type { Clock } from '../../adapters/clock/clock';

export function getCurrentYear(clock: Clock): number {
  return new Date(clock.getNowMs()).getFullYear();
}
