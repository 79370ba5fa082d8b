export const hunts = {} as const;
