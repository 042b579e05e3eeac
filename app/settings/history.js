import { HistoryList } from '../../src/components/history/HistoryList';

export default function HistoryRoute() {
  return <HistoryList />;
}
