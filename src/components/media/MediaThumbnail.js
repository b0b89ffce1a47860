import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { useMediaSource } from '../../hooks/useMediaSource';
import Icon from '../Icon';
import MediaPlaceholder from './MediaPlaceholder';

const FADE_DURATION_MS = 150;

/** A photo that opens the viewer. `siblings` are the photos to swipe through, itself included. */
export default function MediaThumbnail({ issueId, media, siblings = [media], style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { source, hasFailed, markFailed, retryLoad } = useMediaSource(media, 'thumbnail');
  const index = siblings.indexOf(media);

  function openViewer() {
    retryLoad();
    navigation.navigate('MediaViewer', { issueId, items: siblings, initialIndex: index });
  }

  return (
    <Pressable
      role="button"
      aria-label={t('media:photoPosition', { position: index + 1, total: siblings.length })}
      onPress={openViewer}
      style={({ pressed }) => [styles.tile, style, pressed && styles.pressed]}
    >
      {hasFailed ? (
        <MediaPlaceholder
          icon="cloud-offline-outline"
          label={t('media:notLoaded')}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon name="image-outline" size={24} color={colors.controlBorder} />
          <Image
            testID="thumbnail-image"
            accessibilityLabel=""
            source={source}
            contentFit="cover"
            transition={FADE_DURATION_MS}
            onError={markFailed}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
  pressed: { opacity: 0.8 },
});
