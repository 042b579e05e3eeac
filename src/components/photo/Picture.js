import { Image } from 'expo-image';
import { useState } from 'react';
import { useOnceQuery } from '../../hooks/data';
import { locatePhoto } from '../../services/photos';
import { FILL } from '../common/Layout';

// Android crashes on drawing a bitmap of over 100 MB, at four bytes a pixel.
const MAX_WHOLE_PIXELS = 25_000_000;

/** Fills its parent with a photo, or with `placeholder` when the file is missing or damaged. */
export function Picture({ photo, fit, placeholder }) {
  const { data: uri, error } = useOnceQuery(locatePhoto, photo.path);
  const [brokenUri, setBrokenUri] = useState(null);
  if (uri === undefined && !error) return null;
  if (!uri || uri === brokenUri) return placeholder;
  return (
    <Image
      testID="picture"
      source={{ uri }}
      contentFit={fit}
      // The control around it carries the label.
      accessibilityLabel=""
      // A disk cache would keep a copy after the photo is deleted.
      cachePolicy="memory"
      // A whole photo can be zoomed, so it keeps all its pixels where it can.
      allowDownscaling={fit === 'cover' || photo.width * photo.height > MAX_WHOLE_PIXELS}
      draggable={false}
      onError={() => setBrokenUri(uri)}
      style={FILL}
    />
  );
}
