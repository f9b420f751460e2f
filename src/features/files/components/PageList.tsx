import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useRef, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text } from '@/components/ui';
import { createStylesHook, radii, sizes, spacing } from '@/theme';

import { MAX_ZOOM, usePinchZoom } from '../hooks/usePinchZoom';
import { calculatePageFrames, findPageAtOffset, type PageFrame, scaleScrollOffset } from '../pageLayout';
import { PageImage } from './PageImage';

const ZOOM_STEP = 2;

export type PageSize = Pick<PageFrame, 'width' | 'height'>;

interface PageListProps {
  pageCount: number;
  /** The path has to change when the file does, because images are cached by path. */
  getPagePath: (pageNumber: number) => string;
  /** Drawn over a page once it has loaded and its size is known. */
  renderOverlay?: (pageNumber: number, size: PageSize) => ReactNode;
  /** Without a footer below it, the list keeps its controls clear of the home indicator. */
  reachesScreenBottom?: boolean;
}

/** A document's pages, with pinch and button zoom. It fills a `Screen` that has `scrolls={false}`. */
export function PageList({ pageCount, getPagePath, renderOverlay, reachesScreenBottom }: PageListProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const horizontalScroller = useRef<ScrollView>(null);
  const verticalScroller = useRef<FlatList<PageFrame>>(null);
  const scrollOffset = useRef({ x: 0, y: 0 });
  const offsetAfterZoom = useRef<{ x?: number; y?: number }>({});
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const [aspectRatios, setAspectRatios] = useState<Partial<Record<number, number>>>({});
  const [currentPageNumber, setCurrentPageNumber] = useState(1);
  const { pinchGesture, pinchStyle } = usePinchZoom(zoom, zoomBy);
  const frames = calculatePageFrames(pageCount, viewport.width * zoom, aspectRatios);
  const controlsBottom = spacing.md + (reachesScreenBottom ? insets.bottom : 0);

  function zoomBy(factor: number, focalX = viewport.width / 2, focalY = 0) {
    const nextZoom = Math.min(Math.max(zoom * factor, 1), MAX_ZOOM);
    if (nextZoom === zoom) return;
    offsetAfterZoom.current = {
      x: scaleScrollOffset(scrollOffset.current.x, focalX, nextZoom / zoom),
      y: scaleScrollOffset(scrollOffset.current.y, focalY, nextZoom / zoom),
    };
    setZoom(nextZoom);
  }

  // A scroller accepts the new offset only once its content has the new size.
  function restoreOffset(axis: 'x' | 'y') {
    const offset = offsetAfterZoom.current[axis];
    if (offset === undefined) return;
    offsetAfterZoom.current[axis] = undefined;
    if (axis === 'x') horizontalScroller.current?.scrollTo({ x: offset, animated: false });
    else verticalScroller.current?.scrollToOffset({ offset, animated: false });
  }

  function renderPage({ pageNumber, margin, width, height }: PageFrame) {
    return (
      <View style={[styles.page, { width, height, marginTop: margin, marginLeft: margin }]}>
        <PageImage
          path={getPagePath(pageNumber)}
          label={`Page ${pageNumber} of ${pageCount}`}
          onAspectRatio={(aspectRatio) =>
            setAspectRatios((ratios) => ({ ...ratios, [pageNumber]: aspectRatio }))
          }
        />
        {pageNumber in aspectRatios && renderOverlay?.(pageNumber, { width, height })}
      </View>
    );
  }

  return (
    <View
      testID="page-list"
      style={styles.viewport}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      {viewport.width > 0 && (
        <GestureDetector gesture={pinchGesture} touchAction="manipulation">
          <Animated.View style={[styles.viewport, pinchStyle]}>
            <ScrollView
              ref={horizontalScroller}
              horizontal
              bounces={false}
              scrollEventThrottle={16}
              onScroll={({ nativeEvent }) => (scrollOffset.current.x = nativeEvent.contentOffset.x)}
              onContentSizeChange={() => restoreOffset('x')}
            >
              <FlatList
                ref={verticalScroller}
                data={frames}
                extraData={renderOverlay}
                keyExtractor={(frame) => getPagePath(frame.pageNumber)}
                renderItem={({ item }) => renderPage(item)}
                getItemLayout={(_, index) => {
                  const { offset = 0, margin = 0, height = 0 } = frames[index] ?? {};
                  return { index, offset, length: margin + height };
                }}
                initialNumToRender={2}
                windowSize={3}
                nestedScrollEnabled
                tabIndex={0}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) => {
                  scrollOffset.current.y = nativeEvent.contentOffset.y;
                  setCurrentPageNumber(
                    findPageAtOffset(frames, nativeEvent.contentOffset.y + viewport.height / 2),
                  );
                }}
                onContentSizeChange={() => restoreOffset('y')}
                style={{ width: viewport.width * zoom, height: viewport.height }}
                contentContainerStyle={{ paddingBottom: controlsBottom + sizes.touchTarget + spacing.md }}
              />
            </ScrollView>
          </Animated.View>
        </GestureDetector>
      )}
      <Row gap="none" style={[styles.controls, { bottom: controlsBottom }]}>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          variant="plain"
          disabled={zoom === 1}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <Text variant="captionMedium" color="foregroundStrong">
          {currentPageNumber} of {pageCount}
        </Text>
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          variant="plain"
          disabled={zoom === MAX_ZOOM}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { overflow: 'hidden', borderRadius: spacing.xs, boxShadow: `0 0 0 1px ${colors.divider}` },
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
