package importer

import (
	"cmp"
	"slices"
	"strings"
)

// getNameKey ignores case, accents, punctuation and word order, so "Sauvé, Émile" equals "Emile Sauve".
func getNameKey(name string) string {
	words := splitWords(name)
	slices.Sort(words)
	return cmp.Or(strings.Join(words, " "), name)
}

// listContactKeys returns one key for each phone, email and address of client, joined with its name. Two clients are
// the same when they share a key: a name alone may be a namesake, and a phone alone a spouse or a property manager.
func listContactKeys(client Client, country string) []string {
	prefix := getNameKey(client.Name) + "\x00"
	var keys []string
	if client.Phone != "" {
		keys = append(keys, prefix+getPhoneKey(client.Phone, country))
	}
	if client.Email != "" {
		keys = append(keys, prefix+strings.ToLower(client.Email))
	}
	for _, address := range client.Addresses {
		if address.Text != "" {
			keys = append(keys, prefix+normaliseText(address.Text))
		}
	}
	return keys
}

// clientIndex finds the position of a client by its contact keys, or by name when it has none.
// Contact keys are slow to compute, so it computes them only for a name that is looked up again.
type clientIndex struct {
	country string
	// clients is the indexed list, which may grow.
	clients          *[]Client
	positions        map[string]int
	pendingByNameKey map[string][]int
}

func newClientIndex(clients *[]Client, country string) clientIndex {
	return clientIndex{country: country, clients: clients, positions: map[string]int{}, pendingByNameKey: map[string][]int{}}
}

func (index clientIndex) addClient(position int) {
	nameKey := getNameKey((*index.clients)[position].Name)
	index.positions[nameKey] = position
	index.pendingByNameKey[nameKey] = append(index.pendingByNameKey[nameKey], position)
}

func (index clientIndex) findClient(client Client) (position int, isFound bool) {
	nameKey := getNameKey(client.Name)
	if position, isFound = index.positions[nameKey]; !isFound {
		return 0, false
	}
	keys := listContactKeys(client, index.country)
	if len(keys) == 0 {
		return position, true
	}
	for _, pendingPosition := range index.pendingByNameKey[nameKey] {
		for _, key := range listContactKeys((*index.clients)[pendingPosition], index.country) {
			index.positions[key] = pendingPosition
		}
	}
	delete(index.pendingByNameKey, nameKey)
	for _, key := range keys {
		if position, isFound = index.positions[key]; isFound {
			return position, true
		}
	}
	return 0, false
}

// mergeClients adds what a later row says about a client to what its earlier rows said.
func mergeClients(client, other Client, country string) Client {
	var phones, emails []string
	for _, phone := range slices.Concat([]string{client.Phone}, client.otherPhones, []string{other.Phone}, other.otherPhones) {
		phones = appendPhone(phones, phone, country)
	}
	for _, email := range slices.Concat([]string{client.Email}, client.otherEmails, []string{other.Email}, other.otherEmails) {
		emails = appendEmail(emails, email)
	}
	client.Phone, client.otherPhones = splitFirst(phones)
	client.Email, client.otherEmails = splitFirst(emails)
	for _, address := range other.Addresses {
		client.Addresses = mergeAddress(client.Addresses, address)
	}
	client.Tags = appendUnique(slices.Clone(client.Tags), other.Tags...)
	client.Notes = mergeNotes(client.Notes, other.Notes)
	client.IsArchived = client.IsArchived && other.IsArchived
	client.IsTaxExempt = client.IsTaxExempt || other.IsTaxExempt
	return client
}

func mergeNotes(notes, otherNotes string) string {
	if strings.Contains(notes, otherNotes) {
		return notes
	}
	return joinNonEmpty("\n", notes, otherNotes)
}
