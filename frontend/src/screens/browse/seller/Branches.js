import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Loaded } from '../../../components/Loaded';
import { Distance } from '../../../components/results/RowParts';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { SheetList } from '../../../components/SheetList';
import { Text } from '../../../components/Text';
import { usePosition } from '../../../hooks/usePosition';
import { useBranchesNearInfiniteQuery } from '../../../services/searchApi';
import { itemsOf } from '../../../utils/pages';

const OTHERS_SHOWN = 3;

function Detail({ icon, text }) {
  if (!text) return null;
  return (
    <Row>
      <Icon name={icon} size={14} tone="muted" />
      <Text variant="small" tone="muted">
        {text}
      </Text>
    </Row>
  );
}

function BranchCard({ branch, onChoose }) {
  return (
    <Card gap="xs" onPress={onChoose && (() => onChoose(branch.id))}>
      <Row spread>
        <Text variant="strong" grow>
          {branch.name}
        </Text>
        {branch.distanceM !== null && <Distance metres={branch.distanceM} />}
        {onChoose && <Icon name="chevron-forward" size={16} tone="muted" />}
      </Row>
      <Detail icon="location-outline" text={branch.address} />
      <Detail icon="time-outline" text={branch.hours} />
    </Card>
  );
}

function OtherBranches({ title, subject, of, onChoose, onShowAll }) {
  const { t } = useTranslation();
  const { origin } = usePosition();
  const query = useBranchesNearInfiniteQuery({ ...of, ...origin });

  return (
    <Section
      title={title}
      action={
        subject.branchCount > OTHERS_SHOWN + 1 && (
          <TextButton
            label={t('browse.allBranches', { count: subject.branchCount })}
            onPress={onShowAll}
          />
        )
      }
    >
      <Loaded query={query} rows={1}>
        {(data) =>
          itemsOf(data)
            .filter((branch) => branch.id !== subject.branch.id)
            .slice(0, OTHERS_SHOWN)
            .map((branch) => <BranchCard key={branch.id} branch={branch} onChoose={onChoose} />)
        }
      </Loaded>
    </Section>
  );
}

/** The branch that a product or business (`subject`) is shown from, then the others by distance. */
export function Branches({ title, othersTitle, subject, ...others }) {
  if (!subject.branch) return null;
  return (
    <>
      <Section title={title} testID="chosen-branch">
        <BranchCard branch={{ ...subject.branch, distanceM: subject.distanceM }} />
      </Section>
      {subject.branchCount > 1 && (
        <OtherBranches title={othersTitle} subject={subject} {...others} />
      )}
    </>
  );
}

/** Every branch by distance. Render it outside any list: on web, a nested FlatList cannot scroll. */
export function AllBranchesSheet({ subject, of, onChoose, onClose }) {
  const { t } = useTranslation();
  const { origin } = usePosition();
  const query = useBranchesNearInfiniteQuery({ ...of, ...origin });

  function chooseBranch(branchId) {
    onClose();
    onChoose(branchId);
  }

  return (
    <Sheet tall title={t('browse.allBranches', { count: subject.branchCount })} onClose={onClose}>
      <SheetList
        query={query}
        renderItem={({ item }) => <BranchCard branch={item} onChoose={chooseBranch} />}
      />
    </Sheet>
  );
}
