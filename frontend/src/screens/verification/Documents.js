import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Picture } from '../../components/Pictures';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { radius } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { makeStyles } from '../../hooks/useTheme';
import { useLazyDocumentLinkQuery } from '../../services/verificationApi';
import { PDF } from './DocumentField';

/** "Photo ID", or "Photo ID, 2 of 2". An application from release 1.0.0 has no `kind`s. */
function getFileName(t, file, documents) {
  const name = t(`verification.review.kinds.${file.kind ?? 'unknown'}`);
  const pages = documents.filter(({ kind }) => kind === file.kind);
  if (pages.length === 1) return name;
  return t('verification.review.page', {
    name,
    number: pages.indexOf(file) + 1,
    total: pages.length,
  });
}

/** Opens in the device's own viewer, which can zoom and read PDFs. */
function Document({ url, contentType, name }) {
  const { t } = useTranslation();
  const { server } = useServices();
  const styles = useStyles();
  const [fetchLink] = useLazyDocumentLinkQuery();
  const opening = useAction(async () => {
    const link = await fetchLink(url).unwrap();
    await Linking.openURL(server.url + link.url);
  });
  const isPdf = contentType === PDF;
  return (
    <>
      <Card gap="md" label={t('verification.review.open', { name })} onPress={() => opening.run()}>
        <Row>
          <Icon name={isPdf ? 'document-text-outline' : 'image-outline'} tone="accent" />
          <Text variant="strong" grow>
            {name}
          </Text>
          <Icon name="open-outline" size={18} tone="muted" />
        </Row>
        {!isPdf && (
          <Picture isPrivate url={url} label={name} contentFit="contain" style={styles.page} />
        )}
      </Card>
      <ErrorNotice {...opening} />
    </>
  );
}

export function Documents({ documents }) {
  const { t } = useTranslation();
  return (
    <Section title={t('verification.review.documents')}>
      {documents.map((file) => (
        <Document key={file.url} {...file} name={getFileName(t, file, documents)} />
      ))}
      {documents.length === 0 && <Text tone="muted">{t('verification.review.noDocuments')}</Text>}
    </Section>
  );
}

const useStyles = makeStyles(({ tints }) => ({
  page: { aspectRatio: 4 / 3, borderRadius: radius.sm, backgroundColor: tints.grey.ground },
}));
