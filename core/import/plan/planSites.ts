import { getBoundaryPolygons } from '../../permissions';
import { joinNotes, SITE_DEFAULTS, type Site } from '../../records';
import { getSiteIndex, isSameField, mergeBoundaries } from '../../sites';
import { getNameKey } from '../../storage';
import { visitInChunks, type ReportProgress } from '../progress';
import type { SourceSite } from '../sourceItems';
import type { ImportPlan, PlanContext } from './importPlan';
import { fitName, fitNotes } from './recordTexts';

function isOutlineOf({ boundary }: Site, source: SourceSite): boolean {
  if (!boundary) return true;
  return getBoundaryPolygons(source.boundary).some((polygon) =>
    getBoundaryPolygons(boundary).some((field) => isSameField(field, polygon)),
  );
}

/**
 * Adds a site to `plan` for each outline. The account's site of the same name is merged into it,
 * not edited, so that it stands alone again after an undo.
 */
export async function planSites(
  plan: ImportPlan,
  sourceSites: readonly SourceSite[],
  context: PlanContext,
  reportProgress: ReportProgress,
): Promise<void> {
  const { sites } = getSiteIndex(context.records.site);
  const unmergedSitesByNameKey = new Map(sites.map((site) => [getNameKey(site.name), site]));
  const useCountsByNameKey = new Map(sites.map(({ name }) => [getNameKey(name), 1]));

  /** Start hunt selects a site by its name, so a repeated `name` gets a number. */
  function reserveName(name: string): string {
    const useCount = (useCountsByNameKey.get(getNameKey(name)) ?? 0) + 1;
    useCountsByNameKey.set(getNameKey(name), useCount);
    return useCount === 1 ? name : reserveName(fitName(name, ` (${useCount})`));
  }

  await visitInChunks(sourceSites, 20, reportProgress, (source) => {
    const id = context.createUuid();
    const name = fitName(source.name) || context.texts.unnamedSite;
    const namedSite = unmergedSitesByNameKey.get(getNameKey(name));
    const mergedSite = namedSite && isOutlineOf(namedSite, source) ? namedSite : null;
    const { boundary, notes, permissionId, coverageStartDate } = mergedSite ?? SITE_DEFAULTS;
    const payload = {
      ...SITE_DEFAULTS,
      importId: context.importId,
      importKey: source.importKey,
      name: mergedSite?.name ?? reserveName(name),
      boundary: mergeBoundaries(boundary, source.boundary),
      notes: joinNotes(notes, fitNotes(plan, { name: source.name }, [source.notes])),
      permissionId,
      coverageStartDate,
    };
    plan.records.site.push({ entity: 'site', id, payload });
    if (!mergedSite) return;
    unmergedSitesByNameKey.delete(getNameKey(name));
    plan.links.push({ entity: 'site', id: mergedSite.id, changes: { mergedIntoId: id } });
  });
}
