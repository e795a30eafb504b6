/** Whether the server has said that a thing is deleted or not for this person, so no retry helps. */
export const isGone = (error) =>
  ['not_found', 'forbidden', 'conversation_closed'].includes(error?.code);

/** A query's data. It stays through an outage, but not once the thing is gone. */
export const unlessGone = ({ currentData, error }) => (isGone(error) ? undefined : currentData);
