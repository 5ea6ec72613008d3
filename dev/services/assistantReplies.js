const MAX_LIST_LENGTH = 5;
const DEFAULT_PRICES = [
  { description: 'Labor', unitPrice: '95' },
  { description: 'Service call', unitPrice: '79' },
];

/** Returns `kind => records` for the JSON lines of the server's system message. */
const parseRecords = systemContent => {
  const records = systemContent
    .split('\n')
    .filter(line => line.startsWith('{'))
    .map(line => JSON.parse(line));
  return kind => records.map(record => record[kind]).filter(Boolean);
};

const getFirstName = (record, defaultName) =>
  record?.name.split(' ')[0] ?? defaultName;

const formatList = (heading, lines, emptyText) =>
  lines.length > 0
    ? [
        heading,
        ...lines.slice(0, MAX_LIST_LENGTH).map(line => `• ${line}`),
      ].join('\n')
    : emptyText;

const buildClientMessage = (listRecords, body) =>
  `Hi ${getFirstName(listRecords('client')[0], 'there')}, ${body} ${getFirstName(listRecords('worker')[0], 'Your technician')}, ${listRecords('business')[0]?.name ?? 'Tallyvan'}`;

const draftFollowUp = listRecords => {
  const [job] = listRecords('job');
  const subject = job ? ` for "${job.title}"` : '';
  return buildClientMessage(
    listRecords,
    `thanks for having us out${subject}. If anything doesn't seem right, call us and we'll come straight back.`,
  );
};

const draftReminder = listRecords => {
  const [invoice] = [
    ...listRecords('invoice'),
    ...listRecords('unpaidInvoice'),
  ];
  return invoice?.balance
    ? buildClientMessage(
        listRecords,
        `a friendly reminder that ${invoice.balance} is still open on invoice ${invoice.number}. Please let us know if you have any questions.`,
      )
    : 'Nothing is unpaid, so no reminder is needed.';
};

const suggestLineItems = listRecords => {
  const usedDescriptions = listRecords('lineItem').map(
    line => line.description,
  );
  const prices = listRecords('price').filter(
    price => !usedDescriptions.includes(price.description),
  );
  return (prices.length > 0 ? prices : DEFAULT_PRICES)
    .slice(0, 3)
    .map(price => `${price.description} | 1 | ${price.unitPrice}`)
    .join('\n');
};

const summariseNotes = listRecords =>
  formatList(
    'From the notes:',
    listRecords('note').map(note => note.text),
    'There are no notes yet.',
  );

const summariseHistory = listRecords =>
  formatList(
    'Recent and upcoming visits:',
    listRecords('job').map(
      job => `${job.title}, ${job.time.split(/ \d{4} /)[0]} (${job.status})`,
    ),
    'This client has no jobs yet.',
  );

const summariseDay = listRecords =>
  formatList(
    "Today's jobs:",
    listRecords('todayJob').map(
      job => `${job.time.split(/ \d{4} /)[1]}: ${job.title}, ${job.client}`,
    ),
    'Nothing is booked today.',
  );

const listUnpaid = listRecords =>
  formatList(
    `${listRecords('unpaidTotal')[0]?.balance ?? listRecords('client')[0]?.unpaidBalance} is unpaid. The oldest:`,
    listRecords('unpaidInvoice').map(
      invoice => `${invoice.client}, ${invoice.balance} (${invoice.number})`,
    ),
    'Nothing is unpaid.',
  );

const REPLY_BUILDERS = [
  [/line items/i, suggestLineItems],
  [/reminder/i, draftReminder],
  [/draft|message/i, draftFollowUp],
  [/notes/i, summariseNotes],
  [/history/i, summariseHistory],
  [/unpaid|owe/i, listUnpaid],
  [/day/i, summariseDay],
];

export const buildCannedReply = (systemContent, question) => {
  const [, buildReply] =
    REPLY_BUILDERS.find(([pattern]) => pattern.test(question)) ?? [];
  return buildReply
    ? buildReply(parseRecords(systemContent))
    : 'This development server answers with canned text. Try one of the suggested prompts.';
};
