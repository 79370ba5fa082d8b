import { createStore, type StoreApi } from 'zustand/vanilla';

interface ReplayState {
  /** From 0 at the hunt's start to 1 at its end, where the whole trail is shown. */
  progress: number;
  isPlaying: boolean;
}

export interface ReplayStore extends StoreApi<ReplayState> {
  /** Playing from the end starts again from the beginning. */
  togglePlayback(): void;
  /** Also pauses. */
  seekTo(progress: number): void;
  /** Stops at the end. */
  advanceBy(progressStep: number): void;
}

export function createReplayStore(): ReplayStore {
  const store = createStore<ReplayState>(() => ({ progress: 1, isPlaying: false }));
  return {
    ...store,
    togglePlayback: () =>
      store.setState(({ progress, isPlaying }) => ({
        progress: progress === 1 ? 0 : progress,
        isPlaying: !isPlaying,
      })),
    seekTo: (progress) =>
      store.setState({ progress: Math.max(0, Math.min(progress, 1)), isPlaying: false }),
    advanceBy(progressStep) {
      const { progress, isPlaying } = store.getState();
      if (!isPlaying) return;
      const nextProgress = Math.min(progress + progressStep, 1);
      store.setState({ progress: nextProgress, isPlaying: nextProgress < 1 });
    },
  };
}
