import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenQuery } from '../../hooks/data';
import { usePeriod } from '../../hooks/period';
import { loadReview } from '../../services/review';
import { useReviewed } from '../../store/reviewed';
import { GUTTER } from '../../theme';
import { Loaded } from '../common/Loaded';
import { Scrolling } from '../common/Screen';
import { Distribution } from './Distribution';
import { EmotionPanel } from './EmotionPanel';
import { MoneyPanel } from './MoneyPanel';
import { PeriodPager } from './PeriodPager';
import { Ranking } from './Ranking';

// The last period stays on screen while the next loads, and need not be drawn again.
const Panels = memo(function Panels({ review }) {
  return (
    <>
      <Distribution {...review} />
      <Ranking rankings={review.rankings} period={review.period} />
      <EmotionPanel review={review} />
      <MoneyPanel totals={review.money} />
    </>
  );
});

export function PeriodReview() {
  const period = usePeriod(useReviewed());
  const query = useScreenQuery(loadReview, period);
  return (
    <>
      <View style={styles.pager}>
        <PeriodPager period={period} onChange={useReviewed.setState} />
      </View>
      <Scrolling>
        <Loaded query={query}>{(review) => <Panels review={review} />}</Loaded>
      </Scrolling>
    </>
  );
}

const styles = StyleSheet.create({ pager: { paddingHorizontal: GUTTER, paddingBottom: 4 } });
