import { LIMITS } from '@prestart/domain';
import { Linking, StyleSheet } from 'react-native';

import { AppText, Button, FieldError, PhotoThumb, Row, Stack } from '../common';

const SOURCES = [
  { source: 'camera', label: 'Take photo', name: 'Take photo', icon: 'camera' },
  { source: 'library', label: 'Choose', name: 'Choose photo', icon: 'images' },
];

/** A fault's photos and the two ways to add one. Takes what `useFaultPhotos` gives. */
export default function FaultPhotos({ photos, adding, problem, add, remove }) {
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <AppText variant="label" color="soft">
          Photos
        </AppText>
        <AppText variant="small" color="muted">
          {photos.length === 0 ? `Up to ${LIMITS.photosPerFault}` : `${photos.length} of ${LIMITS.photosPerFault}`}
        </AppText>
      </Row>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((name, index) => (
            <PhotoThumb key={name} photo={name} size={64} label={`Photo ${index + 1}`} onRemove={() => remove(name)} />
          ))}
        </Row>
      )}
      {photos.length < LIMITS.photosPerFault && (
        <Row wrap>
          {SOURCES.map(({ source, label, name, icon }) => (
            <Button
              key={source}
              kind="outline"
              icon={icon}
              label={label}
              aria-label={name}
              busy={adding === source}
              disabled={adding !== null}
              onPress={() => add(source)}
              style={styles.source}
            />
          ))}
        </Row>
      )}
      <FieldError message={problem?.message} />
      {problem?.code === 'camera_denied' && (
        <Button small kind="tinted" label="Open Settings" onPress={() => Linking.openSettings()} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
