import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLES, withRole } from '../../domain/import/headings';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { GUTTER } from '../../theme';
import { Button } from '../common/Button';
import { pickOption } from '../common/OptionSheet';
import { Row } from '../common/Row';
import { Segmented } from '../common/Segmented';
import { Sheet } from '../common/Sheet';

const UNUSED = 'unused';
const EXAMPLE_LENGTH = 100;

function ColumnsSheet({ sheet, close }) {
  const { t } = useFormat();
  const [kind, setKind] = useState(sheet.kind);
  const [rolesByKind, setRolesByKind] = useState({ ...sheet.rolesByKind, [sheet.kind]: sheet.roles });
  const roles = rolesByKind[kind];
  const isChanged = kind !== sheet.kind || roles !== sheet.roles;
  const roleTitle = (role) => (ROLES[kind].includes(role) ? t(`import.roles.${kind}.${role}`) : t('import.unused'));

  async function change(column, title) {
    const options = [UNUSED, ...ROLES[kind]].map((value) => ({ value, title: roleTitle(value) }));
    const role = await pickOption({ title, options, value: roles[column] ?? UNUSED });
    if (role) setRolesByKind({ ...rolesByKind, [kind]: withRole(roles, column, role === UNUSED ? null : role) });
  }

  const done = <Button title={t('common.done')} onPress={() => close(isChanged && { kind, roles })} />;
  return (
    <Sheet flush title={t('import.columns')} close={close} isDirty={isChanged} footer={done}>
      <View style={styles.kinds}>
        <Segmented
          label={t('import.holds')}
          options={Object.keys(ROLES).map((value) => ({ value, title: t(`import.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      {sheet.headings.map((heading, column) => {
        const title = heading || t('import.column', { number: column + 1 });
        const example = sheet.examples[column].slice(0, EXAMPLE_LENGTH);
        return (
          Boolean(heading || example) && (
            <Row
              key={column}
              title={title}
              detail={example}
              value={roleTitle(roles[column])}
              onPress={() => change(column, title)}
            />
          )
        );
      })}
    </Sheet>
  );
}

/** Resolves to a sheet's { kind, roles }, if the keeper changed them. */
export const chooseColumns = (sheet) => openOverlay(ColumnsSheet, { sheet });

const styles = StyleSheet.create({ kinds: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
