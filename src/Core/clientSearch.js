import {
  buildMatcher,
  createSearchIndex,
  isSamePhone,
  normalisePhone,
  normaliseText,
} from './search';

const LETTER_PATTERN = /^\p{L}/u;

/** The document's text starts with the name, so it is also the sort key. */
const getClientDocument = createSearchIndex(client => ({
  texts: [
    client.name.trim(),
    // Sorts "Ann" before "Ann Lee", whatever follows the name.
    ' ',
    client.email,
    client.address,
    ...client.tags,
    ...client.additionalAddresses.flatMap(({ label, address }) => [
      label,
      address,
    ]),
  ],
  phone: client.phone,
}));

/** Orders clients by name, ignoring case and accents. */
export const getClientSortKey = client => getClientDocument(client).text;

/** Splits sortedClients into [{ title, data }] by initial; other initials go last, under "#". */
export const groupClientsByInitial = sortedClients => {
  const sections = new Map();
  const otherClients = [];
  for (const client of sortedClients) {
    const [initial] = LETTER_PATTERN.exec(getClientDocument(client).text) ?? [];
    if (!initial) {
      otherClients.push(client);
    } else if (sections.has(initial)) {
      sections.get(initial).data.push(client);
    } else {
      sections.set(initial, { title: initial.toUpperCase(), data: [client] });
    }
  }
  return [...sections.values(), { title: '#', data: otherClients }];
};

// Keyed by the clients array, so a keystroke reads a flat array and looks nothing up.
const documentsByClients = new WeakMap();

const listClientDocuments = clients => {
  if (!documentsByClients.has(clients)) {
    documentsByClients.set(clients, clients.map(getClientDocument));
  }
  return documentsByClients.get(clients);
};

/** Returns the matches in the immutable sortedClients: names that start with query, then other name matches, then the rest. */
export const searchClients = (sortedClients, query) => {
  const isMatch = buildMatcher(query);
  const namePrefix = normaliseText(query.trim());
  const [prefixMatches, nameMatches, otherMatches] = [[], [], []];

  listClientDocuments(sortedClients).forEach((document, clientIndex) => {
    if (isMatch(document)) {
      const client = sortedClients[clientIndex];
      const index = document.text.indexOf(namePrefix);
      if (index === 0) {
        prefixMatches.push(client);
      } else if (index > 0 && index < client.name.length) {
        nameMatches.push(client);
      } else {
        otherMatches.push(client);
      }
    }
  });
  return prefixMatches.concat(nameMatches, otherMatches);
};

/** Returns { client, field } for a client other than `id` with the same phone or email, or null. */
export const findDuplicateClient = (clients, { id, phone, email }) => {
  const digits = normalisePhone(phone ?? '');
  const lowerEmail = email?.trim().toLowerCase();

  for (const client of clients) {
    if (client.id === id) {
      continue;
    }
    if (digits && isSamePhone(getClientDocument(client).phone, digits)) {
      return { client, field: 'phone' };
    }
    if (lowerEmail && client.email?.toLowerCase() === lowerEmail) {
      return { client, field: 'email' };
    }
  }
  return null;
};
