import { LIMITS } from '@prestart/domain';
import { Linking, StyleSheet } from 'react-native';

import { AppText, Button, FieldError, Row, Stack } from '../common';
import PhotoThumb from '../common/PhotoThumb';

const SOURCES = [
  { source: 'camera', words: 'Take photo', name: 'Take photo', icon: 'camera' },
  { source: 'library', words: 'Choose', name: 'Choose photo', icon: 'images' },
];

/** Photos and the two ways to add one. Takes what `useDraftPhotos` gives. */
export default function PhotoField({ label = 'Photos', about, photos, adding, problem, add, remove }) {
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <AppText variant="label" color="soft">
          {label}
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
          {SOURCES.map(({ source, words, name, icon }) => (
            <Button
              key={source}
              kind="outline"
              icon={icon}
              label={words}
              aria-label={about ? `${about}: ${name}` : name}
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
