import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../Card';
import { RaisedTag, RequestTag } from '../demand/Tags';
import { Row, Stack } from '../Layout';
import { CategoryTile } from '../Pictures';
import { Text } from '../Text';

/** One of the buyer's requests in a list. A `compact` one has one line of text and no picture. */
export function RequestSummary({ request, compact, style }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { id, category, photos, status } = request;
  return (
    <Card onPress={() => navigation.navigate('Request', { requestId: id })} style={style}>
      <Row gap="md">
        {!compact && <CategoryTile category={category} url={photos[0]} isPrivate size={48} />}
        <Stack gap="sm" grow>
          <Text variant="strong" lines={compact ? 1 : 2}>
            {request.text}
          </Text>
          <Row spread wrap>
            <Row gap="xs">
              <RequestTag request={request} />
              {request.raised && !compact && <RaisedTag />}
            </Row>
            <Text variant="small" tone="muted">
              {status === 'open' ? format.left(request.expiresAt) : format.ago(request.createdAt)}
            </Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
