import type { Find } from '@furrow/core';

import { getHuntTitle } from '../../utils/hunts/huntTitle';
import { joinCaption } from '../../utils/measureFormatters';
import { useSite } from '../sites/useSites';
import { useRecord } from '../useRecords';

/** The title of the find's hunt, and its site if that is not the hunt's. Null without either. */
export function useOriginName({ huntId, siteId }: Pick<Find, 'huntId' | 'siteId'>): string | null {
  const hunt = useRecord('hunt', huntId);
  const site = useSite(siteId);
  const huntSite = useSite(hunt?.siteId ?? null);
  return joinCaption([hunt && getHuntTitle(hunt), site !== huntSite && site?.name]) || null;
}
