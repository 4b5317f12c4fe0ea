import { clsx } from 'clsx';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { DirectionView } from '../../components/Direction';
import { Photo } from '../../components/Photo';
import { PhotoCounter } from '../../components/PhotoCounter';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../services/ServicesContext';

const ASPECT_RATIO = 1.2;
const MAX_HEIGHT = 420;
const THUMBNAIL_WIDTH = 76;
const PRELOADED_PAGE_COUNT = 1;
const SCROLL_EVENT_INTERVAL_MS = 50;

export function useGallerySize() {
  const { width } = useSafeAreaFrame();
  return { width, height: Math.min(Math.round(width / ASPECT_RATIO), MAX_HEIGHT) };
}

function Thumbnails({ photos, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(selectedIndex - 1, 0) * THUMBNAIL_WIDTH });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="px-gap pt-2"
    >
      {photos.map((photo, index) => (
        <Pressable
          key={photo.url}
          role="button"
          aria-label={t('listingDetail.showPhoto', { number: index + 1 })}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          className={clsx(
            'h-16 rounded-control border-2 p-0.5 active:opacity-70',
            index === selectedIndex ? 'border-brand' : 'border-transparent',
          )}
          style={{ width: THUMBNAIL_WIDTH }}
        >
          <Photo photo={photo} className="flex-1 rounded-lg" />
        </Pressable>
      ))}
    </ScrollView>
  );
}

/**
 * A full-width pager with a counter and thumbnails. A tap opens the photo full screen. While
 * `isLoading` further photos, the thumbnails already take their space.
 */
export function Gallery({ photos, isLoading = false }) {
  const { t } = useTranslation();
  const { apiUrl, ImageViewer } = useServices();
  const size = useGallerySize();
  const viewer = useDisclosure();
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const selectedIndex = Math.max(Math.min(pageIndex, photos.length - 1), 0);

  function selectPhoto(index) {
    setPageIndex(index);
    pagerRef.current.scrollTo({ x: index * size.width, animated: false });
  }

  function handleScroll({ nativeEvent }) {
    setPageIndex(Math.round(nativeEvent.contentOffset.x / size.width));
  }

  return (
    <DirectionView direction="ltr" className="bg-surface">
      <View className="bg-input" style={size}>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={handleScroll}
        >
          {photos.map((photo, index) => (
            <Pressable
              key={photo.url}
              role="button"
              aria-label={t('listingDetail.enlargePhoto', { number: index + 1 })}
              onPress={viewer.open}
              style={size}
            >
              {Math.abs(index - selectedIndex) <= PRELOADED_PAGE_COUNT && (
                <Photo photo={photo} size="gallery" className="flex-1" />
              )}
            </Pressable>
          ))}
        </ScrollView>
        <PhotoCounter
          index={selectedIndex}
          count={photos.length}
          className="absolute bottom-gap end-gutter"
        />
      </View>
      {(photos.length > 1 || isLoading) && (
        <Thumbnails photos={photos} selectedIndex={selectedIndex} onSelect={selectPhoto} />
      )}
      {viewer.isVisible && (
        <ImageViewer
          isVisible
          images={photos.map((photo) => ({ uri: apiUrl + photo.url }))}
          index={selectedIndex}
          closeLabel={t('common.close')}
          onClose={viewer.close}
        />
      )}
    </DirectionView>
  );
}
