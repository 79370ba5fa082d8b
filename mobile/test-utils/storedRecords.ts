export function storeSyncedRecords({ account }, records) {
  return account.storage.writeRecords(() => records.map((record) => ({ record, isDirty: false })));
}

/** A `damagedText` of the same length as `text` leaves the value's signature valid. */
export async function damageStoredRecord({ account, adapters }, { entity, id }, text, damagedText) {
  const key = `users/${account.userId}/records/${entity}/${id}`;
  const json = await adapters.keyValueStore.getItem(key);
  await adapters.keyValueStore.setItem(key, json.replace(text, damagedText));
}
