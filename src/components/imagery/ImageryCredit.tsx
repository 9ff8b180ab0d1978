import type { ReactElement } from 'react';
import { useImageryCredit } from '../../context/ImageryContext';
import { CreditPlate } from '../common/CreditPlate';

/** Names the source of the imagery on the terrain, as its licence requires. */
export function ImageryCredit(): ReactElement | null {
  const credit = useImageryCredit();
  return credit === null ? null : (
    <CreditPlate testID="imagery-credit" credit={credit} />
  );
}
