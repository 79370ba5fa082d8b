import { act, render } from '@testing-library/react-native';

import { WearApp } from '../WearApp';
import { createTestWatch } from './createTestWatch';

/** Renders the whole app on the fakes of `createTestWatch`. */
export async function renderWatch(options) {
  const watch = await createTestWatch(options);
  render(<WearApp services={watch.device.getServices()} />);
  await act(() => watch.advanceBy(0));
  return watch;
}
