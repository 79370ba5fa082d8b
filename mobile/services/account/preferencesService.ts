import { PREFERENCES_DEFAULTS, type Payload } from '@furrow/core';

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
  const defaultPreferences: Preferences = {
    ...PREFERENCES_DEFAULTS,
    unitSystem: isImperialRegion ? 'imperial' : 'metric',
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
        // On a new phone, defaults with a current time would overwrite the user's synced choices.
        const payload = { ...defaultPreferences, ...changes };
        const defaultedFields = Object.keys(payload).filter((field) => !(field in changes));
        await repository.writeEdits([
          { type: 'insert', entity: 'preferences', id: userId, payload, defaultedFields },
        ]);
      }
    },
  };
}
