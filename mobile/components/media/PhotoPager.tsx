import type { ReactElement } from "react";
import { FlatList, View } from "react-native";

interface PhotoPagerProps {
  photoKeys: string[];
  width: number;
  height: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPhoto: (photoKey: string, index: number) => ReactElement;
}

/** Pages through photos, and mounts only the neighbours of the visible one to save downloads. */
export function PhotoPager({
  photoKeys,
  width,
  height,
  initialIndex = 0,
  isScrollEnabled = true,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  function handleScroll(offset: number): void {
    onIndexChange(Math.min(Math.max(Math.round(offset / width), 0), photoKeys.length - 1));
  }

  return (
    <FlatList
      horizontal
      pagingEnabled
      data={photoKeys}
      keyExtractor={(photoKey) => photoKey}
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPhoto(item, index)}</View>
      )}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      scrollEnabled={isScrollEnabled}
      scrollEventThrottle={32}
      showsHorizontalScrollIndicator={false}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
    />
  );
}
