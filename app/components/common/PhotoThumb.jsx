import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import PhotoViewer from './PhotoViewer';
import Touch from './Touch';
import { CORNER } from '../../constants/tokens';
import usePhotoSource from '../../hooks/common/usePhotoSource';
import useTheme from '../../hooks/common/useTheme';

/** A small photo that opens full screen. `photo` is a server path or the name of one kept on the phone. */
export default function PhotoThumb({ photo, label, size = 72, onRemove }) {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const source = usePhotoSource(photo, { thumb: true });
  return (
    <View>
      <Touch
        aria-label={label}
        onPress={() => setOpen(true)}
        style={[styles.thumb, { width: size, height: size, backgroundColor: colors.well }]}
      >
        <Icon name="image-outline" size={24} color="muted" />
        <Image source={source} recyclingKey={photo} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
      </Touch>
      {open && <PhotoViewer photo={photo} label={label} onClose={() => setOpen(false)} onRemove={onRemove} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: { borderRadius: CORNER.md, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
