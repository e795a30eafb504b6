import { useNavigation } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useHasPassed } from '../../hooks/useDeadline';
import { useRequestWithExpiry } from '../../hooks/useExpiry';
import { useTimeAgo } from '../../hooks/useTimeAgo';
import { api } from '../../services/api';
import { Card } from '../Card';
import { RaisedTag, RequestTag } from '../demand/Tags';
import { TimeLeft } from '../demand/TimeLeft';
import { Row, Stack } from '../Layout';
import { CategoryTile } from '../Pictures';
import { Text } from '../Text';

/** One of the buyer's requests in a list. A `compact` one has one line of text and no picture. */
export const RequestSummary = memo(function RequestSummary({
  request: loadedRequest,
  compact,
  style,
}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const request = useRequestWithExpiry(loadedRequest);
  const { id, category, photos, status } = request;
  const isOfferCountStale = useHasPassed(request.offerCountValidUntil);
  const age = useTimeAgo(request.createdAt);

  useEffect(() => {
    if (isOfferCountStale) dispatch(api.util.invalidateTags(['Request']));
  }, [isOfferCountStale, dispatch]);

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
            {status === 'open' ? (
              <TimeLeft deadline={request.expiresAt} />
            ) : (
              <Text variant="small" tone="muted">
                {age}
              </Text>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
});
