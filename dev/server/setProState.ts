import { userSchema, type ProState, type User } from '@furrow/core';
import { USER_COLUMNS } from '@furrow/server/account/users';
import type { Dependencies } from '@furrow/server/dependencies';
import { notifyUser } from '@furrow/server/push/topics';

import { buildProFields } from '../fakes/buildProFields';

/** Puts a user in `proState` without a purchase, and resolves to the updated user. */
export async function setProState(
  { pool, clock }: Pick<Dependencies, 'pool' | 'clock'>,
  userId: string,
  proState: ProState,
): Promise<User> {
  const { isPro, proExpiresAt } = buildProFields(proState, clock.getNowMs());
  await pool.query('DELETE FROM subscriptions WHERE user_id = $1', [userId]);
  const { rows } = await pool.query(
    `UPDATE users SET is_pro = $2, pro_expires_at = $3 WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, isPro, proExpiresAt],
  );
  await notifyUser(pool, userId);
  return userSchema.parse(rows[0]);
}
