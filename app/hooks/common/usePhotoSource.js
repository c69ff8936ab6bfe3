import { useEffect, useState } from 'react';

import useRuntime from './useRuntime';

/** An expo-image source for a photo's path on the server or its kept name; null until known, or if it is gone. */
export default function usePhotoSource(photo, { thumb = false } = {}) {
  const { photos } = useRuntime();
  const [found, setFound] = useState(null);
  useEffect(() => {
    let wanted = Boolean(photo);
    if (wanted) {
      photos.source(photo, { thumb }).then(
        (source) => wanted && setFound({ photo, source }),
        () => {},
      );
    }
    return () => {
      wanted = false;
    };
  }, [photos, photo, thumb]);
  return found && found.photo === photo ? found.source : null;
}
