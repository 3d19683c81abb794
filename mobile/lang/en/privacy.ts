export const privacy = {
  title: 'Privacy',
  controller: 'Who is responsible',
  noOperator: 'The operator of this server has not given contact details. If you run Mietfluss on your own computer, that is you, and your data stays there.',
  handling: 'How your data is handled',
  topics: {
    stored: {
      title: 'What we store',
      text: 'Your e-mail address and settings; the properties and contracts that you enter; and the balances and transactions of the accounts that you connect or import, with the names and IBANs of those who pay you or whom you pay.',
    },
    purpose: {
      title: 'What it is for',
      text: 'Only to show your cash flow, check your rent and send the alerts that you choose (Art. 6(1)(b) GDPR). Transactions are sorted by fixed rules on our server, and you can correct every result.',
    },
    bank: {
      title: 'Access to your bank',
      text: 'Read-only, under PSD2, for at most %{days} days at a time. We never see your bank password or PIN. Removing a connection under Accounts withdraws your consent.',
    },
    others: {
      title: 'Who else is involved',
      text: 'There is no tracking, analytics or advertising. E-mails pass through the operator’s mail server. Apple or Google learn that you use Mietfluss only if you sign in with them.',
    },
    security: {
      title: 'How it is protected',
      text: 'Data is encrypted in transit, bank consents are stored encrypted, and your password only as a hash. This device keeps a copy for offline use until you sign out.',
    },
    retention: {
      title: 'How long it is kept',
      text: 'Until you delete your account, which takes effect at once. If a bank cannot be reached then, we keep only what revoking its consent needs, for at most 30 days.',
    },
    rights: {
      title: 'Your rights',
      text: 'You have the right to access, rectification, erasure, restriction, portability and objection (Art. 15–21 GDPR), and may complain to a supervisory authority. Export and deletion are in Settings.',
    },
  },
}
