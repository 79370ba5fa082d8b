import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { useVisibleToast } from '../../hooks/useToast';
import { passThroughStyle } from './passThroughStyle';
import { ToastSlot } from './ToastSlot';

const IsToastInBodyContext = createContext(false);

/** Shows the toast in the free space above `children`, or in their `ModalBody` if it is too tall. */
export function ModalToastArea({ children }: PropsWithChildren): ReactElement {
  const toastId = useVisibleToast()?.id;
  const [freeHeight, setFreeHeight] = useState(Infinity);
  const [measuredToast, setMeasuredToast] = useState({ id: 0, height: 0 });
  const isToastInBody = measuredToast.id === toastId && measuredToast.height > freeHeight;

  function measureToast({ nativeEvent }: LayoutChangeEvent): void {
    if (toastId) setMeasuredToast({ id: toastId, height: nativeEvent.layout.height });
  }

  return (
    <IsToastInBodyContext value={isToastInBody}>
      <View
        className="flex-1"
        style={passThroughStyle}
        onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      >
        {!isToastInBody && (
          <ToastSlot className="absolute bottom-0 left-3 right-3 pb-2" onLayout={measureToast} />
        )}
      </View>
      {children}
    </IsToastInBodyContext>
  );
}

/** Wraps a modal's scrolling content. A toast inside it shortens `children` and moves no button. */
export function ModalBody({ children }: PropsWithChildren): ReactElement {
  const hasToast = useContext(IsToastInBodyContext);
  const [heightWithoutToast, setHeightWithoutToast] = useState<number>();

  function measureBody({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasToast) setHeightWithoutToast(nativeEvent.layout.height);
  }

  return (
    <View
      className="shrink"
      style={{ maxHeight: hasToast ? heightWithoutToast : undefined }}
      onLayout={measureBody}
    >
      {children}
      {hasToast && <ToastSlot className="px-3 pt-2" />}
    </View>
  );
}
