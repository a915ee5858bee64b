import type { Photo } from '@weft/domain';
import { radius } from '@weft/tokens';
import { clamp } from 'es-toolkit';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Row } from '@/shared/components/layout';
import { Touchable, type TouchableProps } from '@/shared/components/touchable';
import { PhotoImage } from '@/shared/journal/photo-image';

interface PhotoButtonProps extends Pick<TouchableProps, 'style'> {
  photos: readonly Photo[];
  photo: Photo;
}

/** A thumbnail that opens the viewer on `photo`. */
export function PhotoButton({ photos, photo, style }: PhotoButtonProps) {
  const index = photos.indexOf(photo);
  const openViewer = () =>
    router.navigate({
      pathname: '/photos',
      params: { ids: photos.map(({ id }) => id).join(), index },
    });
  return (
    <Touchable
      label={`Photo ${index + 1} of ${photos.length}`}
      onPress={openViewer}
      style={[styles.button, style]}
    >
      <PhotoImage photoId={photo.id} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

export function PhotoGallery({ photos }: { photos: readonly Photo[] }) {
  // With an odd count, the first photo takes a full row in about its own proportions.
  const getLeadingStyle = ({ width, height }: Photo) =>
    ({ width: '100%', aspectRatio: clamp(width / height, 0.75, 2) }) as const;
  return (
    <Row wraps>
      {photos.map((photo, index) => (
        <PhotoButton
          key={photo.id}
          photos={photos}
          photo={photo}
          style={index === 0 && photos.length % 2 === 1 ? getLeadingStyle(photo) : styles.halfWidth}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.card, overflow: 'hidden' },
  halfWidth: { flexGrow: 1, width: '45%', aspectRatio: 1 },
});
