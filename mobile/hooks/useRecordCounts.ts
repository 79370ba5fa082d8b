import { countFinds } from '@furrow/core';

import { useRecords } from './useRecords';

export function useRecordCounts(): Record<'hunts' | 'finds' | 'photos', number> {
  const hunts = useRecords('hunt');
  const finds = useRecords('find');
  const permissions = useRecords('permission');
  const photoKeys = [...finds, ...permissions].flatMap((record) => record.photoKeys);
  return { hunts: hunts.length, finds: countFinds(finds), photos: photoKeys.length };
}
