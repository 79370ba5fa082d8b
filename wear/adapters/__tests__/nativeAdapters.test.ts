import { AppState, BackHandler } from 'react-native';

import { WearSession } from '../../modules/wear-session';
import { createNativeAdapters } from '../createNativeAdapters';

Object.assign(WearSession, {
  isAmbient: jest.fn(),
  playVibration: jest.fn(),
  startLocationService: jest.fn(),
});

const { device, display, locationProvider, vibrator } = createNativeAdapters();

describe('display', () => {
  test.each([
    [false, 'active', false],
    [true, 'active', true],
    [false, 'background', true],
  ])('with isAmbient %s and app state %s, isDimmed is %s', (isAmbient, appState, isDimmed) => {
    WearSession.isAmbient.mockReturnValue(isAmbient);
    AppState.currentState = appState;

    expect(display.isDimmed()).toBe(isDimmed);
  });

  test.each(['onAmbientChange', 'onAmbientUpdate'])('reports %s until removed', (eventName) => {
    const listener = jest.fn();
    const removeListener = display.onUpdate(listener);

    WearSession.emit(eventName);
    removeListener();
    WearSession.emit(eventName);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('device', () => {
  test.each([
    ['onCrownTurn', { detentCount: -0.5 }, -0.5],
    ['onBatteryChange', { percent: 15 }, 15],
    ['onHeadingChange', { headingDeg: null }, null],
  ])('reports the value of %s', (eventName, event, expectedValue) => {
    const listener = jest.fn();
    device[eventName](listener);

    WearSession.emit(eventName, event);

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });

  test('consumes Back', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

    device.onBackPress(() => undefined);

    const [, handleBack] = addEventListener.mock.lastCall;
    expect(handleBack()).toBe(true);
  });
});

describe('locationProvider', () => {
  test('starts the service with the text of its notification', async () => {
    await locationProvider.startUpdates({ title: 'Furrow', text: 'Ready' });

    expect(WearSession.startLocationService).toHaveBeenCalledWith('Furrow', 'Ready');
  });

  test('has no permission while location is switched off in Settings', () => {
    Object.assign(WearSession, {
      hasLocationPermission: () => true,
      isLocationEnabled: () => false,
    });

    expect(locationProvider.hasPermission()).toBe(false);
  });

  test('reports the fixes of the service', () => {
    const fix = { lat: 52.1, lon: 0.9, accuracyM: 4, recordedAtMs: 1000 };
    const listener = jest.fn();
    locationProvider.onFix(listener);

    WearSession.emit('onLocationFix', fix);

    expect(listener).toHaveBeenCalledWith(fix);
  });
});

describe('vibrator', () => {
  test.each([
    ['flag', 'one pulse', [0, 160]],
    ['find', 'two pulses', [0, 160, 120, 160]],
    ['failure', 'one long pulse', [0, 900]],
  ])('plays a %s as %s through the module', (pattern, _description, expectedDurationsMs) => {
    vibrator.playPattern(pattern);

    expect(WearSession.playVibration).toHaveBeenLastCalledWith(expectedDurationsMs);
  });
});
