import { FakeClock } from '@furrow/dev/fakes/FakeClock';
import { expect, test, vi } from 'vitest';

import { createFollowController } from '../followController';

const FIRST_POSITION = { lat: 52, lon: -1 };
const NEXT_POSITION = { lat: 52.0001, lon: -1 };

function createTestController() {
  const dependencies = { clock: new FakeClock(0), moveCamera: vi.fn(), onFollowingChange: vi.fn() };
  const controller = createFollowController(dependencies);
  controller.setPosition(FIRST_POSITION);
  dependencies.moveCamera.mockClear();
  return { controller, ...dependencies };
}

test('follows a fix without changing the zoom', () => {
  const { controller, moveCamera } = createTestController();

  controller.setPosition(NEXT_POSITION);

  expect(moveCamera.mock.calls).toEqual([[{ center: NEXT_POSITION }]]);
});

test('stops following after a gesture', () => {
  const { controller, moveCamera } = createTestController();
  controller.handleGesture();

  controller.setPosition(NEXT_POSITION);

  expect(moveCamera).not.toHaveBeenCalled();
});

test('returns to the latest fix 10 s after a gesture, without changing the zoom', () => {
  const { controller, clock, moveCamera } = createTestController();
  controller.handleGesture();
  controller.setPosition(NEXT_POSITION);

  clock.advanceBy(10_000);

  expect(moveCamera.mock.calls).toEqual([[{ center: NEXT_POSITION }]]);
});

test('restarts the timeout on a new gesture', () => {
  const { controller, clock, moveCamera } = createTestController();
  controller.handleGesture();
  clock.advanceBy(9000);

  controller.handleGesture();
  clock.advanceBy(9999);

  expect(moveCamera).not.toHaveBeenCalled();
});

test('does not resume while a finger rests on the map', () => {
  const { controller, clock, onFollowingChange } = createTestController();
  controller.handleGesture();

  controller.setTouching(true);
  clock.advanceBy(60_000);

  expect(onFollowingChange.mock.calls).toEqual([[false]]);
});

test('resumes 10 s after a resting finger lifts', () => {
  const { controller, clock, onFollowingChange } = createTestController();
  controller.setTouching(true);
  controller.handleGesture();

  controller.setTouching(false);
  clock.advanceBy(10_000);

  expect(onFollowingChange.mock.calls).toEqual([[false], [true]]);
});

test('does not move the map under a finger', () => {
  const { controller, moveCamera } = createTestController();
  controller.setTouching(true);

  controller.setPosition(NEXT_POSITION);

  expect(moveCamera).not.toHaveBeenCalled();
});

test('keeps following after a tap', () => {
  const { controller, moveCamera } = createTestController();
  controller.setTouching(true);
  controller.setTouching(false);

  controller.setPosition(NEXT_POSITION);

  expect(moveCamera.mock.calls).toEqual([[{ center: NEXT_POSITION }]]);
});

test('re-centers at zoom 18', () => {
  const { controller, moveCamera } = createTestController();
  controller.handleGesture();

  controller.recenterCamera();

  expect(moveCamera.mock.calls).toEqual([[{ center: FIRST_POSITION, zoom: 18 }]]);
});

test('keeps zoom 18 as the target when a fix interrupts re-centering', () => {
  const { controller, moveCamera } = createTestController();
  controller.recenterCamera();

  controller.setPosition(NEXT_POSITION);

  expect(moveCamera).toHaveBeenLastCalledWith({ center: NEXT_POSITION, zoom: 18 });
});

test('keeps a zoom that the user chose after re-centering', () => {
  const { controller, clock, moveCamera } = createTestController();
  controller.recenterCamera();

  controller.handleGesture();
  clock.advanceBy(10_000);

  expect(moveCamera).toHaveBeenLastCalledWith({ center: FIRST_POSITION });
});

test('cancels the timeout when disposed', () => {
  const { controller, clock, moveCamera } = createTestController();
  controller.handleGesture();

  controller.dispose();
  clock.advanceBy(10_000);

  expect(moveCamera).not.toHaveBeenCalled();
});

test('does not move for a fix within 2 m of the center', () => {
  const { controller, moveCamera } = createTestController();

  controller.setPosition({ lat: 52.000015, lon: -1 });

  expect(moveCamera).not.toHaveBeenCalled();
});

test('moves once short steps add up to 2 m', () => {
  const { controller, moveCamera } = createTestController();

  for (const lat of [52.00001, 52.00002, 52.00003]) controller.setPosition({ lat, lon: -1 });

  expect(moveCamera.mock.calls).toEqual([[{ center: { lat: 52.00002, lon: -1 } }]]);
});
