import { useFormat } from '../../hooks/useFormat';
import { Blank } from './Blank';
import { Button } from './Button';
import { Waiting } from './Waiting';

/** Calls `children` with a query's data, and until then says why it cannot. Null data is a missing record. */
export function Loaded({ query, children }) {
  const format = useFormat();
  const { t } = format;
  if (query.error) {
    return (
      <Blank icon="alert-circle-outline" color="coral" message={format.error(query.error)}>
        <Button title={t('common.retry')} onPress={() => query.refetch()} />
      </Blank>
    );
  }
  if (query.data === undefined) return <Waiting />;
  if (query.data === null) return <Blank icon="help-outline" message={t('trouble.missing')} />;
  return children(query.data);
}
