import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { formatMoney, products, type Product } from '@support/domain';
import { Totals } from '../../components/orders/Totals';
import {
  Button,
  EmptyState,
  IconButton,
  nothingFound,
  Notice,
  RecordList,
  Scroll,
  SearchField,
} from '../../components/ui';
import { useCart } from '../../hooks/useCart';
import { useIsOnline } from '../../hooks/useConnection';
import { useSale } from '../../hooks/useSale';
import { useSearch } from '../../hooks/useSearch';
import { useList } from '../../hooks/useServerData';
import { askFirst, showToast } from '../../stores/feedback';
import { space, themedStyles } from '../../theme';
import { ProductRow } from '../products/ProductRow';
import { ScanPanel } from '../products/ScanPanel';
import { Page } from '../shell/Page';
import { CartForm } from './CartForm';

const UNSETTLED = 'This sale may have gone through. Retry to find out: it will not be recorded twice.';

function Matches({ q, onPick }: { q: string; onPick(product: Product): void }) {
  return (
    <RecordList
      list={useList(products, { q })}
      empty={nothingFound(q)}
      renderItem={({ item }) => <ProductRow product={item} onPress={() => onPick(item)} />}
    />
  );
}

export function PosScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { q, field } = useSearch();
  const [isScanning, setIsScanning] = useState(false);
  const till = useCart();
  const { cart, checkout, currency, isFrozen } = till;
  const hasLines = cart.lines.length > 0;
  const sale = useSale(({ id, number, totalCents }) => {
    setIsScanning(false);
    showToast({
      text: `Sold for ${formatMoney(totalCents, currency)} as order #${number}`,
      action: { label: 'View order', onPress: () => navigation.navigate('Order', { id }) },
    });
  });
  const isUnsettled = isFrozen && !sale.isPending;
  const problem = sale.problem ?? Object.values(checkout.problems)[0];

  function handlePick(product: Product): void {
    till.add(product);
    field.onChangeText('');
    Keyboard.dismiss();
  }

  async function handleClear(): Promise<void> {
    const message = isFrozen
      ? 'The sale may have gone through. Look in Orders before you ring it up again.'
      : 'Nothing has been sold yet.';
    if (!(await askFirst({ title: 'Clear the cart?', message, confirmLabel: 'Clear' }))) return;
    till.clear();
    sale.dismissProblem();
  }

  return (
    <Page
      title="POS"
      actions={
        <>
          {hasLines && (
            <IconButton
              icon="trash-outline"
              label="Clear the cart"
              isDisabled={sale.isPending}
              onPress={() => void handleClear()}
            />
          )}
          <IconButton
            icon={isScanning ? 'close' : 'barcode-outline'}
            label={isScanning ? 'Stop scanning' : 'Scan a code'}
            isDisabled={isFrozen}
            onPress={() => setIsScanning(!isScanning)}
          />
        </>
      }
    >
      {!isFrozen && <SearchField label="Search products to add" {...field} />}
      {q ? (
        <Matches q={q} onPick={handlePick} />
      ) : (
        <Scroll>
          {isScanning && !isFrozen && (
            <ScanPanel
              onProduct={till.add}
              onCreate={(barcode) => navigation.navigate('NewProduct', { barcode })}
            />
          )}
          {hasLines && <CartForm till={till} />}
          {!hasLines && !isScanning && (
            <EmptyState
              icon="cart-outline"
              title="The cart is empty"
              hint="Search for a product, or scan its code."
              action={{ label: 'Start scanning', onPress: () => setIsScanning(true) }}
            />
          )}
        </Scroll>
      )}
      {!q && (hasLines || sale.problem) && (
        <View style={styles.footer}>
          {problem && <Notice tone="rust" text={problem} />}
          {isUnsettled && <Notice tone="amber" text={UNSETTLED} />}
          <Totals {...checkout} currency={currency} />
          <Button
            label={isUnsettled ? 'Retry' : 'Complete sale'}
            isPending={sale.isPending}
            isDisabled={!isOnline || !(isFrozen || checkout.sale)}
            onPress={() => void sale.complete(checkout.sale)}
          />
        </View>
      )}
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: { gap: space.sm, padding: space.gutter, borderTopWidth: 1, borderColor: colors.divider },
}));
