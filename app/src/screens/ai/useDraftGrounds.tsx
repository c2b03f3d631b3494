import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Citation, CitedOrder } from '@support/domain';
import { PassageSheet } from './PassageSheet';

/** What a press on a draft's source or order does. Spread `handlers` onto the draft, and render `sheet`. */
export function useDraftGrounds() {
  const navigation = useNavigation();
  const [citation, setCitation] = useState<Citation | null>(null);
  return {
    handlers: {
      onReadSource: setCitation,
      onOpenOrder: ({ id }: CitedOrder) => navigation.navigate('Order', { id }),
    },
    sheet: citation && <PassageSheet citation={citation} onClose={() => setCitation(null)} />,
  };
}
