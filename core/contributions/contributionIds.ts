import { v5 as createUuidV5 } from 'uuid';

/** Bounds `index`, so that a phone can list the ids of a secret that another phone has used. */
export const IDS_PER_CONTRIBUTION_SECRET = 100;

/** `withdrawalCount` keeps a withdrawal from covering the rows of a later consent. */
export function deriveContributionId(
  secret: string,
  withdrawalCount: number,
  index: number,
): string {
  return createUuidV5(`${withdrawalCount}/${index}`, secret);
}

export function listContributionIds(secret: string, withdrawalCount: number): string[] {
  return Array.from({ length: IDS_PER_CONTRIBUTION_SECRET }, (_, index) =>
    deriveContributionId(secret, withdrawalCount, index),
  );
}
