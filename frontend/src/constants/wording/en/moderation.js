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
      'Askaround’s reviewers will read the latest messages of this chat. The other person hears of it only if a reviewer acts.',
    send: 'Send report',
    sent: 'Thank you. A reviewer will look at your report.',
  },
  subjects: { product: 'Product', business: 'Business', request: 'Request', conversation: 'Chat' },
  queue: {
    open: {
      empty: 'No reports waiting',
      emptyText: 'New reports appear here as they arrive, oldest first.',
    },
    closed: {
      empty: 'Nothing decided yet',
      emptyText:
        'Decided reports stay here, where you can show something again or restore an account.',
    },
  },
  review: {
    title: 'Report',
    hidden: 'Hidden',
    reporter: 'Reporter',
    deletedAccount: 'Deleted account',
    evidence: 'When it was reported',
    noEvidence: 'There is no other text, and no photo.',
    viewNow: 'See it now',
    account: 'Reported account',
    ownerName: 'Name',
    ownerEmail: 'Email',
    businessName: 'Business',
    ownerReportCount: 'Reports so far',
    decisions: 'Decisions on this account',
    decide: 'Decide',
    reason: 'Reason',
    ownerReason: 'The reported person reads this. Don’t name the reporter.',
    internalReason: 'Only reviewers read this.',
  },
  actions: {
    dismiss: {
      label: 'Dismiss the report',
      effect: 'Nothing changes, and nobody is told.',
      done: 'Report dismissed',
    },
    hide: {
      label: 'Hide it',
      effect: {
        product: 'Buyers can no longer find, open or order this product.',
        business: 'Buyers can no longer find this business or its products.',
        request: 'The request is cancelled and its offers are declined. This can’t be undone.',
        conversation: 'The chat is closed for both people.',
      },
      done: 'Hidden by staff',
    },
    unhide: {
      label: 'Show it again',
      effect: 'Undoes the decision to hide it.',
      done: 'Shown again',
    },
    suspend: {
      label: 'Suspend the account',
      effect:
        'They can’t use Askaround. Their businesses are hidden, and their requests and offers end.',
      done: 'Account suspended',
    },
    restore: {
      label: 'Restore the account',
      effect: 'They can use Askaround again. Whatever was hidden separately stays hidden.',
      done: 'Account restored',
    },
  },
  notices: {
    title: 'Staff decisions',
    empty: 'No decisions about you',
    emptyText: 'If Askaround’s staff hide something of yours, the reason shows here.',
  },
};
