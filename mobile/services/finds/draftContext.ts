import type { AccountContext } from '../accountContext';
import type { PhotoService } from '../media/photoService';
import type { DraftStorage } from './draftStorage';
import type { FindNumberCounter } from './findNumberCounter';
import type { FindService } from './findService';

export interface DraftContext extends AccountContext {
  draftStorage: DraftStorage;
  findNumberCounter: FindNumberCounter;
  findService: FindService;
  photoService: PhotoService;
  joinNextHunt: (findId: string) => void;
}
