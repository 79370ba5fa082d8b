import {
  epochMsSchema,
  FLAG_DEFAULTS,
  formatTimestamp,
  getNextFlagNumber,
  type WatchItemPosition,
} from '@furrow/core';
import { z } from 'zod';
import type { AccountContext } from '../accountContext';

import type { FindService } from '../finds/findService';

const gestureSchema = z.object({ id: z.uuid(), atMs: epochMsSchema });

/** A find is numbered on arrival, even if it needs review, because the user is holding its bag. */
export const receivedItemSchema = z.discriminatedUnion('type', [
  gestureSchema.extend({ type: z.literal('find'), findNumber: z.int().positive() }),
  gestureSchema.extend({ type: z.literal('flag'), findNumber: z.null() }),
]);
export type ReceivedItem = z.infer<typeof receivedItemSchema>;

export interface ItemPlacement {
  /** Only a find can exist without a hunt. */
  huntId: string | null;
  position: WatchItemPosition;
}

/** The record takes the item's id, which is how a redelivery is recognized. */
export async function insertWatchRecord(
  {
    findService,
    repository,
    stores,
  }: Pick<AccountContext, 'repository' | 'stores'> & { findService: FindService },
  item: ReceivedItem,
  { huntId, position }: ItemPlacement,
): Promise<void> {
  const fields = { ...position, source: 'watch', createdAt: formatTimestamp(item.atMs) } as const;
  if (item.type === 'flag') {
    if (huntId === null) throw new Error(`Cannot insert flag ${item.id}: huntId is null`);
    await repository.insertRecord('flag', item.id, {
      ...FLAG_DEFAULTS,
      ...fields,
      huntId,
      flagNumber: getNextFlagNumber(stores.flag.getState().getByHuntId(huntId)),
      utcOffsetMinutes: repository.getRecord('hunt', huntId).utcOffsetMinutes,
    });
    return;
  }

  await findService.createFind({
    ...fields,
    id: item.id,
    huntId,
    findNumber: item.findNumber,
    category: 'other',
    title: '',
    notes: '',
    estAge: null,
    depthCm: null,
    weightKg: null,
    photoKeys: [],
    needsCompletion: true,
  });
}
