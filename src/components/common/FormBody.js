import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { createContext, useContext, useRef } from 'react';
import { useStable } from '../../hooks/useStable';
import { useBrowserExits } from './browserExits';
import { askToDiscard } from './Dialog';
import { ErrorScroll } from './ErrorScroll';
import { AboveKeyboard, FieldScroll } from './keyboard';
import { useNoticeAbove } from './noticeClearance';
import { SaveBar } from './SaveBar';
import { CONTENT, Footer, goBack } from './Screen';

const SaveContext = createContext(null);

/** `save(options)`, for a second way to save from inside a FormBody. Its `onSave` gets the options too. */
export const useFormSave = () => useContext(SaveContext);

// Apart, so that learning its height does not draw the form again.
const FormFooter = (props) => <Footer onLayout={useNoticeAbove()} {...props} />;

/**
 * The body of a `Screen` that is a form (`useForm`): scrolling fields and a save footer above the keyboard.
 * It leaves through `onDone` once `onSave(values)` has succeeded or `onDelete` has resolved to true.
 * Leaving any other way with unsaved changes asks first.
 */
export function FormBody({ form, onSave, onDelete, onDone = goBack, saveTitle, children }) {
  const navigation = useNavigation();
  const isDone = useRef(false);
  useBrowserExits(form.isDirty);
  usePreventRemove(form.isDirty, async ({ data }) => {
    if (!isDone.current && !(await askToDiscard())) return;
    form.end();
    navigation.dispatch(data.action);
  });

  function leave(result) {
    isDone.current = true;
    form.end();
    onDone(result);
  }
  const { save } = useStable({ save: (options) => form.save(async (values) => leave(await onSave(values, options))) });
  const remove = onDelete && (() => form.submit(async () => (await onDelete()) && leave()));

  return (
    <SaveContext value={save}>
      <ErrorScroll Scroll={FieldScroll} failures={form.failures} contentStyle={CONTENT}>
        {children}
      </ErrorScroll>
      <AboveKeyboard>
        <FormFooter>
          <SaveBar form={form} title={saveTitle} onSave={() => save()} onDelete={remove} />
        </FormFooter>
      </AboveKeyboard>
    </SaveContext>
  );
}
