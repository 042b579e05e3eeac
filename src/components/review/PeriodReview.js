import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePeriod, useReview } from '../../hooks/period';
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
const TimePanels = memo(function TimePanels({ review }) {
  return (
    <>
      <Distribution {...review} />
      <Ranking review={review} />
    </>
  );
});

const LowerPanels = memo(function LowerPanels({ review }) {
  return (
    <>
      <EmotionPanel review={review} />
      <MoneyPanel totals={review.money} period={review.period} />
    </>
  );
});

/** The first two fill the screen, so the others follow them. */
function Panels({ review }) {
  const lower = useDeferredValue(review, null);
  return (
    <>
      <TimePanels review={review} />
      {lower && <LowerPanels review={lower} />}
    </>
  );
}

export function PeriodReview() {
  const choice = useReviewed();
  const query = useReview(usePeriod(choice));
  return (
    <>
      <View style={styles.pager}>
        <PeriodPager choice={choice} onChange={useReviewed.setState} />
      </View>
      <Scrolling>
        <Loaded query={query}>{(review) => <Panels review={review} />}</Loaded>
      </Scrolling>
    </>
  );
}

const styles = StyleSheet.create({ pager: { paddingHorizontal: GUTTER, paddingBottom: 4 } });
