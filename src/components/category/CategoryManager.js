import { SectionList, StyleSheet, View } from 'react-native';
import { useCategories } from '../../hooks/categories';
import { useFormat } from '../../hooks/useFormat';
import { GUTTER, RADIUS } from '../../theme';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../common/AddButton';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Down, FILL } from '../common/Layout';
import { Row } from '../common/Row';
import { CONTENT } from '../common/Screen';
import { Txt } from '../common/Txt';
import { deleteOrArchive, toggleArchived } from './categoryActions';
import { CategoryDisc } from './CategoryIcon';
import { editCategory, indentOf } from './CategorySheet';

function CategoryCard({ category, parent, active }) {
  const { t, list } = useFormat();
  const { name, isArchived } = category;
  const facts = [
    parent && t('categoryManager.within', { parent: parent.name }),
    category.pinPlace !== null && t('categoryManager.pinned'),
  ];
  const verb = t(isArchived ? 'categoryManager.restore' : 'categoryManager.archive');
  return (
    <Card flush style={[styles.card, !isArchived && { marginLeft: indentOf(category) * GUTTER }]}>
      <Row
        title={name}
        detail={list(facts.filter(Boolean))}
        leading={<CategoryDisc category={category} />}
        onPress={() => editCategory(category, () => deleteOrArchive(category, active))}
        action={
          <Button
            small
            kind="link"
            title={verb}
            label={`${verb}: ${name}`}
            onPress={() => toggleArchived(category, active)}
          />
        }
      />
    </Card>
  );
}

/** The tree of active categories, then the archived ones. */
export function CategoryManager() {
  const { t } = useFormat();
  const { isLoaded, all, active, byId } = useCategories();
  const archived = all.filter((category) => category.isArchived);
  const archivedHeading = (
    <Down gap={4} style={styles.heading}>
      <Txt variant="label" role="heading" aria-level={2}>
        {t('categoryManager.archived')}
      </Txt>
      <Txt variant="small" color="muted">
        {t('categoryManager.archivedHint')}
      </Txt>
    </Down>
  );
  return (
    <View style={FILL}>
      <SectionList
        sections={[
          { data: active, heading: isLoaded && !active.length && <Blank message={t('categoryManager.empty')} /> },
          { data: archived, heading: archived.length > 0 && archivedHeading },
        ]}
        renderSectionHeader={({ section }) => section.heading}
        renderItem={({ item }) => <CategoryCard category={item} parent={byId[item.parentId]} active={active} />}
        keyExtractor={(category) => category.id}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[CONTENT, styles.list]}
      />
      <AddButton label={t('category.new')} onPress={() => editCategory()} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingBottom: ADD_BUTTON_CLEARANCE },
  card: { marginBottom: 8, paddingVertical: 0, borderRadius: RADIUS.tile },
  heading: { padding: GUTTER, paddingBottom: 8 },
});
