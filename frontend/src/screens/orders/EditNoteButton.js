import { orderNoteSchema } from '@askaround/common/schemas/orders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import { SubmitButton } from '../../components/form/FormScreen';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUpdateOrderNoteMutation } from '../../services/ordersApi';
import { NoteField } from './NoteField';

/** Lets the buyer add or change the address. Typed text is kept when the sheet is dismissed. */
export function EditNoteButton({ order }) {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const [updateNote] = useUpdateOrderNoteMutation();
  const form = useSchemaForm({
    schema: orderNoteSchema,
    values: { note: order.note },
    async onSubmit({ note }) {
      await updateNote({ orderId: order.id, note }).unwrap();
      setEditing(false);
    },
  });
  const label = t(order.note ? 'orders.editNote' : 'orders.addNote');

  return (
    <Row>
      <TextButton icon="create-outline" label={label} onPress={() => setEditing(true)} />
      {isEditing && (
        <Sheet
          title={label}
          onClose={() => setEditing(false)}
          footer={<SubmitButton form={form} label={t('common.save')} />}
        >
          <NoteField form={form} />
        </Sheet>
      )}
    </Row>
  );
}
