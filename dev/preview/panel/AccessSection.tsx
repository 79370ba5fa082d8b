import type { ReactElement } from 'react';

import { useHostState, usePreview } from '../usePreview';
import { OptionGroup } from './OptionGroup';
import { PanelSection } from './PanelSection';

const LOCATION_OPTIONS = [
  { value: 'always', label: 'Always' },
  { value: 'whileInUse', label: 'While using' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'denied', label: 'Denied' },
  { value: 'switchedOff', label: 'Switched off' },
  { value: 'undetermined', label: 'Not asked' },
] as const;

const CAMERA_OPTIONS = [
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
  { value: 'undetermined', label: 'Not asked' },
] as const;

export function AccessSection(): ReactElement {
  const { control } = usePreview();
  const locationAccess = useHostState((state) => state.locationAccess);
  const cameraAccess = useHostState((state) => state.cameraAccess);

  return (
    <PanelSection title="App permissions">
      <OptionGroup
        label="Location"
        options={LOCATION_OPTIONS}
        value={locationAccess}
        onChange={control.setLocationAccess}
      />
      <OptionGroup
        label="Camera"
        options={CAMERA_OPTIONS}
        value={cameraAccess}
        onChange={control.setCameraAccess}
      />
    </PanelSection>
  );
}
