import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../theme';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';

const SOURCE_ICONS = { library: 'images-outline', camera: 'camera-outline' };

/** Stays open until `onSource(source)` settles, so that the form behind is not saved while photos are on their way. */
export function PhotoSourceSheet({ title, onSource, close }) {
  const { t } = useFormat();
  const colors = useColors();
  const [isWorking, setIsWorking] = useState(false);
  const choose = (source) => {
    setIsWorking(true);
    return onSource(source).finally(close);
  };
  return (
    <Sheet title={title} close={close} flush>
      {isWorking ? (
        <Row title={t('photo.adding')} leading={<ActivityIndicator aria-hidden color={colors.plum} />} />
      ) : (
        Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <Row
            key={source}
            title={t(`photo.sources.${source}`)}
            leading={<IconDisc name={icon} />}
            onPress={() => choose(source)}
          />
        ))
      )}
    </Sheet>
  );
}
