import { useCallback, type ComponentProps, type ReactElement } from 'react';

export function BlobImage({
  blob,
  ...imageProps
}: ComponentProps<'img'> & { blob: Blob }): ReactElement {
  const attachSource = useCallback(
    (image: HTMLImageElement) => {
      const objectUrl = URL.createObjectURL(blob);
      image.src = objectUrl;
      return () => URL.revokeObjectURL(objectUrl);
    },
    [blob],
  );

  return <img ref={attachSource} alt="" draggable={false} {...imageProps} />;
}
