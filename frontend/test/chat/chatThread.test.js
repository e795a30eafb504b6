import fc from 'fast-check';
import {
  isMissingMessages,
  toBubbles,
  withListedMessage,
  withMessage,
} from '../../src/utils/chatThread';
import { CONVERSATION, createMessage } from './fixtures';

const messageNumber = fc.integer({ min: 1, max: 6 });

/** A thread built from messages that arrived in any order, and then from its row in the list. */
const offlineThread = fc
  .tuple(fc.array(messageNumber), messageNumber)
  .map(([arrivedNumbers, listedNumber]) => {
    const messages = arrivedNumbers.map((number) => createMessage(number, 'Hello'));
    const row = { ...CONVERSATION, lastMessage: createMessage(listedNumber, 'Hello') };
    const thread = withListedMessage(messages.reduce(withMessage, undefined), row, 'me');
    const shownNumbers = toBubbles(thread, [], 'me').map(({ number }) => number);
    return { thread, listedNumber, shownNumbers };
  });

const assertForAllThreads = (assertion) =>
  fc.assert(fc.property(offlineThread, assertion), { seed: 16 });

test('an offline thread shows its row’s message exactly once', () => {
  assertForAllThreads(({ listedNumber, shownNumbers }) => {
    expect(shownNumbers.filter((number) => number === listedNumber)).toHaveLength(1);
  });
});

test('an offline thread is missing messages exactly when a shown one lacks its predecessor', () => {
  assertForAllThreads(({ thread, shownNumbers }) => {
    const hasGap = shownNumbers.some((number) => number > 1 && !shownNumbers.includes(number - 1));
    expect(isMissingMessages(thread)).toBe(hasGap);
  });
});
