import { useNavigation } from '@react-navigation/native';
import { products, type Product } from '@support/domain';
import {
  Chips,
  IconButton,
  nothingFound,
  RecordList,
  SearchField,
  type EmptyStateProps,
} from '../../components/ui';
import { useFilteredArea } from '../../hooks/useFilteredArea';
import { useCan } from '../../hooks/useMembership';
import { useList } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { Page } from '../shell/Page';
import { ProductRow } from './ProductRow';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'low-stock', label: 'Low stock' },
] as const;

export function ProductsScreen({ route }: ScreenProps<'Products'>) {
  const navigation = useNavigation();
  const can = useCan();
  const { q, filter, field, chips, listRef } = useFilteredArea<Product, 'all' | 'low-stock'>(
    route.params,
    FILTERS,
  );
  const list = useList(products, { q, lowStock: filter === 'low-stock' || undefined });
  const create = can('products.manage')
    ? { label: 'New product', onPress: () => navigation.navigate('NewProduct') }
    : undefined;

  const empty: EmptyStateProps =
    filter === 'low-stock'
      ? {
          icon: 'checkmark-circle-outline',
          title: 'Nothing is low on stock',
          hint: 'A product shows here once it falls to its low stock level.',
        }
      : {
          icon: 'pricetags-outline',
          title: 'No products yet',
          hint: create
            ? 'Create a product to keep its stock and sell it.'
            : 'A manager can create the first one.',
          action: create,
        };

  return (
    <Page
      isArea
      title="Products"
      actions={
        <>
          {can('pos.sell') && (
            <IconButton icon="cart-outline" label="POS" onPress={() => navigation.navigate('Pos')} />
          )}
          <IconButton
            icon="barcode-outline"
            label="Scan a code"
            onPress={() => navigation.navigate('Scanner')}
          />
          {create && <IconButton icon="add" {...create} />}
        </>
      }
    >
      <SearchField label="Search products" {...field} />
      <Chips label="Show" {...chips} />
      <RecordList
        ref={listRef}
        list={list}
        listKey={filter}
        empty={q ? nothingFound(q) : empty}
        renderItem={({ item }) => (
          <ProductRow product={item} onPress={() => navigation.navigate('Product', { id: item.id })} />
        )}
      />
    </Page>
  );
}
