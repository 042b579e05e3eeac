import { Image } from 'expo-image';
import { useState } from 'react';
import { usePhotoAddress } from '../../hooks/photos';
import { FILL } from '../common/Layout';

// Android crashes on drawing a bitmap of over 100 MB, at four bytes a pixel.
const MAX_WHOLE_PIXELS = 25_000_000;

/** Fills its parent with a photo's thumbnail, unless it `isWhole`. `placeholder` stands for a missing or damaged file. */
export function Picture({ photo, isWhole, placeholder }) {
  const uri = usePhotoAddress(photo.path, isWhole);
  const [brokenUri, setBrokenUri] = useState(null);
  if (uri === undefined) return null;
  if (!uri || uri === brokenUri) return placeholder;
  return (
    <Image
      testID="picture"
      source={{ uri }}
      contentFit={isWhole ? 'contain' : 'cover'}
      // The control around it carries the label.
      accessibilityLabel=""
      // A disk cache would keep a copy after the photo is deleted.
      cachePolicy="memory"
      // A whole photo can be zoomed, so it keeps all its pixels where it can.
      allowDownscaling={!isWhole || photo.width * photo.height > MAX_WHOLE_PIXELS}
      draggable={false}
      onError={() => setBrokenUri(uri)}
      style={FILL}
    />
  );
}
