import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Fact, Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useReportQuery } from '../../services/moderationApi';
import { unlessGone } from '../../utils/queries';
import { DecisionCard } from './DecisionCard';
import { DecisionSheet } from './DecisionSheet';
import { Evidence } from './Evidence';
import { ReportCard } from './ReportCard';

const ACCOUNT_FIELDS = ['ownerName', 'ownerEmail', 'businessName', 'ownerReportCount'];

function ReportDetails({ report }) {
  const { t } = useTranslation();
  const { note, reporterEmail, decisions } = report;
  return (
    <>
      <ReportCard report={report}>
        <Divider />
        {Boolean(note) && <Text selectable>{note}</Text>}
        <Fact
          label={t('moderation.review.reporter')}
          value={reporterEmail ?? t('moderation.review.deletedAccount')}
        />
      </ReportCard>
      <Evidence report={report} />
      <Section title={t('moderation.review.account')}>
        <Card>
          {ACCOUNT_FIELDS.filter((field) => report[field]).map((field) => (
            <Fact key={field} label={t(`moderation.review.${field}`)} value={report[field]} />
          ))}
        </Card>
      </Section>
      {decisions.length > 0 && (
        <Section title={t('moderation.review.decisions')}>
          {decisions.map((decision) => (
            <DecisionCard key={decision.id} decision={decision} />
          ))}
        </Section>
      )}
    </>
  );
}

export function ReportScreen({ route }) {
  const { t } = useTranslation();
  const query = useReportQuery(route.params.reportId);
  const report = unlessGone(query);
  const [isDeciding, setDeciding] = useState(false);
  return (
    <Screen
      title={t('moderation.review.title')}
      footer={
        report && <Button label={t('moderation.review.decide')} onPress={() => setDeciding(true)} />
      }
    >
      <Loaded query={query}>{() => <ReportDetails report={report} />}</Loaded>
      {report && isDeciding && <DecisionSheet report={report} onClose={() => setDeciding(false)} />}
    </Screen>
  );
}
