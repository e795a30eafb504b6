import { profileSchema } from '@askaround/common/schemas/accounts';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMe } from '../../hooks/useSession';
import { useUpdateProfileMutation } from '../../services/accountApi';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, phone } = useMe();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { name, phone: phone ?? '' },
    async onSubmit(values) {
      await updateProfile(values).unwrap();
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('account.editProfile')}>
      <TextField
        form={form}
        name="name"
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="phone"
        optional
        label={t('account.phone')}
        hint={t('account.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </FormScreen>
  );
}
