import { useState, type ReactElement, type Ref } from 'react';
import { FlatList, View } from 'react-native';

interface PhotoPagesProps {
  ref?: Ref<FlatList<string>>;
  photoKeys: readonly string[];
  initialIndex?: number;
  isScrollEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPage: (photoKey: string, index: number) => ReactElement;
}

/** Fills its parent with one page per photo. */
export function PhotoPages({
  ref,
  photoKeys,
  initialIndex,
  isScrollEnabled = true,
  onIndexChange,
  renderPage,
}: PhotoPagesProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  function reportOffset(offsetX: number): void {
    // An overscroll on iOS gives an offset outside the pages.
    onIndexChange(Math.min(Math.max(Math.round(offsetX / width), 0), photoKeys.length - 1));
  }

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && (
        <FlatList
          ref={ref}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEnabled={isScrollEnabled && photoKeys.length > 1}
          data={photoKeys}
          keyExtractor={(photoKey) => photoKey}
          initialScrollIndex={initialIndex}
          getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) => reportOffset(nativeEvent.contentOffset.x)}
          renderItem={({ item, index }) => (
            <View style={{ width, height }}>{renderPage(item, index)}</View>
          )}
        />
      )}
    </View>
  );
}
