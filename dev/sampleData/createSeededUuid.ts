import type { RandomSource } from '../simulation/randomSource';

export function createSeededUuid(random: RandomSource): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    random.getInteger(0, 15).toString(16),
  );
}
