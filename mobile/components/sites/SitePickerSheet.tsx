import { getNameKey, RECORD_LIMITS, type Site } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecentSites, useSiteIndex } from '../../hooks/sites/useSites';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAccount } from '../../hooks/useServices';
import type { ModalProps } from '../ui/ModalFrame';
import { OptionList } from '../ui/OptionList';
import { SearchField } from '../ui/SearchField';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';

interface SitePickerProps {
  siteId: string | null;
  /** Does not close the sheet. A site that the user created in it is already stored. */
  onSelect: (site: Site | null) => void;
}

export function SitePickerSheet({
  siteId,
  onSelect,
  ...sheetProps
}: SitePickerProps & Pick<ModalProps, 'isVisible' | 'onClose' | 'onClosed'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('sites.picker.title')}>
      <SitePicker siteId={siteId} onSelect={onSelect} />
    </Sheet>
  );
}

function SitePicker({ siteId, onSelect }: SitePickerProps): ReactElement {
  const { t } = useTranslation();
  const { siteService } = useAccount();
  const { resolveSite, findSiteByName } = useSiteIndex();
  const [query, setQuery] = useState('');
  const name = query.trim();
  const namedSite = findSiteByName(name);
  const isTooLong = name.length > RECORD_LIMITS.nameLength;
  const options = useRecentSites()
    .filter((site) => site === namedSite || getNameKey(site.name).includes(getNameKey(name)))
    .map((site) => ({ value: site.id, label: site.name }));
  const [createSite] = useAsyncAction('createSite', async () =>
    onSelect(await siteService.findOrCreateSite(name)),
  );

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('sites.picker.search')} />
      {(!name || options.length > 0) && (
        <OptionList
          accessibilityLabel={t('sites.picker.title')}
          options={name ? options : [...options, { value: null, label: t('sites.none') }]}
          value={resolveSite(siteId)?.id ?? null}
          onChange={(selectedId: string | null) => onSelect(resolveSite(selectedId))}
        />
      )}
      {name !== '' && !namedSite && (
        <SettingsRow
          icon="add"
          label={t('sites.picker.create', { name })}
          hint={
            isTooLong ? t('hunts.form.tooLong', { maxLength: RECORD_LIMITS.nameLength }) : undefined
          }
          hasChevron={false}
          isDisabled={isTooLong}
          onPress={createSite}
        />
      )}
    </>
  );
}
