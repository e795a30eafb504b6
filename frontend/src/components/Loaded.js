import { FailedState } from './EmptyState';
import { ErrorNotice } from './Notice';
import { Skeleton } from './Skeleton';

/** Draws `children(data)` once a query has data, and its loading and error states until then. */
export function Loaded({ query, rows = 3, children }) {
  const { currentData, isFetching, refetch } = query;
  const error = isFetching ? undefined : query.error;
  // What was loaded stays through an outage, but not once the server says that it is gone.
  if (error && !(currentData && error.canRetry))
    return <FailedState error={error} retry={refetch} />;
  if (!currentData) return <Skeleton rows={rows} />;
  return (
    <>
      <ErrorNotice error={error} retry={refetch} />
      {children(currentData)}
    </>
  );
}
