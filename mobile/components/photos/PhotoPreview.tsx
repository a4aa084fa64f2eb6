import { RADII } from '@sidehill/core/theme';
import { router } from 'expo-router';
import { type ReactNode, useSyncExternalStore } from 'react';
import { Image, Pressable, StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/lib/services/hooks';

/** A marker's photo, which opens full screen when tapped. */
export function PhotoPreview({ photoId }: { photoId: string }): ReactNode {
  const { photos, sync } = useAccount();
  // The sync status changes after each download.
  const uri = useSyncExternalStore(sync.status.subscribe, () => photos.getPhotoUri(photoId));

  if (!uri)
    return (
      <Notice icon="image-outline" message="The photo will download when you have a signal." />
    );
  return (
    <Pressable
      role="button"
      aria-label="View photo"
      onPress={() => router.navigate({ pathname: '/photo/[id]', params: { id: photoId } })}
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
