import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../../components/Layout';
import { ReportButton } from '../../../components/moderation/ReportButton';
import { Avatar } from '../../../components/Pictures';
import { Section } from '../../../components/Section';
import { VerifiedTag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { categoryNames } from '../../../utils/categories';
import { Branches } from './Branches';

/** What a business's page shows above its items. The props are those of Branches. */
export function BusinessOverview(props) {
  const { t } = useTranslation();
  const { business } = props;
  return (
    <Stack gap="lg">
      <Row gap="md">
        <Avatar name={business.name} url={business.logoUrl} size={64} />
        <Stack gap="xs" grow>
          <Row wrap>
            <Text variant="strong">{categoryNames(t, business.categories)}</Text>
            {business.verified && <VerifiedTag />}
          </Row>
          {Boolean(business.description) && <Text tone="muted">{business.description}</Text>}
        </Stack>
      </Row>
      <Branches
        title={t('browse.business.branch')}
        othersTitle={t('browse.business.otherBranches')}
        {...props}
      />
      {!business.isOwn && <ReportButton subject="business" id={business.id} />}
      <Section title={t('browse.business.items')} />
    </Stack>
  );
}
