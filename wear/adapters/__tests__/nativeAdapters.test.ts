import { AppState, Vibration } from 'react-native';

import { WearSession } from '../../modules/wear-session';
import { nativeDisplay } from '../display/native/nativeDisplay';
import { nativeLocationProvider } from '../location/native/nativeLocationProvider';
import { nativeVibrator } from '../vibrator/native/nativeVibrator';

jest.mock('../../modules/wear-session', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const emitter = new EventEmitter();
  return {
    WearSession: {
      isAmbient: jest.fn(),
      startLocationService: jest.fn(),
      emit: (eventName, event) => emitter.emit(eventName, event),
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
    },
  };
});

describe('nativeDisplay', () => {
  test.each([
    [false, 'active', false],
    [true, 'active', true],
    [false, 'background', true],
  ])('with isAmbient %s and app state %s, isDimmed is %s', (isAmbient, appState, isDimmed) => {
    WearSession.isAmbient.mockReturnValue(isAmbient);
    AppState.currentState = appState;

    expect(nativeDisplay.isDimmed()).toBe(isDimmed);
  });

  test.each(['onAmbientChange', 'onAmbientUpdate'])('reports %s until removed', (eventName) => {
    const listener = jest.fn();
    const removeListener = nativeDisplay.onUpdate(listener);

    WearSession.emit(eventName);
    removeListener();
    WearSession.emit(eventName);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('nativeLocationProvider', () => {
  test('starts the service with the text of its notification', async () => {
    await nativeLocationProvider.startUpdates({ title: 'Furrow', text: 'Ready' });

    expect(WearSession.startLocationService).toHaveBeenCalledWith('Furrow', 'Ready');
  });

  test('reports the fixes of the service', () => {
    const fix = { lat: 52.1, lon: 0.9, accuracyM: 4, recordedAtMs: 1000 };
    const listener = jest.fn();
    nativeLocationProvider.onFix(listener);

    WearSession.emit('onLocationFix', fix);

    expect(listener).toHaveBeenCalledWith(fix);
  });
});

describe('nativeVibrator', () => {
  test.each([
    ['flag', 'one pulse', [0, 160]],
    ['find', 'two pulses', [0, 160, 120, 160]],
    ['failure', 'one long pulse', [0, 900]],
  ])('plays a %s as %s', (pattern, _description, expectedDurationsMs) => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);

    nativeVibrator.playPattern(pattern);

    expect(vibrate).toHaveBeenLastCalledWith(expectedDurationsMs);
  });
});
