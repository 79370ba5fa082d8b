/** The prefix of every key and file path that belongs to one account. */
export function getAccountPrefix(userId: string): string {
  return `users/${userId}/`;
}
