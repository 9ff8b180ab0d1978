import { useEffect, useState } from 'react';
import { useAreaServices } from '../../context/AreasContext';
import type { AreaId } from '../../lib/pack/area';
import type { AreaOffer } from '../../offline/downloads/areaOffers';

const UNKNOWN: AreaOffer = { kind: 'unknown' };

/** The host is asked only while `mayAsk` holds. */
export function useAreaOffer(areaId: AreaId, mayAsk: boolean): AreaOffer {
  const { offers } = useAreaServices();
  const [answers, setAnswers] = useState<Record<AreaId, AreaOffer>>({});

  useEffect(() => {
    if (mayAsk) {
      offers
        .offer(areaId)
        .then(offer => setAnswers(known => ({ ...known, [areaId]: offer })));
    }
  }, [offers, areaId, mayAsk]);

  return answers[areaId] ?? UNKNOWN;
}
