import { useFormat } from '../../hooks/useFormat';
import { Touch } from '../common/Touch';
import { viewPhotos } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

/** One of `photos`, as a thumbnail that opens the viewer at it. */
export function PhotoTile({ photos, index, size }) {
  const { t } = useFormat();
  return (
    <Touch
      label={t('photo.position', { number: index + 1, total: photos.length })}
      onPress={() => viewPhotos(photos, index)}
    >
      <Thumbnail photo={photos[index]} size={size} />
    </Touch>
  );
}
