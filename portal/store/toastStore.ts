import { create } from 'zustand';

const TOAST_DURATION_MS = 6000;

export const useToastStore = create<{ message: string | null }>(() => ({ message: null }));

let timeoutId: number | undefined;

export function showToast(message: string): void {
  useToastStore.setState({ message });
  window.clearTimeout(timeoutId);
  timeoutId = window.setTimeout(() => useToastStore.setState({ message: null }), TOAST_DURATION_MS);
}
