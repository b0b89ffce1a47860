import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { colors, sizes, spacing } from '../../constants/theme';
import IconButton from '../IconButton';
import Text from '../Text';
import MediaMessage from './MediaMessage';
import VideoPlayback from './VideoPlayback';
import ViewerPhoto from './ViewerPhoto';

/** Shows one of `items` at a time. A swipe or the arrow buttons change `index`. */
export default function MediaPager({ items, index, onIndexChange }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const scrollRef = useRef(null);
  const [height, setHeight] = useState(0);
  const [zoomById, setZoomById] = useState({});
  const [isLoadedById, setIsLoadedById] = useState({});
  const currentItem = items[index];
  const frame = { width, height };
  const hasSeveralPages = items.length > 1;

  function showPage(pageIndex) {
    scrollRef.current.scrollTo({ x: pageIndex * width, animated: false });
    onIndexChange(pageIndex);
  }

  function handleScroll({ nativeEvent }) {
    const pageIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (items[pageIndex]) {
      onIndexChange(pageIndex);
    }
  }

  function renderContent(item) {
    if (item.removedAt) {
      return <MediaMessage icon="eye-off-outline" message={t(`media:removed.${item.type}`)} />;
    }
    if (item.type === 'video') {
      return <VideoPlayback media={item} />;
    }
    return (
      <ViewerPhoto
        media={item}
        frame={frame}
        isZoomed={Boolean(zoomById[item.id])}
        onLoad={() => setIsLoadedById((previous) => ({ ...previous, [item.id]: true }))}
        onZoomChange={(isZoomed) => setZoomById({ ...zoomById, [item.id]: isZoomed })}
      />
    );
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        testID="media-pager"
        tabIndex={0}
        horizontal
        pagingEnabled
        scrollEnabled={hasSeveralPages && !zoomById[currentItem.id]}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={() => showPage(index)}
        style={styles.pager}
      >
        {items.map((item) => (
          <View key={item.id} aria-hidden={item !== currentItem} style={frame}>
            {renderContent(item)}
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        {hasSeveralPages && (
          <IconButton
            repeatable
            icon="chevron-back"
            variant="translucent"
            label={t('media:viewer.previous')}
            disabled={index === 0}
            onPress={() => showPage(index - 1)}
          />
        )}
        <Text variant="meta" color={colors.darkBody} align="center" style={styles.hint}>
          {isLoadedById[currentItem.id] && !currentItem.removedAt && t('media:viewer.zoomHint')}
        </Text>
        {hasSeveralPages && (
          <IconButton
            repeatable
            icon="chevron-forward"
            variant="translucent"
            label={t('media:viewer.next')}
            disabled={index === items.length - 1}
            onPress={() => showPage(index + 1)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.card,
  },
  hint: { flex: 1 },
});
