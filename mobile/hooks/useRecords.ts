import type { Entity, EntityRecord } from '@furrow/core';
import { useStore } from 'zustand';

import type { ReadonlyRecordStore } from '../store/recordStore';
import { useAccount } from './useServices';
import { useVisibleSnapshot } from './useVisibleSnapshot';

function useRecordStore<E extends Entity>(entity: E): ReadonlyRecordStore<EntityRecord<E>> {
  return useAccount().stores[entity];
}

export function useRecord<E extends Entity>(
  entity: E,
  id: string | null,
): EntityRecord<E> | undefined {
  return useStore(useRecordStore(entity), (records) => (id ? records.getById(id) : undefined));
}

/**
 * The order of the records is unspecified. A hidden screen stays mounted, so it is not rendered
 * again until it is visible: otherwise every write would repeat its work on all records.
 */
export function useRecords<E extends Entity>(entity: E): readonly EntityRecord<E>[] {
  const store = useRecordStore(entity);
  return useVisibleSnapshot(store.subscribe, () => store.getState().getAll());
}

/** The order of the records is unspecified. */
export function useHuntRecords<E extends 'find' | 'flag'>(
  entity: E,
  huntId: string,
): readonly EntityRecord<E>[] {
  return useStore(useRecordStore(entity), (records) => records.getByHuntId(huntId));
}
