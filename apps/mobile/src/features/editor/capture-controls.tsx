import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { useDeniedPhotoSources, useDictationAvailability } from '@/application/permission-queries';
import { useAction } from '@/application/query-hooks';
import { Button, IconButton } from '@/shared/components/button';
import { Row } from '@/shared/components/layout';
import { Text } from '@/shared/components/text';

import type { PhotoAttachment } from './use-photo-attachment';

const PHOTO_BUTTONS = {
  library: { icon: 'image', label: 'Choose photos' },
  camera: { icon: 'camera', label: 'Take a photo' },
} as const;

interface CaptureButtonsProps {
  attachment: PhotoAttachment;
  isDictationStarting: boolean;
  onDictate(): void;
}

export function CaptureButtons({
  attachment,
  isDictationStarting,
  onDictate,
}: CaptureButtonsProps) {
  const icon = useDictationAvailability() === 'available' ? 'microphone' : 'microphoneOff';
  return (
    <>
      <IconButton icon={icon} label="Dictate" disabled={isDictationStarting} onPress={onDictate} />
      {attachment.sources.map((source) => (
        <IconButton
          key={source}
          {...PHOTO_BUTTONS[source]}
          disabled={!attachment.hasCapacity || attachment.isAttaching}
          onPress={() => attachment.addPhotos(source)}
        />
      ))}
    </>
  );
}

/** Explains the controls that a denied permission has hidden or disabled. */
export function PermissionNotice() {
  const deniedSources = useDeniedPhotoSources();
  const { mutate: openAppSettings } = useAction(
    (context) => context.openAppSettings(),
    'Settings couldn’t be opened.',
  );
  const deniedNames = compact([
    useDictationAvailability() === 'denied' && 'microphone',
    deniedSources.includes('library') && 'photos',
    deniedSources.includes('camera') && 'camera',
  ]);
  if (deniedNames.length === 0) return null;
  return (
    <Row wraps style={styles.notice}>
      <Text variant="caption" colour="textSecondary" style={styles.message}>
        Weft has no access to your {deniedNames.join(' or ')}.
      </Text>
      <Button label="Enable in Settings" variant="text" size="inline" onPress={openAppSettings} />
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { rowGap: 0 }, message: { flex: 1, minWidth: 130 } });
