import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking, View } from 'react-native';
import { claimRecoveredPhotos, pickPhotos } from '../../hooks/photos';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { showProblem } from '../../store/problem';
import { RADIUS, TARGET, themedStyles } from '../../theme';
import { ask } from '../common/Dialog';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { Across } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile } from './PhotoTile';
import { THUMBNAIL_SIZE } from './Thumbnail';

async function explainDenial(refusal, format) {
  const wantsSettings = await ask({
    icon: 'lock-closed-outline',
    title: format.t('photo.denied.title'),
    message: format.error(refusal),
    actions: [{ title: format.t('photo.denied.openSettings') }],
    cancel: format.t('photo.denied.notNow'),
  });
  if (wantsSettings) await Linking.openSettings();
}

// In a dialog, since the field may be scrolled out of sight and a photo left out must not go unnoticed.
const explainProblems = (problems, format) =>
  ask({
    icon: 'alert-circle-outline',
    color: 'coral',
    title: format.t('photo.errors.title'),
    message: problems.map(format.error).join('\n'),
  });

/**
 * A draft's photos. `owner` is { kind: 'block' | 'item' | 'receipt', id }, with a null id until it has been saved.
 * `startsOpen` shows the choice of library or camera at once.
 */
export function PhotoField({ label, value, onChange, owner, error, startsOpen }) {
  const styles = useStyles();
  const format = useFormat();
  const { t } = format;

  // A picker can be open for minutes, so what it returns joins the draft as it is by then.
  const append = useRef(null);
  useEffect(() => {
    append.current = (photos) => photos.length && onChange([...value, ...photos]);
    return () => (append.current = null);
  });

  async function addFrom(source) {
    try {
      const picked = await pickPhotos(source, owner);
      append.current?.(picked.photos);
      if (picked.problems.length) explainProblems(picked.problems, format);
    } catch (failure) {
      if (failure.offer?.systemSettings) explainDenial(failure, format).catch(showProblem);
      else explainProblems([failure], format);
    }
  }

  const addTitle = t(owner.kind === 'receipt' ? 'photo.addReceipt' : 'photo.add');
  const add = () => openOverlay(PhotoSourceSheet, { title: addTitle, onSource: addFrom });
  const start = useEffectEvent(() => {
    append.current(claimRecoveredPhotos(owner));
    if (startsOpen) add();
  });
  useEffect(() => start(), []);

  return (
    <Field label={label} error={error}>
      <Across wrap>
        {value.map((photo, index) => (
          <View key={photo.id}>
            <PhotoTile photos={value} index={index} />
            <Touch
              label={t('photo.remove', { number: index + 1 })}
              onPress={() => onChange(value.filter(({ id }) => id !== photo.id))}
              style={styles.remove}
            >
              <View style={styles.cross}>
                <Icon name="close" size={16} color="onSlab" />
              </View>
            </Touch>
          </View>
        ))}
        <Touch label={addTitle} onPress={add} style={styles.add}>
          <Icon name="camera-outline" size={24} color="plum" />
          <Txt variant="meta" color="plum" style={styles.addTitle}>
            {addTitle}
          </Txt>
        </Touch>
      </Across>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  remove: { position: 'absolute', top: 0, right: 0, width: TARGET, height: TARGET, padding: 4, alignItems: 'flex-end' },
  cross: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.capsule,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.slab,
  },
  add: {
    width: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    padding: 4,
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  addTitle: { textAlign: 'center' },
}));
