import { signed, STOCK_REASON_NAMES, stockMoves } from '@support/domain';
import { Button, Loaded, Row, Section, Skeleton, Text } from '../../components/ui';
import { useList } from '../../hooks/useServerData';
import { formatMoment } from '../../utils/time';

export function StockHistory({ productId }: { productId: string }) {
  const list = useList(stockMoves, { productId });
  if (list.data?.length === 0) return null;
  return (
    <Section title="Stock history" hasRows>
      <Loaded from={list} skeleton={<Skeleton rows={2} />}>
        {(moves) =>
          moves.map(({ id, reason, orderNumber, at, byName, delta, stockAfter }) => (
            <Row
              key={id}
              title={STOCK_REASON_NAMES[reason] + (orderNumber ? ` #${orderNumber}` : '')}
              detail={`${formatMoment(at)} · ${byName}`}
              detailLines={2}
              trailing={
                <Text variant="rowTitle">
                  {signed(delta)}
                  <Text variant="secondary" color="muted">{` to ${stockAfter}`}</Text>
                </Text>
              }
            />
          ))
        }
      </Loaded>
      {list.hasMore && <Button variant="text" label="Show earlier" onPress={list.loadMore} />}
    </Section>
  );
}
