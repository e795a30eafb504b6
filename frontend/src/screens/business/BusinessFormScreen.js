import { businessSchema } from '@askaround/common/schemas/catalogue';
import { mediaUrl } from '@askaround/common/schemas/fields';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { OwnerGate } from '../../components/business/OwnerGate';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { PhotosField } from '../../components/form/PhotosField';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveBusinessMutation } from '../../services/businessApi';
import { useBusinessNearQuery } from '../../services/searchApi';
import { switchedTo } from '../../store/sessionSlice';
import { categoryOptions } from '../../utils/categories';
import { useBusinessChangeWarning } from './useChangeWarnings';

const NEW_BUSINESS = { name: '', categories: [], description: '' };
const schema = businessSchema.omit({ logoUrl: true }).extend({ logo: mediaUrl.array() });

const toRequestBody = ({ logo, ...fields }) => ({
  ...fields,
  ...(logo && { logoUrl: logo[0] ?? null }),
});

function BusinessForm({ title, business = NEW_BUSINESS }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [save] = useSaveBusinessMutation();
  const confirmChange = useBusinessChangeWarning(business);
  const { id, name, categories, description, logoUrl, verification } = business;

  function openFirstBranchForm({ id: businessId }) {
    if (!navigation.isFocused()) return;
    dispatch(switchedTo(businessId));
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', params: { screen: 'Products' } },
        { name: 'BranchForm', params: { businessId } },
      ],
    });
  }

  async function createBusiness(values) {
    openFirstBranchForm(await save(toRequestBody(values)).unwrap());
  }

  async function updateBusiness(values, editedValues) {
    if (!(await confirmChange(values))) return;
    await save({ id, ...toRequestBody(editedValues) }).unwrap();
    if (navigation.isFocused()) navigation.goBack();
  }

  const form = useSchemaForm({
    schema,
    defaultValues: { name, categories, description, logo: logoUrl ? [logoUrl] : [] },
    onSubmit: id ? updateBusiness : createBusiness,
    onAlreadyDone: openFirstBranchForm,
  });

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={!id && t('business.step', { step: 1 })}
      submitLabel={t(id ? 'common.save' : 'business.form.create')}
    >
      <TextField
        form={form}
        name="name"
        label={t('business.form.name')}
        hint={['pending', 'verified'].includes(verification) && t('business.form.renameHint')}
        autoCapitalize="words"
      />
      <ChoiceField
        form={form}
        name="categories"
        label={t('business.form.categories')}
        hint={t('business.form.categoriesHint')}
        options={categoryOptions(t)}
      />
      <TextField
        form={form}
        name="description"
        label={t('business.description')}
        optional
        multiline
      />
      <PhotosField
        form={form}
        name="logo"
        purpose="listing"
        max={1}
        label={t('business.form.logo')}
        optional
      />
    </FormScreen>
  );
}

export function BusinessFormScreen({ route }) {
  const { t } = useTranslation();
  const businessId = route.params?.businessId;
  const query = useBusinessNearQuery({ businessId }, { skip: !businessId });
  const title = t(businessId ? 'business.manage.details' : 'business.form.new');
  return (
    <OwnerGate title={title} queries={[query]}>
      {(business) => <BusinessForm title={title} business={business} />}
    </OwnerGate>
  );
}
