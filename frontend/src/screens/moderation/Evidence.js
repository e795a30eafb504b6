import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { Picture } from '../../components/Pictures';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { radius } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../hooks/useTheme';

const ROUTE_BY_SUBJECT = {
  product: (productId) => ['Product', { productId }],
  business: (businessId) => ['Business', { businessId }],
};

function Photo({ url, number = 1 }) {
  const { t } = useTranslation();
  const label = t('common.photos.photo', { number });
  return (
    <Picture isPrivate url={url} label={label} contentFit="contain" style={useStyles().photo} />
  );
}

function Message({ message: { fromReporter, body, photoUrl, sentAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="none">
      <Text variant="tag" tone={fromReporter ? 'muted' : 'danger'}>
        {t(`moderation.review.${fromReporter ? 'reporter' : 'account'}`)} ·{' '}
        {format.dateTime(sentAt)}
      </Text>
      {Boolean(body) && <Text selectable>{body}</Text>}
      {Boolean(photoUrl) && <Photo url={photoUrl} />}
    </Stack>
  );
}

/** The subject as it was when reported, with a link to it as it is now. */
export function Evidence({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subject, subjectId, description, messages, hidden, suspended } = report;
  const photoUrls = subject === 'conversation' ? [] : report.photoUrls;
  const isEmpty = !description && photoUrls.length === 0 && messages.length === 0;
  const route = !hidden && !suspended && ROUTE_BY_SUBJECT[subject]?.(subjectId);
  const link = route && (
    <TextButton
      label={t('moderation.review.viewNow')}
      onPress={() => navigation.navigate(...route)}
    />
  );
  return (
    <Section title={t('moderation.review.evidence')} action={link}>
      <Card gap="md">
        {isEmpty && <Text tone="muted">{t('moderation.review.noEvidence')}</Text>}
        {Boolean(description) && <Text selectable>{description}</Text>}
        {photoUrls.map((url, index) => (
          <Photo key={url} url={url} number={index + 1} />
        ))}
        {messages.map((message) => (
          <Message key={message.id} message={message} />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ tints }) => ({
  photo: { aspectRatio: 4 / 3, borderRadius: radius.sm, backgroundColor: tints.grey.ground },
}));
