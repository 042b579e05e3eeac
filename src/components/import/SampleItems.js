import { kindIcon } from '../../domain/itemKinds';
import { useFormat } from '../../hooks/useFormat';
import { FirstFew } from '../common/FirstFew';
import { Row } from '../common/Row';
import { RowGroup } from '../settings/RowGroup';

export function SampleItems({ items }) {
  const format = useFormat();
  const { t } = format;
  if (!items.length) return null;
  const dated = (role, date) => date && `${t(`import.roles.things.${role}`)} ${format.date(date)}`;
  return (
    <RowGroup title={t('kinds.item')}>
      <FirstFew entries={items}>
        {({ name, kind, purchasedOn, retiredOn, priceMinor, currency }, index) => (
          <Row
            key={index}
            icon={kindIcon(kind)}
            title={name}
            detail={[dated('purchasedOn', purchasedOn), dated('retiredOn', retiredOn)].filter(Boolean).join('\n')}
            value={priceMinor !== null && format.money(priceMinor, currency)}
          />
        )}
      </FirstFew>
    </RowGroup>
  );
}
