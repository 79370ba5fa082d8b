import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

const KEY_NAMESPACE = parseUuid('6f1c7d0e-52b4-4a39-9d6c-0b8f3e7a41c5');

export type DeriveImportKey = (...values: (string | number | null | undefined)[]) => string;

/**
 * A key depends on an item's contents and not on its index, so it survives sorting and added rows.
 * Equal items of one file get different keys, because each is a find.
 */
export function createKeyDeriver(): DeriveImportKey {
  const countsByContents = new Map<string, number>();
  return (...values) => {
    const contents = values.join('|').toLowerCase();
    const count = (countsByContents.get(contents) ?? 0) + 1;
    countsByContents.set(contents, count);
    return createUuidV5(`${count}|${contents}`, KEY_NAMESPACE);
  };
}
