import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/form/TextField';
import { Row } from '../../components/Layout';
import { radius } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

/** A number to type or step. `quantity` is what the text now means, or 0 if it means nothing. */
export function QuantityField({ form, quantity, stock }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name: 'quantity' });
  const label = t('orders.quantity');
  const hint = stock !== null && t('orders.checkout.inStock', { stock });

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Row>
        <IconButton
          icon="remove"
          label={t('orders.checkout.fewer')}
          disabled={quantity <= 1}
          onPress={() => onChange(String(quantity - 1))}
          style={styles.step}
        />
        <Input
          ref={ref}
          label={label}
          invalid={Boolean(error)}
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          style={styles.number}
        />
        <IconButton
          icon="add"
          label={t('orders.checkout.more')}
          disabled={quantity >= (stock ?? Infinity)}
          onPress={() => onChange(String(quantity + 1))}
          style={styles.step}
        />
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ tints }) => ({
  step: { width: 48, height: 48, borderRadius: radius.md, backgroundColor: tints.teal.ground },
  number: { width: 112, textAlign: 'center' },
}));
