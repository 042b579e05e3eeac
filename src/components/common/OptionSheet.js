import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { searchKey } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { GUTTER } from '../../theme';
import { Blank } from './Blank';
import { Row } from './Row';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';

const LONG_LIST = 10;

function OptionSheet({ title, options, value, close }) {
  const { t } = useFormat();
  const [typed, setTyped] = useState('');
  const wanted = searchKey(typed);
  const isLong = options.length > LONG_LIST;
  const row = ({ value: optionValue, ...option }) => (
    <Row
      key={optionValue}
      {...option}
      isChosen={value === undefined ? undefined : optionValue === value}
      onPress={() => close(optionValue)}
    />
  );
  return (
    <Sheet title={title} close={close} holdsList={isLong} flush>
      {isLong ? (
        <>
          <SearchBox label={t('common.search')} value={typed} onChange={setTyped} style={styles.search} />
          <FlatList
            data={options.filter((option) => searchKey(`${option.title} ${option.detail ?? ''}`).includes(wanted))}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => row(item)}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={<Blank message={t('fields.noMatch')} />}
          />
        </>
      ) : (
        options.map(row)
      )}
    </Sheet>
  );
}

/**
 * Resolves to the value of the option tapped, or undefined. Options are a Row's props with a `value`.
 * With the current `value` they are radio buttons; without, a menu.
 */
export const pickOption = (props) => openOverlay(OptionSheet, props);

const styles = StyleSheet.create({ search: { marginHorizontal: GUTTER, marginBottom: 8 } });
