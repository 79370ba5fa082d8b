import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createTestApp, TEST_START_MS } from './createTestApp';
import { setProState } from './setProState';

export const SILVER_HOOK = {
  category: 'jewelry',
  title: 'Dress hook',
  material: 'silver',
  estAge: 'Tudor',
};

function buildRegion(id, name, ruleFields, regionFields = {}) {
  const rules = ['coin', 'relic', 'jewelry'].map((category) => ({
    category,
    minAgeYears: null,
    cutoffYear: null,
    message: 'Tell the museum.',
    sourceName: 'Museum',
    sourceUrl: 'https://example.com/rules',
    ...ruleFields,
  }));
  return { id, name, permitNotice: null, rules, ...regionFields };
}

/** England and Wales has only the fields that format 1 cached. */
const REGIONS = [
  buildRegion('england-wales', 'England and Wales', { minAgeYears: 200 }),
  buildRegion('ireland', 'Ireland', { reportPeriod: { count: 72, unit: 'hour' } }),
  buildRegion('france', 'France', {}, { permitNotice: 'Searching needs consent.' }),
  buildRegion('netherlands', 'Netherlands', {}, { maxDepthCm: 30 }),
  buildRegion('norway', 'Norway', { cutoffYear: 1650 }),
];

export async function createAppWithRules({ region = 'england-wales', proState = 'active' } = {}) {
  const adapters = createFakeAdapters(TEST_START_MS);
  await adapters.keyValueStore.setItem('complianceRules', JSON.stringify({ regions: REGIONS }));
  const app = await createTestApp(adapters);
  await app.account.preferencesService.updatePreferences({ region });
  await setProState(app, proState);
  return app;
}
