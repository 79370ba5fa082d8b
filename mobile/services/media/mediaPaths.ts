import { getAccountPrefix } from '../storage/storageKeys';

export function getMediaDirectory(userId: string): string {
  return `${getAccountPrefix(userId)}media`;
}

export function getMediaPath(userId: string, mediaKey: string): string {
  return `${getMediaDirectory(userId)}/${mediaKey}`;
}
