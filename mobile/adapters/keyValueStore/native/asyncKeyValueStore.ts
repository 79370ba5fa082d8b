import { createBatchedKeyValueStore } from '@furrow/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** A named store is a SQLite database on both platforms. */
export const asyncKeyValueStore = createBatchedKeyValueStore(createAsyncStorage('furrow'));
