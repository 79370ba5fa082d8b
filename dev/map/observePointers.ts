/** Reports whether a pointer that went down on `element` is still down. Returns the disposer. */
export function observePointers(
  element: HTMLElement,
  onChange: (isDown: boolean) => void,
): () => void {
  const pointerIds = new Set<number>();
  const controller = new AbortController();
  const options = { signal: controller.signal, capture: true };

  function handleDown({ pointerId }: PointerEvent): void {
    pointerIds.add(pointerId);
    onChange(true);
  }

  function handleUp({ pointerId }: PointerEvent): void {
    if (pointerIds.delete(pointerId) && pointerIds.size === 0) onChange(false);
  }

  element.addEventListener('pointerdown', handleDown, options);
  // A mouse drag can end outside the element.
  window.addEventListener('pointerup', handleUp, options);
  window.addEventListener('pointercancel', handleUp, options);
  return () => controller.abort();
}
