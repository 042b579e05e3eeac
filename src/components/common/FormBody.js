import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { createContext, useContext, useRef, useState } from 'react';
import { useBrowserExits } from './browserExits';
import { askToDiscard } from './Dialog';
import { ErrorScroll } from './ErrorScroll';
import { AboveKeyboard } from './keyboard';
import { SaveBar } from './SaveBar';
import { Footer, goBack } from './Screen';

const SaveContext = createContext(null);

/** `save(options)`, for a second way to save from inside a FormBody. Its `onSave` gets the options too. */
export const useFormSave = () => useContext(SaveContext);

/**
 * The body of a `Screen` that is a form (`useForm`): scrolling fields and a save footer above the keyboard.
 * It leaves through `onDone` once `onSave(values)` has succeeded or `onDelete` has resolved to true.
 * Leaving any other way with unsaved changes asks first.
 */
export function FormBody({ form, onSave, onDelete, onDone = goBack, saveTitle, children }) {
  const navigation = useNavigation();
  const isDone = useRef(false);
  const [failures, setFailures] = useState(0);
  useBrowserExits(form.isDirty);
  usePreventRemove(form.isDirty, async ({ data }) => {
    if (isDone.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  function leave(result) {
    isDone.current = true;
    onDone(result);
  }
  async function save(options) {
    const isSaved = await form.submit(async (values) => leave(await onSave(values, options)));
    if (!isSaved) setFailures((count) => count + 1);
  }
  const remove = onDelete && (() => form.submit(async () => (await onDelete()) && leave()));

  return (
    <SaveContext value={save}>
      <ErrorScroll failures={failures}>{children}</ErrorScroll>
      <AboveKeyboard>
        <Footer>
          <SaveBar form={form} title={saveTitle} onSave={() => save()} onDelete={remove} />
        </Footer>
      </AboveKeyboard>
    </SaveContext>
  );
}
