import { EMOTION_FACES } from '../../domain/block';
import { nearestEmotion } from '../../domain/emotion';
import { useFormat } from '../../hooks/useFormat';
import { Across, Down, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';

/** A `meanEmotion` as a face, in words, and with the number of blocks behind it. */
export function MeanEmotion({ label, emotion: { mean, blocks } }) {
  const format = useFormat();
  const text = format.emotion(mean);
  const basis = format.t('meanEmotion.blocks', { count: blocks });
  return (
    <Across gap={12} accessible role="group" aria-label={`${label}: ${text}, ${basis}`}>
      <Txt variant="figure" allowFontScaling={false}>
        {EMOTION_FACES[nearestEmotion(mean)]}
      </Txt>
      <Down gap={0} style={FILL}>
        <Txt variant="label">{label}</Txt>
        <Across wrap style={{ rowGap: 0 }}>
          <Txt variant="value">{text}</Txt>
          <Txt variant="small" color="muted">
            {basis}
          </Txt>
        </Across>
      </Down>
    </Across>
  );
}
