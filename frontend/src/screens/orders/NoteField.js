import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';

/** The buyer's delivery address or note. */
export function NoteField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="note"
      label={t('orders.note')}
      hint={t('orders.checkout.noteHint')}
      multiline
      autoComplete="street-address"
      {...props}
    />
  );
}
