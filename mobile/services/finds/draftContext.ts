import type { AccountContext } from '../accountContext';
import type { PhotoService } from '../media/photoService';
import type { DraftStorage } from './draftStorage';
import type { FindService } from './findService';

export interface DraftContext extends AccountContext {
  draftStorage: DraftStorage;
  findService: FindService;
  photoService: PhotoService;
}
