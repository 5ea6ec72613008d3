package billing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tallyvan/internal/database"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// findJobEstimate returns the estimate that prices a job, or nil: the one that was last added to it, the one that
// became it, or an approved one whose lines it has. findJobEstimate in src/Core/estimateRules.js must agree.
func findJobEstimate(ctx context.Context, tx *database.Tx, jobID uuid.UUID) (*queries.Estimate, error) {
	estimates, err := tx.ListEstimatesOfJob(ctx, &jobID)
	if err != nil {
		return nil, fmt.Errorf("list estimates of job %s: %w", jobID, err)
	}
	for _, estimate := range estimates {
		if estimate.AddedToJobAt != nil || estimate.IsConverted {
			return &estimate, nil
		}
		if estimate.Status != string(openapi.EstimateUpdateStatusApproved) {
			continue
		}
		if isMatch, err := hasAllEstimateLines(ctx, tx, jobID, estimate.ID); err != nil || isMatch {
			return &estimate, err
		}
	}
	return nil, nil
}

// hasAllEstimateLines is false for an estimate without lines.
func hasAllEstimateLines(ctx context.Context, tx *database.Tx, jobID, estimateID uuid.UUID) (bool, error) {
	jobLines, err := lineitem.List(ctx, tx, lineitem.NewJobParent(jobID))
	if err != nil {
		return false, err
	}
	estimateLines, err := lineitem.List(ctx, tx, lineitem.NewEstimateParent(estimateID))
	isMissing := func(line queries.LineItem) bool {
		return !slices.ContainsFunc(jobLines, func(jobLine queries.LineItem) bool {
			return jobLine.Description == line.Description && jobLine.Quantity.Equal(line.Quantity) && jobLine.UnitPriceCents == line.UnitPriceCents
		})
	}
	return len(estimateLines) > 0 && !slices.ContainsFunc(estimateLines, isMissing), err
}
