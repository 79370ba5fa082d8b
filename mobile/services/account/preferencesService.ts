import type { Payload } from '@furrow/core';

import type { AccountContext } from '../accountContext';

const IMPERIAL_REGION_CODES = ['US', 'LR', 'MM'];

export type Preferences = Payload<'preferences'>;

export interface PreferencesService {
  /** Returns the same reference until a preference changes. */
  getPreferences(): Preferences;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export function createPreferencesService({
  adapters,
  userId,
  repository,
  stores,
}: AccountContext): PreferencesService {
  const isImperialRegion = IMPERIAL_REGION_CODES.includes(adapters.device.getRegionCode() ?? '');
  // Defaults are not stored: on a new phone they would overwrite the user's synced choices.
  const defaultPreferences: Preferences = {
    unitSystem: isImperialRegion ? 'imperial' : 'metric',
    region: null,
    contributeAnonData: false,
    withdrawalCount: 0,
  };

  function getStoredPreferences(): Preferences | undefined {
    return stores.preferences.getState().getById(userId);
  }

  return {
    getPreferences: () => getStoredPreferences() ?? defaultPreferences,

    async updatePreferences(changes) {
      if (getStoredPreferences()) {
        await repository.updateRecord('preferences', userId, changes);
      } else {
        await repository.insertRecord('preferences', userId, { ...defaultPreferences, ...changes });
      }
    },
  };
}
