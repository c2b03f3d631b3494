import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney, products, type Product } from '@support/domain';
import { Fact } from '../../components/orders/Fact';
import { StockBadge } from '../../components/products/StockBadge';
import { Button, Card, IconButton, Loaded, Scroll, Section, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/useConnection';
import { useCan } from '../../hooks/useMembership';
import { useRecord } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { space } from '../../theme';
import { Page } from '../shell/Page';
import { Gallery } from './Gallery';
import { StockHistory } from './StockHistory';
import { StockSheet } from './StockSheet';

function Details({ product }: { product: Product }) {
  return (
    <Section>
      <Text selectable variant="heading">
        {product.name}
      </Text>
      <Card>
        <Fact label="Price" value={formatMoney(product.priceCents, product.currency)} />
        <Fact label="SKU" value={product.sku} />
        <Fact label="Barcode" value={product.barcode ?? 'None'} />
        <Fact label="Low stock at" value={product.lowStockAt.toLocaleString()} />
      </Card>
    </Section>
  );
}

export function ProductScreen({ route }: ScreenProps<'Product'>) {
  const { id } = route.params;
  const navigation = useNavigation();
  const record = useRecord(products, id);
  const canManage = useCan()('products.manage');
  const isOnline = useIsOnline();
  const [isAdjusting, setIsAdjusting] = useState(false);

  return (
    <Page
      title="Product"
      actions={
        canManage &&
        record.data && (
          <IconButton
            icon="create-outline"
            label="Edit product"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('EditProduct', { id })}
          />
        )
      }
    >
      <Loaded from={record}>
        {(product) => (
          <Scroll>
            <Details product={product} />
            <Section title="Stock">
              <View style={styles.stock}>
                <Text variant="heading">{product.stock.toLocaleString()} in stock</Text>
                <StockBadge product={product} />
              </View>
              {canManage && (
                <Button label="Adjust stock" isDisabled={!isOnline} onPress={() => setIsAdjusting(true)} />
              )}
            </Section>
            <Gallery key={id} product={product} canManage={canManage} />
            <StockHistory productId={id} />
            {isAdjusting && (
              <StockSheet
                product={product}
                onAdjusted={() => void record.refresh()}
                onClose={() => setIsAdjusting(false)}
              />
            )}
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  stock: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
});
