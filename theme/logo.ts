/** A back-and-forth furrow that ends in a coin, in a square of `size`. */
export const LOGO = {
  size: 96,
  furrowPath: 'M14 82V28a14.5 14.5 0 0 1 29 0V68a14.5 14.5 0 0 0 29 0V50',
  furrowWidth: 10,
  coinPath:
    'M57 24a15 15 0 1 1 30 0a15 15 0 1 1 -30 0Z' +
    'M72 15.5Q70.7 22.7 63.5 24Q70.7 25.3 72 32.5Q73.3 25.3 80.5 24Q73.3 22.7 72 15.5Z',
} as const;
