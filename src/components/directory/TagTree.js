import { router } from 'expo-router';
import { useState } from 'react';
import { visibleTags } from '../../domain/tagTree';
import { callService, useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadTagTree } from '../../services/directory';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { LINK_ICONS } from '../link/linkIcons';
import { ListingList } from './ListingList';
import { addTag } from './TagSheets';

const MAX_INDENT = 5;

export function TagTree() {
  const { t } = useFormat();
  const query = useScreenQuery(loadTagTree);
  const [openIds, setOpenIds] = useState([]);

  async function add() {
    const addedId = (await addTag())?.id;
    if (!addedId) return;
    const tags = await callService(loadTagTree);
    const path = tags.find(({ id }) => id === addedId).name;
    const ancestors = tags.filter(({ name }) => path.startsWith(`${name}/`));
    setOpenIds([...openIds, ...ancestors.map(({ id }) => id)]);
  }

  const toggle = ({ id, name, isOpen }) => (
    <IconButton
      icon={isOpen ? 'chevron-up-circle' : 'chevron-down-circle-outline'}
      color="plum"
      label={t(isOpen ? 'directory.tag.collapse' : 'directory.tag.expand', { name })}
      aria-expanded={isOpen}
      onPress={() => setOpenIds(isOpen ? openIds.filter((other) => other !== id) : [...openIds, id])}
    />
  );

  return (
    <ListingList kind="tag" query={query} rows={visibleTags(query.data ?? [], openIds)} onAdd={add}>
      {(tag) => (
        <Row
          icon={LINK_ICONS.tag}
          isUncut
          title={tag.leaf}
          label={tag.name}
          indent={Math.min(tag.depth, MAX_INDENT)}
          action={tag.hasChildren && toggle(tag)}
          onPress={() => router.navigate(`/tag/${tag.id}`)}
        />
      )}
    </ListingList>
  );
}
