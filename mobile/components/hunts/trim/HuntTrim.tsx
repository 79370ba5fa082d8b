import type { Hunt } from '@furrow/core';
import type { ReactElement } from 'react';

import { useTrimDialog } from '../../../hooks/hunts/trim/useTrimDialog';
import { useTrackFile } from '../../../hooks/hunts/useTrackFile';
import { useAccount } from '../../../hooks/useServices';
import { TrimDialog } from './TrimDialog';
import { TrimEditor } from './TrimEditor';
import { TrimPlaceholder } from './TrimPlaceholder';

export function HuntTrim({ hunt: currentHunt }: { hunt: Hunt }): ReactElement {
  const { huntCorrectionService } = useAccount();
  const dialog = useTrimDialog();
  // The editor keeps the untrimmed hunt until the screen has closed.
  const hunt = dialog.subject?.hunt ?? currentHunt;
  const trackFile = useTrackFile(hunt, huntCorrectionService.loadTrimPlan);

  if (!trackFile.content) return <TrimPlaceholder trackFile={trackFile} />;
  return (
    <>
      <TrimEditor hunt={hunt} plan={trackFile.content} onTrim={dialog.openDialog} />
      <TrimDialog {...dialog} />
    </>
  );
}
