export default {
  reasons: {
    scam: 'Scam or fraud',
    illegal: 'Illegal or dangerous',
    abuse: 'Offensive or abusive',
    spam: 'Spam',
    other: 'Something else',
  },
  report: {
    title: {
      product: 'Report this product',
      business: 'Report this business',
      request: 'Report this request',
      conversation: 'Report this chat',
    },
    reason: 'What is wrong?',
    note: 'Details',
    privacy: 'Only Askaround’s reviewers see who sent a report.',
    chatPrivacy:
      'Askaround’s reviewers will read the latest messages of this chat. The other person is not told who reported it.',
    send: 'Send report',
    sent: 'Thank you. A reviewer will look at your report.',
  },
};
