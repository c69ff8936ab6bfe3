import { LIMITS } from '@prestart/domain';
import { useState } from 'react';

import usePhotoPicking from '../common/usePhotoPicking';
import useRuntime from '../common/useRuntime';

/** Photos for an admin's note or resolution, held for as long as its form is. `handOver` leaves them to the upload. */
export default function usePickedPhotos() {
  const { photos: files } = useRuntime();
  const [photos, setPhotos] = useState([]);
  const picking = usePhotoPicking({
    async add(pick) {
      for (const uri of await pick(LIMITS.photosPerFault - photos.length)) {
        const name = await files.hold(uri);
        setPhotos((before) => [...before, name]);
      }
    },
    remove(name) {
      setPhotos((before) => before.filter((each) => each !== name));
      files.release(name);
    },
  });
  return { ...picking, photos, handOver: () => setPhotos([]) };
}
