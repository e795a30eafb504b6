export default {
  title: 'Verification',
  status: {
    none: 'Not verified yet',
    pending: 'Waiting for review',
    verified: 'Verified',
    rejected: 'Rejected: you can apply again',
  },
  explained: {
    pending:
      'A reviewer will check your documents against the name {{name}}. The answer will show here.',
    verified:
      'Buyers see the Verified tag beside {{name}}. If you change the name, it is reviewed again.',
  },
  intro:
    'Once a reviewer has checked these two documents, buyers see the Verified tag beside {{name}}.',
  rejectedFor: 'Your last application was rejected: {{reason}}',
  privacy: 'Only you and Askaround’s reviewers can see these files.',
  documents: {
    registration: {
      title: 'Registration document',
      hint: 'It must show the name of the business.',
    },
    identity: { title: 'Your photo ID', hint: 'A passport, national ID card or driving licence.' },
  },
  usePdf: 'Use a PDF instead',
  removePdf: 'Remove {{name}}',
  tooLarge: 'This PDF is over {{limit}} MB. Choose a smaller one, or use photos.',
  send: 'Send for review',
  replace: 'Send other documents',
  queue: {
    title: 'Reviews',
    tabs: { applications: 'Applications', open: 'Reports', closed: 'Decided' },
    empty: 'Nothing to review',
    emptyText: 'New applications appear here as they arrive, oldest first.',
  },
  review: {
    title: 'Application',
    renamed: 'Renamed',
    files_one: '{{count}} file',
    files_other: '{{count}} files',
    previousName: 'Applied as',
    owner: 'Owner',
    documents: 'Documents',
    noDocuments: 'This business has sent no documents. Reject the application to ask for them.',
    kinds: { registration: 'Registration document', identity: 'Photo ID', unknown: 'Document' },
    page: '{{name}}, {{number}} of {{total}}',
    previousReason: 'The previous application was rejected: {{reason}}',
    open: 'Open {{name}}',
    approve: 'Approve',
    reject: 'Reject',
    rejectTitle: 'Reject {{name}}?',
    reason: 'Reason',
    reasonHint: 'The owner reads this, and can apply again.',
    sendRejection: 'Send rejection',
    outcome: {
      verified: '{{name}} was approved.',
      rejected: '{{name}} was rejected.',
      replaced:
        '{{name}} has changed its name or documents, so a newer application replaces this one.',
    },
  },
};
