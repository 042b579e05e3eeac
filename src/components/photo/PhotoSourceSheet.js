import { useFormat } from '../../hooks/useFormat';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';

const SOURCE_ICONS = { library: 'images-outline', camera: 'camera-outline' };

/** Calls `onSource(source)` within the tap, since only then may a browser open its picker. */
export function PhotoSourceSheet({ title, onSource, close }) {
  const { t } = useFormat();
  function choose(source) {
    close();
    return onSource(source);
  }
  return (
    <Sheet title={title} close={close} flush>
      {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
        <Row
          key={source}
          title={t(`photo.sources.${source}`)}
          leading={<IconDisc name={icon} />}
          onPress={() => choose(source)}
        />
      ))}
    </Sheet>
  );
}
