import { computeDistanceM } from '@hiking/domain/geo';

export default function computeDistanceTask({ from, to }) {
  return computeDistanceM(from, to);
}
