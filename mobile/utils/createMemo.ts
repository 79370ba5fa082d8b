import { shallow } from 'zustand/vanilla/shallow';

/** Returns a function that reuses its last result while each of `dependencies` is identical. */
export function createMemo<T>(): (dependencies: readonly unknown[], computeValue: () => T) => T {
  let previous: { dependencies: readonly unknown[]; value: T } | null = null;
  return (dependencies, computeValue) => {
    if (!previous || !shallow(previous.dependencies, dependencies)) {
      previous = { dependencies, value: computeValue() };
    }
    return previous.value;
  };
}
