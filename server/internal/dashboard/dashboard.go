// Package dashboard calculates the owner's figures. Days are those of the organisation's time zone.
package dashboard

import (
	"context"
	"fmt"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"tallyvan/internal/database"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

var dayCountByRange = map[openapi.DashboardRange]int{"7d": 7, "30d": 30, "90d": 90}

// ageBuckets is indexed by the bucket_index of ListUnpaidByAge.
var ageBuckets = []openapi.DashboardAgeBucket{"not_due", "days_1_30", "days_31_60", "days_61_90", "days_over_90"}

// period has its inclusive bounds as dates at midnight UTC.
type period = queries.GetPeriodFiguresParams

// Calculate returns the figures of a range that ends today.
func Calculate(ctx context.Context, tx *database.Tx, dashboardRange openapi.DashboardRange) (openapi.Dashboard, error) {
	if err := tx.RequireManager("see the dashboard"); err != nil {
		return openapi.Dashboard{}, err
	}
	local, err := tx.GetLocalToday(ctx, tx.Now)
	if err != nil {
		return openapi.Dashboard{}, fmt.Errorf("read local date: %w", err)
	}
	current, previous := buildPeriods(dashboardRange, local.Today, local.Timezone)
	figures, err := calculatePeriod(ctx, tx, current)
	if err != nil {
		return openapi.Dashboard{}, err
	}
	result := openapi.Dashboard{
		Range:               dashboardRange,
		GeneratedAt:         tx.Now,
		FirstDay:            figures.FirstDay,
		LastDay:             figures.LastDay,
		RevenueCents:        figures.RevenueCents,
		InvoicedCents:       figures.InvoicedCents,
		AverageInvoiceCents: figures.AverageInvoiceCents,
		TaxInvoicedCents:    figures.TaxInvoicedCents,
		JobsCompleted:       figures.JobsCompleted,
	}
	if result.Previous, err = calculatePeriod(ctx, tx, previous); err != nil {
		return result, err
	}
	if result.RevenueByDay, err = listRevenueByDay(ctx, tx, current); err != nil {
		return result, err
	}
	if result.TopClients, err = listTopClients(ctx, tx, current); err != nil {
		return result, err
	}
	result.UnpaidByAge, err = listUnpaidByAge(ctx, tx, local.Today)
	for _, age := range result.UnpaidByAge {
		result.OutstandingCents += age.BalanceCents
	}
	return result, err
}

// buildPeriods compares a number of days with as many days before them, and the year to date with the same dates last year.
func buildPeriods(dashboardRange openapi.DashboardRange, today time.Time, timezone string) (current, previous period) {
	current = period{Timezone: timezone, LastDay: today}
	previous = period{Timezone: timezone}
	if dayCount, isDayCount := dayCountByRange[dashboardRange]; isDayCount {
		current.FirstDay = today.AddDate(0, 0, 1-dayCount)
		previous.FirstDay, previous.LastDay = current.FirstDay.AddDate(0, 0, -dayCount), today.AddDate(0, 0, -dayCount)
		return current, previous
	}
	current.FirstDay = today.AddDate(0, 0, 1-today.YearDay())
	previous.FirstDay, previous.LastDay = current.FirstDay.AddDate(-1, 0, 0), today.AddDate(-1, 0, 0)
	// AddDate turns 29 February into 1 March.
	if previous.LastDay.Month() != today.Month() {
		previous.LastDay = previous.LastDay.AddDate(0, 0, -1)
	}
	return current, previous
}

func calculatePeriod(ctx context.Context, tx *database.Tx, days period) (openapi.DashboardPeriod, error) {
	figures, err := tx.GetPeriodFigures(ctx, days)
	if err != nil {
		return openapi.DashboardPeriod{}, fmt.Errorf("calculate figures from %s: %w", days.FirstDay.Format(time.DateOnly), err)
	}
	return openapi.DashboardPeriod{
		FirstDay:            types.Date{Time: days.FirstDay},
		LastDay:             types.Date{Time: days.LastDay},
		RevenueCents:        figures.RevenueCents,
		InvoicedCents:       figures.InvoicedCents,
		AverageInvoiceCents: figures.AverageInvoiceCents,
		TaxInvoicedCents:    figures.TaxInvoicedCents,
		JobsCompleted:       figures.JobsCompleted,
	}, nil
}

func listRevenueByDay(ctx context.Context, tx *database.Tx, days period) ([]openapi.DashboardDay, error) {
	rows, err := tx.ListRevenueByDay(ctx, queries.ListRevenueByDayParams{FirstDay: days.FirstDay, LastDay: days.LastDay, Timezone: days.Timezone})
	if err != nil {
		return nil, fmt.Errorf("list revenue by day: %w", err)
	}
	revenueByUnixTime := make(map[int64]int64, len(rows))
	for _, row := range rows {
		revenueByUnixTime[row.Day.Unix()] = row.RevenueCents
	}
	var points []openapi.DashboardDay
	for day := days.FirstDay; !day.After(days.LastDay); day = day.AddDate(0, 0, 1) {
		points = append(points, openapi.DashboardDay{Day: types.Date{Time: day}, RevenueCents: revenueByUnixTime[day.Unix()]})
	}
	return points, nil
}

func listTopClients(ctx context.Context, tx *database.Tx, days period) ([]openapi.DashboardClient, error) {
	rows, err := tx.ListTopClients(ctx, queries.ListTopClientsParams{FirstDay: days.FirstDay, LastDay: days.LastDay, Timezone: days.Timezone})
	if err != nil {
		return nil, fmt.Errorf("list top clients: %w", err)
	}
	clients := make([]openapi.DashboardClient, len(rows))
	for index, row := range rows {
		clients[index] = openapi.DashboardClient(row)
	}
	return clients, nil
}

func listUnpaidByAge(ctx context.Context, tx *database.Tx, today time.Time) ([]openapi.DashboardAge, error) {
	rows, err := tx.ListUnpaidByAge(ctx, today)
	if err != nil {
		return nil, fmt.Errorf("list unpaid invoices by age: %w", err)
	}
	ages := make([]openapi.DashboardAge, len(ageBuckets))
	for index, bucket := range ageBuckets {
		ages[index].Bucket = bucket
	}
	for _, row := range rows {
		ages[row.BucketIndex].InvoiceCount, ages[row.BucketIndex].BalanceCents = row.InvoiceCount, row.BalanceCents
	}
	return ages, nil
}
