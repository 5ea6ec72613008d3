package main

import (
	"context"
	"fmt"

	"tallyvan/internal/database"
	"tallyvan/internal/restore"
)

func runFinishRestore(ctx context.Context, call *invocation) error {
	skippedCount := call.flags.Int("skip-numbers", 1000,
		"invoice and estimate numbers to skip; at least as many as one organisation used after the backup")
	if err := call.parseFlags(0); err != nil {
		return err
	}
	return call.useDatabase(ctx, func(db *database.DB) error {
		nextNumbers, err := restore.Finish(ctx, db, *skippedCount)
		if err != nil {
			return err
		}
		for _, row := range nextNumbers {
			fmt.Fprintf(call.stdout, "organisation %s continues at %s and %s\n", row.OrgID, row.NextInvoiceNumber, row.NextEstimateNumber)
		}
		return nil
	})
}
