export const watchReview = {} as const;
