import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { decimalsOf, moneyText, productApi, productForm, products, type Product } from '@support/domain';
import { FormField } from '../../components/form';
import { Button, Loaded, SaveButton, Scroll, Section } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useMembership } from '../../hooks/useMembership';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useRecord } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { askFirst } from '../../stores/feedback';
import { Page } from '../shell/Page';

const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;

function ProductForm({ product, barcode }: { product?: Product; barcode?: string | null }) {
  const navigation = useNavigation();
  const currency = useMembership((membership) => membership.currency);
  const create = useCommand(productApi.create, products);
  const update = useCommand(productApi.update, products);
  const remove = useCommand(productApi.remove, products);
  const { control, saving, leave } = useSaveForm({
    schema: useMemo(() => productForm(currency), [currency]),
    initial: {
      name: product?.name ?? '',
      priceCents: product ? moneyText(product.priceCents, currency) : '',
      sku: product?.sku ?? '',
      barcode: barcode ?? '',
      stock: '',
      lowStockAt: String(product?.lowStockAt ?? ''),
    },
    save: (body, changed) =>
      product ? update.run({ params: { id: product.id }, body: changed }) : create.run({ body }),
  });

  async function handleDelete({ id, name }: Product): Promise<void> {
    const question = {
      title: `Delete “${name}”?`,
      message: 'Its photos and stock history go with it. Past orders keep their lines.',
      confirmLabel: 'Delete',
    };
    if ((await askFirst(question)) && (await remove.attempt({ params: { id } }))) {
      leave(() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Products' })));
    }
  }

  return (
    <Scroll>
      <Section>
        <FormField control={control} name="name" label="Name" autoFocus={!product} />
        <FormField
          control={control}
          name="priceCents"
          label={`Price (${currency})`}
          inputMode={decimalsOf(currency) > 0 ? 'decimal' : 'numeric'}
        />
        <FormField
          control={control}
          name="sku"
          label="SKU"
          hint="Your own code for the product."
          {...CODE_INPUT}
        />
        <FormField control={control} name="barcode" label="Barcode" hint="Optional." {...CODE_INPUT} />
        {!product && (
          <FormField control={control} name="stock" label="Stock" placeholder="0" inputMode="numeric" />
        )}
        <FormField
          control={control}
          name="lowStockAt"
          label="Low stock at"
          placeholder="0"
          inputMode="numeric"
          hint="It is flagged at this many or fewer."
        />
        <SaveButton {...saving} />
        {product && (
          <Button
            variant="danger"
            label="Delete product"
            isDisabled={remove.isBlocked}
            onPress={() => void handleDelete(product)}
          />
        )}
      </Section>
    </Scroll>
  );
}

export function NewProductScreen({ route }: ScreenProps<'NewProduct'>) {
  return (
    <Page title="New product">
      <ProductForm barcode={route.params?.barcode} />
    </Page>
  );
}

export function EditProductScreen({ route }: ScreenProps<'EditProduct'>) {
  return (
    <Page title="Edit product">
      <Loaded from={useRecord(products, route.params.id)}>
        {(product) => <ProductForm product={product} barcode={product.barcode} />}
      </Loaded>
    </Page>
  );
}
