const EVENT_NAME = 'TaskManager.executeTask';

/** The native halves of expo-location and expo-task-manager, after `LocationTaskConsumer.kt`. */
class FakeAndroidLocation {
  task = null;
  jobCount = 0;
  isHostPaused = false;
  deferredLocations = [];
  lastReportedLocation = null;
  listeners = new Set();
  finishJob = null;

  taskManagerModule = {
    EVENT_NAME,
    // `LegacyEventEmitter` subscribes directly to a module that has this property.
    __expo_module_name__: 'ExpoTaskManager',
    addListener: (_eventName, listener) => this.listeners.add(listener),
    notifyTaskFinishedAsync: async () => this.finishJob(),
  };

  locationModule = {
    getForegroundPermissionsAsync: async () => ({ status: 'granted', canAskAgain: true }),
    getBackgroundPermissionsAsync: async () => ({ granted: false }),
    hasServicesEnabledAsync: async () => true,
    hasStartedLocationUpdatesAsync: async () => this.task !== null,
    startLocationUpdatesAsync: async (name, options) => {
      if (this.isHostPaused) throw new Error('Cannot start a foreground service in the background');
      this.task = { name, options };
    },
    stopLocationUpdatesAsync: async () => this.resetTask(),
  };

  resetTask() {
    this.task = null;
    this.jobCount = 0;
    this.deferredLocations = [];
    this.lastReportedLocation = null;
  }

  /** Resolves once the job that `location` causes, if any, has finished. */
  async receiveLocation(location) {
    if (!this.task) return;
    this.deferredLocations.push(location);
    const { timestamp } = this.lastReportedLocation ?? this.deferredLocations[0];
    const intervalMs = this.isHostPaused ? (this.task.options.deferredUpdatesInterval ?? 0) : 0;
    if (location.timestamp - timestamp < intervalMs) return;

    this.lastReportedLocation = location;
    this.jobCount += 1;
    const event = {
      data: { locations: this.deferredLocations.splice(0) },
      executionInfo: { eventId: String(this.jobCount), taskName: this.task.name },
    };
    await new Promise((resolve) => {
      this.finishJob = resolve;
      for (const listener of this.listeners) listener(event);
    });
  }
}

export const androidLocation = new FakeAndroidLocation();
