import { counted } from '../../utils/counted';
import { AppText, Row } from '../common';
import PhotoThumb from '../common/PhotoThumb';

/** A report's photos, and how many have yet to leave the driver's phone. `of` finishes each photo's name. */
export default function FaultPhotos({ report: { photo_paths: photos = [], photo_count }, of, size }) {
  const toCome = photo_count - photos.length;
  return (
    <>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, index) => (
            <PhotoThumb key={photo} photo={photo} size={size} label={`Photo ${index + 1} of ${of}`} />
          ))}
        </Row>
      )}
      {toCome > 0 && (
        <AppText variant="small" color="muted">
          {`${counted(toCome, 'photo')} still to come from the driver’s phone`}
        </AppText>
      )}
    </>
  );
}
