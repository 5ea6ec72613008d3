package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/auth"
	"tallyvan/internal/database"
	"tallyvan/internal/organisation"
)

func runMigrate(ctx context.Context, call *invocation) error {
	if err := call.parseFlags(0); err != nil {
		return err
	}
	return call.useDatabase(ctx, func(db *database.DB) error { return db.Migrate(ctx) })
}

func runCreateOrganisation(ctx context.Context, call *invocation) error {
	var input organisation.Input
	call.flags.StringVar(&input.Name, "name", "", "business name")
	call.flags.StringVar(&input.Currency, "currency", "", "ISO 4217 code, such as USD")
	call.flags.StringVar(&input.Timezone, "timezone", "", "IANA time zone, such as America/Chicago")
	call.flags.StringVar(&input.Country, "country", "US", "ISO 3166-1 alpha-2 code")
	if err := call.parseFlags(0, "name", "currency", "timezone"); err != nil {
		return err
	}
	return call.useDatabase(ctx, func(db *database.DB) error {
		var id uuid.UUID
		err := db.RunAcrossOrganisations(ctx, func(tx *database.Tx) (err error) {
			id, err = organisation.Create(ctx, tx, input)
			return err
		})
		if err == nil {
			fmt.Fprintln(call.stdout, id)
		}
		return err
	})
}

func runCreateMember(ctx context.Context, call *invocation) error {
	var input organisation.MemberInput
	organisationFlag := call.flags.String("organisation", "", "organisation id")
	call.flags.StringVar(&input.Name, "name", "", "full name")
	call.flags.StringVar(&input.Email, "email", "", "sign-in email")
	call.flags.StringVar(&input.Role, "role", "", "owner, admin or technician")
	if err := call.parseFlags(0, "organisation", "name", "email", "role"); err != nil {
		return err
	}
	orgID, err := uuid.Parse(*organisationFlag)
	if err != nil {
		return call.printUsage(fmt.Sprintf("--organisation must be a UUID, got %q", *organisationFlag))
	}
	lines := bufio.NewScanner(call.stdin)
	if !lines.Scan() {
		return errors.Join(errors.New("expected the password on standard input"), lines.Err())
	}
	if input.PasswordHash, err = auth.HashPassword(lines.Text()); err != nil {
		return err
	}
	return call.useDatabase(ctx, func(db *database.DB) error {
		var id uuid.UUID
		err := db.WriteAsSystem(ctx, orgID, func(tx *database.Tx) (err error) {
			id, err = organisation.CreateMember(ctx, tx, input)
			return err
		})
		if apperror.HasCode(err, apperror.CodeNotFound) {
			return fmt.Errorf("organisation %s does not exist", orgID)
		}
		if err == nil {
			fmt.Fprintln(call.stdout, id)
		}
		return err
	})
}
