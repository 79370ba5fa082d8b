export const findForm = {} as const;
