import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {FormField} from '../../../components/FormField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {createStylesHook} from '../../../context/ThemeContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import type {Product} from '../../../models/entities';
import {stockMovementFormSchema} from '../../../models/schemas/stock';
import {calculateStockAfter, findStockError} from '../../../services/stockService';
import {RADII, SPACING} from '../../../theme/metrics';
import type {StockMovementFormState} from '../useStockMovementForm';

/** `stock` is null while the quantity is missing or refused. */
function StockAfter({stock}: {stock: number | null}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const styles = useStyles();
  const color = stock === null ? 'neutral' : 'success';
  const text = stock === null ? '–' : formatNumber(stock);
  return (
    <View
      accessible
      aria-live="polite"
      aria-label={`${t('stock.stockAfter')} ${text}`}
      style={[styles.result, stock !== null && styles.validResult]}>
      <AppText variant="captionStrong" color={color}>
        {t('stock.stockAfter')}
      </AppText>
      <AppText variant="headline" color={color}>
        {text}
      </AppText>
    </View>
  );
}

interface StockMovementFieldsProps {
  product: Product;
  form: StockMovementFormState;
}

export function StockMovementFields({product, form}: StockMovementFieldsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {control, setFocus} = form;
  const {field: directionField} = useController({control, name: 'direction'});
  const direction = directionField.value;
  const qtyText = useWatch({control, name: 'qty'});
  const {data: qty} = stockMovementFormSchema.shape.qty.safeParse(qtyText);
  const stockError = direction === 'out' && qty ? findStockError(product, qty) : null;

  return (
    <Card>
      <SegmentedControl
        options={[
          {value: 'in', label: t('stock.directions.in'), icon: 'arrow-down'},
          {value: 'out', label: t('stock.directions.out'), icon: 'arrow-up'},
        ]}
        value={direction}
        onChange={directionField.onChange}
      />
      {/* The result is beside the quantity, so that the keyboard never covers it. */}
      <View style={styles.quantityRow}>
        <View style={styles.quantity}>
          <FormField
            control={control}
            name="qty"
            label={t('stock.quantity')}
            error={stockError ? getErrorMessage(t, stockError) : undefined}
            inputMode="numeric"
            autoFocus
            onNext={() => setFocus('note')}
          />
        </View>
        <StockAfter
          stock={qty && !stockError ? calculateStockAfter(product.stock, {direction, qty}) : null}
        />
      </View>
      <FormField
        control={control}
        name="note"
        label={t('common.optionalNote')}
        placeholder={t(`stock.notePlaceholder.${direction}`)}
      />
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  quantityRow: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  quantity: {flex: 1},
  result: {
    minWidth: 116,
    minHeight: 74,
    paddingHorizontal: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.tones.neutral.tint,
  },
  validResult: {backgroundColor: colors.tones.success.tint},
}));
