import { router } from 'expo-router';
import { memo } from 'react';
import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadMatches } from '../../services/directory';
import { BlockList } from '../blockList/BlockList';
import { Card } from '../common/Card';
import { FirstFew } from '../common/FirstFew';
import { Loaded } from '../common/Loaded';
import { Row } from '../common/Row';
import { LINK_ICONS } from '../link/linkIcons';

// The last matches stay on screen while the next load, and need not be drawn again.
const Found = memo(function Found({ names, filter }) {
  const format = useFormat();
  const { t } = format;
  const line = ({ kind, id, name, note, status }) => {
    const title = t(kind === 'item' ? 'item.one' : `directory.${kind}.one`);
    const value = status === 'retired' ? format.list([title, t('item.status.retired')]) : title;
    return (
      <Row
        key={id}
        icon={LINK_ICONS[kind]}
        isUncut
        title={name}
        label={`${name}, ${value}`}
        detail={note}
        value={value}
        onPress={() => router.navigate(`/${kind}/${id}`)}
      />
    );
  };
  const header = names.length ? (
    <Card flush>
      <FirstFew key={filter.words.join()} entries={names}>
        {line}
      </FirstFew>
    </Card>
  ) : null;
  const emptyMessage = t(names.length ? 'directory.noBlockMatches' : 'fields.noMatch');
  return <BlockList filter={filter} header={header} emptyMessage={emptyMessage} />;
});

/** What search finds: names, then blocks. */
export function Matches({ typed }) {
  return <Loaded query={useScreenQuery(loadMatches, typed)}>{(matches) => <Found {...matches} />}</Loaded>;
}
