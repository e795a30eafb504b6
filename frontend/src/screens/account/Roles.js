import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Menu, MenuRow } from '../../components/Menu';
import { ErrorNotice } from '../../components/Notice';
import { UnreadTag } from '../../components/notifications/UnreadTag';
import { Section } from '../../components/Section';
import { useBusinessId } from '../../hooks/useSession';
import { useUnreadNotifications } from '../../hooks/useUnreadNotifications';
import { useMyBusinessesQuery } from '../../services/businessApi';
import { switchedTo } from '../../store/sessionSlice';

function Role({ businessId, ...row }) {
  const dispatch = useDispatch();
  const isChosen = useBusinessId() === businessId;
  const unread = useUnreadNotifications();
  return (
    <MenuRow
      {...row}
      role="radio"
      aria-checked={isChosen}
      arrow={false}
      end={
        <>
          <UnreadTag count={businessId ? unread.businesses[businessId] : unread.buyer} />
          <Icon
            name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
            size={22}
            tone={isChosen ? 'accent' : 'outline'}
          />
        </>
      }
      onPress={() => dispatch(switchedTo(businessId))}
    />
  );
}

/** Switches the app between buying and selling as one of the person's businesses. */
export function Roles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const businessId = useBusinessId();
  const { data, error, refetch } = useMyBusinessesQuery();
  return (
    <Section title={t('account.useAs')}>
      <Menu>
        <Role businessId={null} icon="person-outline" title={t('common.buyer')} />
        {data?.items.map(({ id, name }) => (
          <Role key={id} businessId={id} icon="storefront-outline" title={name} />
        ))}
        {businessId && (
          <MenuRow
            icon="briefcase-outline"
            title={t('account.manageBusiness')}
            onPress={() => navigation.navigate('ManageBusiness', { businessId })}
          />
        )}
        <MenuRow
          icon="add-circle-outline"
          title={t('account.addBusiness')}
          onPress={() => navigation.navigate('BusinessForm')}
        />
      </Menu>
      <ErrorNotice error={error} retry={refetch} />
    </Section>
  );
}
