export const liveHunt = {} as const;
