import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import type { DraftEditor } from '../../../services/finds/draftEditor';
import { getDraftOrigin } from '../../../services/finds/findDraft';
import type { Findspot } from '../../../services/finds/findspot';
import { getLocationProblem } from '../../../services/location/locationProblem';
import { DetailRow } from '../../ui/DetailRow';
import { PinPlacementModal } from '../PinPlacementModal';

export function FindspotField({ editor }: { editor: DraftEditor }): ReactElement {
  const { t } = useTranslation();
  const { formatFindspot } = useFormatters();
  const access = useStore(useServices().locationService.store, (location) => location.access);
  const { draft, isWaitingForFix } = useStore(editor.store);
  const [isPlacingPin, setIsPlacingPin] = useState(false);
  const { fields, findspot } = draft.content;
  const { huntId, siteId } = getDraftOrigin(draft);

  function getValue(): string {
    if (findspot) return formatFindspot(findspot);
    if (!isWaitingForFix) return t('finds.noPosition');
    return t(
      `finds.form.findspot.${access && getLocationProblem(access) ? 'noAccess' : 'locating'}`,
    );
  }

  function openPinPlacement(): void {
    Keyboard.dismiss();
    setIsPlacingPin(true);
  }

  function setFindspot(nextFindspot: Findspot | null): void {
    void editor.setFindspot(nextFindspot);
    setIsPlacingPin(false);
  }

  return (
    <>
      <DetailRow
        icon="location-outline"
        iconColor={findspot ? 'accent' : 'warning'}
        label={t('finds.detail.findspot')}
        value={getValue()}
        hint={findspot ? undefined : t('finds.form.findspot.hint')}
        accessibilityLabel={`${t(findspot ? 'finds.pin.move' : 'finds.pin.place')}: ${getValue()}`}
        onPress={openPinPlacement}
      />
      <PinPlacementModal
        isVisible={isPlacingPin}
        glyph={fields.category ?? 'other'}
        initialFindspot={findspot}
        huntId={huntId}
        siteId={siteId}
        onConfirm={setFindspot}
        onClear={() => setFindspot(null)}
        onClose={() => setIsPlacingPin(false)}
      />
    </>
  );
}
