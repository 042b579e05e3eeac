import { SafetyCopies } from '../../src/components/safety/SafetyCopies';

export default function SafetyCopiesRoute() {
  return <SafetyCopies />;
}
