import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Across, Down, FILL } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';
import { answerTitle, describeReading } from './wording';

/** Each answer, with some of the file as it would read it. */
function Answers({ question: { topic, options, answer }, onAnswer }) {
  const format = useFormat();
  return options.map(({ value, readings }) => {
    const title = answerTitle(format, topic, value);
    const lines = readings.map((reading) => describeReading(format, reading));
    return (
      <Card key={value} label={[title, ...lines].join(', ')} onPress={() => onAnswer(value)}>
        <Across>
          <Down gap={2} style={FILL}>
            <Txt variant="value" color={value === answer ? 'plum' : 'text'}>
              {title}
            </Txt>
            {lines.map((line, index) => (
              <Txt key={index} color="muted" lines={2}>
                {line}
              </Txt>
            ))}
          </Down>
          {value === answer ? (
            <Icon name="checkmark-circle" size={22} color="plum" />
          ) : (
            <Icon name="chevron-forward" size={14} color="muted" />
          )}
        </Across>
      </Card>
    );
  });
}

export function Question({ question, onAnswer }) {
  const { t } = useFormat();
  return (
    <>
      <Down gap={4}>
        <Txt variant="label">{question.file}</Txt>
        <Txt variant="headline" role="heading" aria-level={2}>
          {t(`import.questions.${question.topic}`)}
        </Txt>
        <Txt color="muted">{t('import.pickReading')}</Txt>
      </Down>
      <Answers question={question} onAnswer={onAnswer} />
    </>
  );
}

function QuestionSheet({ question, close }) {
  const { t } = useFormat();
  return (
    <Sheet title={t(`import.questions.${question.topic}`)} close={close}>
      <Answers question={question} onAnswer={close} />
    </Sheet>
  );
}

/** Resolves to another answer to a question that has one, or to undefined. */
export const askAgain = (question) => openOverlay(QuestionSheet, { question });
