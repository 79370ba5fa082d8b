import { getDraftOrigin, type FindDraft } from '../../services/finds/findDraft';
import { getFindUtcOffset } from '../../services/finds/findTime';
import { useRecord } from '../useRecords';
import { useAdapters } from '../useServices';

/** Returns a function from a time to the UTC offset that the draft's find would have. */
export function useFindUtcOffset(draft: FindDraft): (atMs: number) => number {
  const { clock } = useAdapters();
  const find = useRecord('find', draft.findId);
  const hunt = useRecord('hunt', getDraftOrigin(draft).huntId);
  return (atMs) => getFindUtcOffset(clock, atMs, find ?? hunt);
}
