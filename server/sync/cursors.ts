import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { restartMediaRetention } from '../media/releasedMedia';

/** Where a client's cursor stands in its user's changes. */
interface SyncPosition {
  /** The client holds the changes up to this number. */
  cursorNumber: number;
  lastChangeNumber: number;
  revisionId: string;
  highestFindNumber: number;
}

export function formatCursor(changeNumber: number, revisionId: string): string {
  return `${changeNumber}.${revisionId}`;
}

/** Rejects with `cursor_unknown` when the database lacks the revision of a non-empty `cursor`. */
export async function readSyncPosition(
  { pool, clock }: Dependencies,
  userId: string,
  cursor: string,
): Promise<SyncPosition> {
  const [cursorNumber, cursorRevisionId] = cursor.split('.');
  const {
    rows: [row],
  } = await pool.query<SyncPosition & { isKnownRevision: boolean | null }>(
    `SELECT last_change_number AS "lastChangeNumber", revision_id AS "revisionId",
       highest_find_number AS "highestFindNumber",
       revision_id = $2 OR EXISTS (
         SELECT FROM past_revisions WHERE user_id = $1 AND past_revisions.revision_id = $2
       ) AS "isKnownRevision"
     FROM users WHERE id = $1`,
    [userId, cursorRevisionId],
  );
  if (!row) throw new ApiError('unauthorized', 'The account is deleted');
  if (cursor !== '' && !row.isKnownRevision) {
    await restartMediaRetention(pool, clock.getNowMs(), userId);
    throw new ApiError('cursor_unknown', `Cursor ${cursor} is not from this database`);
  }
  return { ...row, cursorNumber: Number(cursorNumber) };
}
