import type { AccountContext } from '../accountContext';
import type { FindNumberCounter } from '../finds/findNumberCounter';
import type { AccountStates, StoredState } from '../storage/storedState';
import type { RemoteRecordWriter } from './remoteRecords';

/** What the pusher and the puller of one account share. */
export interface ExchangeContext extends AccountContext, RemoteRecordWriter {
  checkpoint: StoredState<AccountStates['pullCheckpoint']>;
  findNumberCounter: FindNumberCounter;
}
