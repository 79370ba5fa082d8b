import { useState, type ReactElement } from 'react';

import { usePreview, useWorldState } from '../usePreview';
import { OptionGroup } from './OptionGroup';
import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

const USER_OPTIONS = [
  { value: 'sample', label: 'Sample user' },
  { value: 'new', label: 'New user' },
] as const;

export function UserSection(): ReactElement {
  const { control } = usePreview();
  const user = useWorldState((state) => (state.user === 'sample' ? 'sample' : 'new'));
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function resetPhone(): Promise<void> {
    setIsConfirmingReset(false);
    return control.resetToFirstLaunch();
  }

  return (
    <PanelSection title="User" status={user === 'sample' ? 'A season of hunts' : 'Starts empty'}>
      <OptionGroup
        label="User"
        isLabelHidden
        options={USER_OPTIONS}
        value={user}
        onChange={control.switchUser}
      />
      {isConfirmingReset ? (
        <>
          <p className="text-sm text-warning">This erases every hunt and find on this phone.</p>
          <div className="flex gap-2">
            <PanelButton label="Cancel" onClick={() => setIsConfirmingReset(false)} />
            <PanelButton label="Erase and reset" isPrimary onClick={resetPhone} />
          </div>
        </>
      ) : (
        <PanelButton label="Reset to first launch" onClick={() => setIsConfirmingReset(true)} />
      )}
    </PanelSection>
  );
}
