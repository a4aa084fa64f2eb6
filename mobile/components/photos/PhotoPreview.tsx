import { RADII } from '@sidehill/core/theme';
import { router } from 'expo-router';
import { type ReactNode, useSyncExternalStore } from 'react';
import { Image, Pressable, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/lib/services/hooks';
import { useThemeName } from '@/lib/theme/useTheme';

/** A marker's photo, which opens full screen when tapped. */
export function PhotoPreview({ photoId }: { photoId: string }): ReactNode {
  const { photos, sync } = useAccount();
  // The sync status changes after each download.
  const uri = useSyncExternalStore(sync.status.subscribe, () => photos.getPhotoUri(photoId));

  const isNight = useThemeName() === 'night';
  const openViewer = (): void =>
    router.navigate({ pathname: '/photo/[id]', params: { id: photoId } });

  if (!uri)
    return (
      <Notice icon="image-outline" message="The photo will download when you have a signal." />
    );
  // A daylight thumbnail would spoil night vision.
  if (isNight)
    return (
      <Button variant="outlined" icon="image-outline" label="View photo" onPress={openViewer} />
    );
  return (
    <Pressable
      role="button"
      aria-label="View photo"
      onPress={openViewer}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Image testID="photo-preview" source={{ uri }} style={styles.image} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  image: { height: 160, borderRadius: RADII.md },
  pressed: { opacity: 0.8 },
});
