import { useEffect, useEffectEvent } from 'react';
import { ActivityIndicator, Linking, View } from 'react-native';
import { pickPhotos } from '../../hooks/photos';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { showProblem } from '../../store/problem';
import { RADIUS, TARGET, themedStyles, useColors } from '../../theme';
import { ask } from '../common/Dialog';
import { Field } from '../common/Field';
import { FirstFew } from '../common/FirstFew';
import { formPart } from '../common/formPart';
import { Icon } from '../common/Icon';
import { Across } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile } from './PhotoTile';
import { THUMBNAIL_SIZE } from './Thumbnail';

const FIRST_PHOTOS = 12;
const MORE_PHOTOS = 24;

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

function Cross(props) {
  const styles = useStyles();
  return (
    <Touch style={styles.remove} {...props}>
      <View style={styles.cross}>
        <Icon name="close" size={16} color="onSlab" />
      </View>
    </Touch>
  );
}

/** Holds the place of photos that are on their way. */
function ArrivalTile() {
  const styles = useStyles();
  const { t } = useFormat();
  return (
    <View style={styles.add}>
      <ActivityIndicator aria-hidden color={useColors().plum} />
      <Txt variant="meta" color="muted" style={styles.addTitle}>
        {t('photo.adding')}
      </Txt>
    </View>
  );
}

const fieldsOf = ({ field = 'photos' }) => [field];

/** The photos in one `field` of a form that keeps its draft. `startsOpen` shows the choice of library or camera at once. */
export const PhotoField = formPart(fieldsOf, function PhotoField({ form, field = 'photos', label, startsOpen }) {
  const styles = useStyles();
  const format = useFormat();
  const { t } = format;
  const value = form.values[field];
  const isNew = (photo) => !form.start[field].some(({ id }) => id === photo.id);
  const change = (edit) => form.set((values) => ({ [field]: edit(values[field]) }));

  async function pick(source, { signal, onCount }) {
    // Each joins the draft as it comes, so that a kill takes none that was counted.
    const onKept = (photo) => change((photos) => [...photos, photo]);
    const owner = { subject: form.subject, field };
    try {
      const { problems } = await pickPhotos({ source, owner, signal, onCount, onKept });
      if (signal.aborted) return false;
      if (problems.length) explainProblems(problems, format);
      return !problems.length;
    } catch (failure) {
      if (failure.offer?.systemSettings) explainDenial(failure, format).catch(showProblem);
      else explainProblems([failure], format);
      return false;
    }
  }

  const addTitle = t(field === 'receipts' ? 'photo.addReceipt' : 'photo.add');
  const onSource = (source) => form.expect(field, (arrival) => pick(source, arrival));
  const add = () => openOverlay(PhotoSourceSheet, { title: addTitle, onSource });
  const start = useEffectEvent(() => void (startsOpen && add()));
  useEffect(() => start(), []);

  return (
    <Field label={label} error={form.errors[field]}>
      <Across wrap>
        <FirstFew entries={value} first={FIRST_PHOTOS} more={MORE_PHOTOS} mustShow={isNew} buttonStyle={styles.more}>
          {(photo, index) => (
            <View key={photo.id}>
              <PhotoTile photos={value} index={index} />
              <Cross
                label={t('photo.remove', { number: index + 1 })}
                onPress={() => change((photos) => photos.filter(({ id }) => id !== photo.id))}
              />
            </View>
          )}
        </FirstFew>
        {form.arrivals.length > 0 && <ArrivalTile />}
        <Touch label={addTitle} onPress={add} style={styles.add}>
          <Icon name="camera-outline" size={24} color="plum" />
          <Txt variant="meta" color="plum" style={styles.addTitle}>
            {addTitle}
          </Txt>
        </Touch>
      </Across>
    </Field>
  );
});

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
  more: { width: THUMBNAIL_SIZE, paddingHorizontal: 4 },
  addTitle: { textAlign: 'center' },
}));
