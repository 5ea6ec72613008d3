package changes

import "context"

const (
	opInsert = "insert"
	opUpdate = "update"
	opDelete = "delete"
)

type operation struct {
	table string
	op    string
}

// handlers holds every supported change. Each runs in its own savepoint, and an error rejects that change alone.
var handlers = map[operation]func(context.Context, *change) error{
	{"organisations", opUpdate}:    updateOrganisation,
	{"clients", opInsert}:          insertClient,
	{"clients", opUpdate}:          updateClient,
	{"clients", opDelete}:          deleteClient,
	{"client_addresses", opInsert}: insertClientAddress,
	{"client_addresses", opUpdate}: updateClientAddress,
	{"client_addresses", opDelete}: deleteClientAddress,
}
