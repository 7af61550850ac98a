import { useWindowDimensions } from 'react-native';

import { size, space } from '@/constants/theme';

/** The width inside a card on a page. Known before layout, so a chart is there in the first frame. */
export function useCardWidth(): number {
  const cardEdge = space.md + 1;
  return Math.min(useWindowDimensions().width, size.column) - 2 * (space.md + cardEdge);
}
