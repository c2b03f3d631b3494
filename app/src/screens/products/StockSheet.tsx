import { useState } from 'react';
import { ValidationError } from 'yup';
import {
  adjustmentUnits,
  STOCK_REASON_NAMES,
  stockMoveApi,
  stockMoves,
  type AdjustReason,
  type Product,
} from '@support/domain';
import { messageOf } from '../../api/errors';
import { Button, Chips, Field, Section, Sheet, TextField } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';

const DIRECTIONS = [
  { value: 'add', label: '+ Add' },
  { value: 'remove', label: '− Remove' },
] as const;
type Direction = (typeof DIRECTIONS)[number]['value'];

const REASONS = { add: ['restock', 'correction'], remove: ['correction', 'damage'] } as const;

interface StockSheetProps {
  product: Product;
  onAdjusted(): void;
  onClose(): void;
}

export function StockSheet({ product, onAdjusted, onClose }: StockSheetProps) {
  const adjust = useCommand(stockMoveApi.create, stockMoves);
  const [direction, setDirection] = useState<Direction>('add');
  const [chosen, setChosen] = useState<AdjustReason>();
  const [quantity, setQuantity] = useState('');
  const [error, setError] = useState<string>();
  const reason = REASONS[direction].find((offered) => offered === chosen) ?? REASONS[direction][0];

  async function save(): Promise<void> {
    if (adjust.isBlocked) return;
    try {
      const units = adjustmentUnits.validateSync(quantity);
      await adjust.run({
        body: { productId: product.id, delta: direction === 'add' ? units : -units, reason },
      });
      onAdjusted();
      onClose();
    } catch (thrown) {
      setError(ValidationError.isError(thrown) ? thrown.message : messageOf(thrown));
    }
  }

  return (
    <Sheet title="Adjust stock" onClose={onClose}>
      <Section>
        <Chips isInline label="Direction" choices={DIRECTIONS} value={direction} onChange={setDirection} />
        <TextField
          autoFocus
          label="Quantity"
          inputMode="numeric"
          hint={`${product.stock.toLocaleString()} in stock now`}
          error={error}
          value={quantity}
          onChangeText={(text) => {
            setQuantity(text);
            setError(undefined);
          }}
          onSubmitEditing={() => void save()}
        />
        <Field label="Reason">
          <Chips
            isInline
            label="Reason"
            choices={REASONS[direction].map((value) => ({ value, label: STOCK_REASON_NAMES[value] }))}
            value={reason}
            onChange={setChosen}
          />
        </Field>
        <Button
          label="Save"
          isPending={adjust.isPending}
          isDisabled={adjust.isBlocked}
          onPress={() => void save()}
        />
      </Section>
    </Sheet>
  );
}
