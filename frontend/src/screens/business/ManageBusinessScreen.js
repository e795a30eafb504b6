import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { OwnerGate } from '../../components/business/OwnerGate';
import { Menu, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';
import { useBusinessNearQuery } from '../../services/searchApi';
import { switchedTo } from '../../store/sessionSlice';
import { categoryNames } from '../../utils/categories';
import { BusinessCard } from './BusinessCard';
import { DeleteBusinessSheet } from './DeleteBusinessSheet';
import { StaffNotice } from './StaffNotice';

export function ManageBusinessScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { businessId } = route.params;
  const query = useBusinessNearQuery({ businessId });
  const [isDeleting, setDeleting] = useState(false);
  const title = t('business.manage.title');
  const open = (screen) => () => navigation.navigate(screen, { businessId });

  function openProducts() {
    dispatch(switchedTo(businessId));
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Products' } }] });
  }

  return (
    <OwnerGate title={title} queries={[query]}>
      {(business) => (
        <Screen title={title}>
          <BusinessCard business={business} />
          {business.hiddenByStaff && (
            <StaffNotice subject="business" reason={business.hiddenReason} />
          )}
          <Menu>
            <MenuRow
              icon="create-outline"
              title={t('business.manage.details')}
              detail={categoryNames(t, business.categories)}
              onPress={open('BusinessForm')}
            />
            <MenuRow
              icon="location-outline"
              title={t('business.branches.title')}
              detail={t('business.manage.branchesDetail')}
              onPress={open('Branches')}
            />
            <MenuRow
              icon="pricetags-outline"
              title={t('common.tabs.Products')}
              detail={t('business.manage.productsDetail')}
              onPress={openProducts}
            />
            <MenuRow
              icon="shield-checkmark-outline"
              title={t('verification.title')}
              detail={t(`verification.status.${business.verification}`)}
              onPress={open('Verification')}
            />
            <MenuRow
              icon="bicycle-outline"
              title={t('business.manage.couriers')}
              detail={t('business.manage.couriersDetail')}
              onPress={open('Couriers')}
            />
          </Menu>
          <Menu>
            <MenuRow
              icon="eye-outline"
              title={t('business.manage.preview')}
              onPress={open('Business')}
            />
            <MenuRow
              icon="trash-outline"
              tone="danger"
              title={t('business.erasure.open')}
              arrow={false}
              onPress={() => setDeleting(true)}
            />
          </Menu>
          {isDeleting && (
            <DeleteBusinessSheet business={business} onClose={() => setDeleting(false)} />
          )}
        </Screen>
      )}
    </OwnerGate>
  );
}
