import { addsAnything } from '../../domain/import/plan';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { Footer, Scrolling } from '../common/Screen';
import { NewCategories } from './NewCategories';
import { Outcome } from './Outcome';
import { Question } from './Question';
import { ReadingSettings } from './ReadingSettings';
import { RowReport } from './RowReport';
import { SampleDay } from './SampleDay';
import { SampleItems } from './SampleItems';
import { Sources } from './Sources';
import { useImport } from './useImport';

function Preview({ draft }) {
  const { plan, pointed } = draft;
  return (
    <>
      <Outcome plan={plan} />
      <ReadingSettings draft={draft} />
      {!plan.problem && <NewCategories plan={plan} pointed={pointed} onPoint={draft.point} />}
      <RowReport plan={plan} />
      <SampleItems items={plan.items} />
      {plan.sampleDay && !plan.problem && <SampleDay plan={plan} pointed={pointed} />}
    </>
  );
}

export default function Importer() {
  const { t } = useFormat();
  const draft = useImport();
  const { files, question, plan } = draft;
  const canImport = plan && !plan.problem && addsAnything(plan);
  return (
    <>
      <Scrolling key={question?.key ?? Boolean(plan)} tabIndex={files ? undefined : 0}>
        {!files && <Sources />}
        {question && <Question question={question} onAnswer={(value) => draft.answer(question.key, value)} />}
        {plan && <Preview draft={draft} />}
      </Scrolling>
      <Footer>
        {canImport && <Button title={t('import.action')} onPress={draft.confirm} />}
        <Button
          small={Boolean(files)}
          kind={files ? 'link' : 'primary'}
          icon={files ? undefined : 'folder-open-outline'}
          title={t(files ? 'import.chooseOther' : 'import.choose')}
          onPress={draft.pick}
        />
      </Footer>
    </>
  );
}
