package mail_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/mail"
	"tallyvan/internal/mail/mailtest"
)

type queueFixture struct {
	db           *database.DB
	organisation *dbtest.Organisation
	server       *mailtest.Server
	sender       *mail.Sender
	mailID       uuid.UUID
}

func enqueueMessage(t *testing.T) queueFixture {
	db := dbtest.CreateIsolatedDB(t)
	organisation := dbtest.CreateOrganisation(t, db)
	server := mailtest.NewServer(t)
	sender, err := mail.NewSender(server.GetConfig())
	require.NoError(t, err)
	require.NoError(t, db.Write(t.Context(), organisation.Owner.Principal, func(tx *database.Tx) error {
		return mail.Enqueue(t.Context(), tx, mail.Message{To: recipient, Subject: "Reset your password"})
	}))
	mailID := dbtest.QueryValue[uuid.UUID](organisation, "SELECT (args ->> 'mailId')::uuid FROM river_job")
	return queueFixture{db, organisation, server, sender, mailID}
}

func TestQueuedMessageIsKeptThroughAnOutageAndSentOnce(t *testing.T) {
	fixture := enqueueMessage(t)
	fixture.server.Stop()
	require.Error(t, fixture.sender.SendQueued(t.Context(), fixture.db, fixture.mailID, false))
	fixture.server.Start()

	for range 2 {
		require.NoError(t, fixture.sender.SendQueued(t.Context(), fixture.db, fixture.mailID, false))
	}

	assert.Len(t, fixture.server.ListMessages(recipient), 1)
}

func TestQueuedMessageIsDeletedAfterTheLastAttempt(t *testing.T) {
	fixture := enqueueMessage(t)
	fixture.server.Stop()

	require.Error(t, fixture.sender.SendQueued(t.Context(), fixture.db, fixture.mailID, true))

	assert.Zero(t, dbtest.QueryValue[int](fixture.organisation, "SELECT count(*) FROM mails"))
}

func TestMemberCannotReadQueuedMessages(t *testing.T) {
	fixture := enqueueMessage(t)

	err := fixture.db.Read(t.Context(), fixture.organisation.Owner.Principal, func(tx *database.Tx) error {
		_, err := tx.GetMail(t.Context(), fixture.mailID)
		return err
	})

	assert.ErrorContains(t, err, "permission denied")
}
