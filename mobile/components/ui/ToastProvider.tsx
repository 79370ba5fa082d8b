import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { ToastStoreContext } from '../../hooks/useToast';
import { createToastStore } from '../../store/toastStore';
import { ToastHost } from './ToastHost';

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toastStore] = useState(createToastStore);
  return (
    <ToastStoreContext value={toastStore}>
      {children}
      <ToastHost />
    </ToastStoreContext>
  );
}
