import { narrowWritings } from '../../domain/narrowing';
import { searchWords } from '../../domain/search';
import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadWritings } from '../../services/writings';
import { BlockList } from '../blockList/BlockList';
import { Card } from '../common/Card';
import { FirstFew } from '../common/FirstFew';
import { FoundWriting } from './FoundWriting';

// Few enough to leave the first blocks in sight.
const FIRST_WRITINGS = 3;

/** What search finds: names and other writings, then blocks. With nothing `typed` it lists every block. */
export function Matches({ typed, view }) {
  const { t } = useFormat();
  const { data = [] } = useScreenQuery(loadWritings, typed);
  const writings = narrowWritings(data, view.narrowers);
  const words = searchWords(typed);
  const lead = writings.length > 0 && (
    <Card flush>
      <FirstFew key={typed} first={FIRST_WRITINGS} entries={writings}>
        {(writing) => <FoundWriting key={writing.kind + writing.id} writing={writing} words={words} />}
      </FirstFew>
    </Card>
  );
  const emptyMessage = t(!typed ? 'directory.noBlocksAtAll' : lead ? 'directory.noBlockMatches' : 'fields.noMatch');
  return <BlockList filter={{ text: typed }} view={view} lead={lead} emptyMessage={emptyMessage} />;
}
