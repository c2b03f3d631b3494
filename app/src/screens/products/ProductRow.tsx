import { StyleSheet, View } from 'react-native';
import { formatMoney, galleryApi, type Product } from '@support/domain';
import { Photo } from '../../components/products/Photo';
import { StockBadge } from '../../components/products/StockBadge';
import { Row, Text } from '../../components/ui';
import { useConnection } from '../../hooks/useConnection';
import { space } from '../../theme';

export function ProductRow({ product, onPress }: { product: Product; onPress(): void }) {
  const { client } = useConnection();
  const {
    id,
    name,
    sku,
    priceCents,
    currency,
    stock,
    images: [cover],
  } = product;
  return (
    <Row
      title={name}
      detail={`${formatMoney(priceCents, currency)} · ${sku}`}
      leading={
        <Photo size={48} {...(cover && client.source(galleryApi.thumbnail, { id, imageId: cover.id }))} />
      }
      trailing={
        <View style={styles.stock}>
          <Text variant="secondary" color="muted">
            {stock.toLocaleString()} in stock
          </Text>
          <StockBadge product={product} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ stock: { alignItems: 'flex-end', gap: space.xs } });
