import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useBusinessId } from '../../hooks/useSession';
import { useOwnProductsInfiniteQuery } from '../../services/businessApi';
import { useBusinessNearQuery } from '../../services/searchApi';
import { BusinessCard } from './BusinessCard';
import { FindBox, SHORT_LIST } from './FindBox';
import { ProductRow } from './ProductRow';
import { SoldOutSheet } from './SoldOutSheet';
import { StaffNotice } from './StaffNotice';

const VISIBLE_ROW_COUNT = 4;

function Overview({ business, show, onShow, ...find }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen, { businessId: business.id });
  return (
    <>
      <BusinessCard
        business={business}
        label={t('business.manage.open', { name: business.name })}
        onPress={open('ManageBusiness')}
      />
      {business.hiddenByStaff && <StaffNotice subject="business" reason={business.hiddenReason} />}
      {business.branchCount === 0 && (
        <Notice
          tint="gold"
          icon="location-outline"
          text={t('business.branches.needed')}
          action={{ label: t('business.branches.addFirst'), onPress: open('BranchForm') }}
        />
      )}
      <FindBox label={t('business.products.find')} total={business.productCount} {...find} />
      {(business.productCount > SHORT_LIST || show !== 'all') && (
        <ChipGroup
          label={t('business.products.show')}
          options={['all', 'boosted'].map((value) => ({
            value,
            label: t(`business.products.${value}`),
          }))}
          value={show}
          onChange={onShow}
        />
      )}
    </>
  );
}

function ProductList({ businessId, onAdd, onEditSoldOut }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [show, setShow] = useState('all');
  const { currentData: business, refetch: refetchBusiness } = useBusinessNearQuery({ businessId });
  const products = useOwnProductsInfiniteQuery({ businessId, q, show });
  const refetch = () => Promise.all([refetchBusiness(), products.refetch()]);
  return (
    <PagedList
      query={{ ...products, refetch }}
      header={
        business && (
          <Overview business={business} show={show} onShow={setShow} words={q} onFind={setQ} />
        )
      }
      renderItem={({ item }) => <ProductRow product={item} onEditSoldOut={onEditSoldOut} />}
      initialNumToRender={VISIBLE_ROW_COUNT}
      empty={
        q || show === 'boosted' ? (
          <EmptyState
            icon="search"
            title={q ? t('business.noMatch', { words: q }) : t('business.products.noBoosts')}
          />
        ) : (
          <EmptyState
            icon="pricetags"
            title={t('business.products.empty')}
            text={t('business.products.emptyText')}
          >
            <Button icon="add" label={t('business.products.addFirst')} onPress={onAdd} />
          </EmptyState>
        )
      }
    />
  );
}

export function ProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const businessId = useBusinessId();
  const [soldOutProduct, setSoldOutProduct] = useState(null);
  const addProduct = () => navigation.navigate('ProductForm', { businessId });
  return (
    <Screen
      title={t('common.tabs.Products')}
      scroll={false}
      action={
        <IconButton
          icon="add-circle"
          size={34}
          tone="onBrand"
          label={t('business.products.add')}
          onPress={addProduct}
        />
      }
    >
      <ProductList
        key={businessId}
        businessId={businessId}
        onAdd={addProduct}
        onEditSoldOut={setSoldOutProduct}
      />
      {soldOutProduct && (
        <SoldOutSheet product={soldOutProduct} onClose={() => setSoldOutProduct(null)} />
      )}
    </Screen>
  );
}
