package dashboard_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tallyvan/internal/apitest"
	"tallyvan/internal/billing/billingtest"
	"tallyvan/internal/dbtest"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

func getDashboard(f *billingtest.Fixture, dashboardRange string) object {
	return f.Owner.Get("/dashboard?range=" + dashboardRange).Expect(http.StatusOK)
}

func TestDashboardWithNoDataHasZeroPoints(t *testing.T) {
	f := billingtest.Start(t)

	figures := getDashboard(f, "7d")

	billingtest.AssertFields(t, object{
		"revenueCents": 0, "invoicedCents": 0, "averageInvoiceCents": 0, "outstandingCents": 0, "jobsCompleted": 0, "topClients": []any{},
	}, figures)
	assert.Len(t, figures["revenueByDay"], 7)
}

func TestDashboardIsForManagers(t *testing.T) {
	f := billingtest.Start(t)

	f.Admin.Get("/dashboard").Expect(http.StatusOK)
	f.Technician.Get("/dashboard").ExpectError(http.StatusForbidden, "forbidden")
}

func TestUnknownRangeIsRefused(t *testing.T) {
	f := billingtest.Start(t)

	f.Owner.Get("/dashboard?range=1d").ExpectInvalid("range")
}

func TestRangesAndTheirPreviousPeriods(t *testing.T) {
	f := billingtest.Start(t)
	f.SetLocalTime("2028-02-29 23:30")

	for dashboardRange, expected := range map[string][]any{
		"7d":  {"2028-02-23", "2028-02-29", "2028-02-16", "2028-02-22"},
		"30d": {"2028-01-31", "2028-02-29", "2028-01-01", "2028-01-30"},
		"90d": {"2027-12-02", "2028-02-29", "2027-09-03", "2027-12-01"},
		"ytd": {"2028-01-01", "2028-02-29", "2027-01-01", "2027-02-28"},
	} {
		figures := getDashboard(f, dashboardRange)
		previous := figures.GetObject("previous")

		assert.Equal(t, expected, []any{figures["firstDay"], figures["lastDay"], previous["firstDay"], previous["lastDay"]})
	}
}

func TestUnpaidInvoicesAreGroupedByDaysPastDue(t *testing.T) {
	f := billingtest.Start(t)
	for _, dayCount := range []int{0, 1, 30, 31, 60, 61, 90, 91} {
		dueDate := f.ParseLocalTime("2027-06-01 12:00").AddDate(0, 0, -dayCount).Format(time.DateOnly)
		f.PayCash(f.CreateSentInvoice(object{"jobId": nil, "dueDate": dueDate}), 1000)
	}
	f.SetLocalTime("2027-06-01 23:30")

	billingtest.AssertFields(t, object{"outstandingCents": 80000, "unpaidByAge": []object{
		{"bucket": "not_due", "invoiceCount": 1, "balanceCents": 10000},
		{"bucket": "days_1_30", "invoiceCount": 2, "balanceCents": 20000},
		{"bucket": "days_31_60", "invoiceCount": 2, "balanceCents": 20000},
		{"bucket": "days_61_90", "invoiceCount": 2, "balanceCents": 20000},
		{"bucket": "days_over_90", "invoiceCount": 1, "balanceCents": 10000},
	}}, getDashboard(f, "7d"))
}

// sale is the test's own record of one completed job with its invoice and payment.
type sale struct {
	day, clientID                   string
	totalCents, taxCents, paidCents int64
	isIssued                        bool
}

// recordSale varies the amounts, and whether the invoice is a draft, void, paid or reversed, by index.
func recordSale(f *billingtest.Fixture, clientID uuid.UUID, localTime string, index int64) sale {
	f.SetLocalTime(localTime)
	jobID := f.Organisation.CreateJob(clientID, f.Technician.Member)
	f.Organisation.Exec("UPDATE jobs SET status = 'completed', completed_at = $1 WHERE id = $2", f.Clock.Now(), jobID)
	priceCents := 10_000 + 130*index
	id := f.CreateDraft(object{"clientId": clientID, "jobId": jobID, "lineItems": []object{billingtest.BuildLine(1, priceCents)}})
	recorded := sale{day: localTime[:len(time.DateOnly)], clientID: clientID.String(), totalCents: priceCents * 11 / 10, taxCents: priceCents / 10}
	switch index % 9 {
	case 2:
	case 4:
		f.SetStatus(id, "sent").Expect(http.StatusOK)
		f.SetStatus(id, "void").Expect(http.StatusOK)
	case 7:
		recorded.isIssued = true
		billingtest.Reverse(f.Owner, f.PayCash(id, priceCents)).Expect(http.StatusOK)
	default:
		recorded.isIssued, recorded.paidCents = true, priceCents
		f.PayCash(id, priceCents)
	}
	return recorded
}

func sumPeriod(sales []sale, firstDay, lastDay string) object {
	var revenueCents, invoicedCents, taxCents, invoiceCount, jobCount int64
	for _, sale := range sales {
		if sale.day < firstDay || sale.day > lastDay {
			continue
		}
		jobCount++
		revenueCents += sale.paidCents
		if sale.isIssued {
			invoiceCount++
			invoicedCents += sale.totalCents
			taxCents += sale.taxCents
		}
	}
	return object{
		"revenueCents": revenueCents, "invoicedCents": invoicedCents, "taxInvoicedCents": taxCents, "jobsCompleted": jobCount,
		"averageInvoiceCents": (invoicedCents + invoiceCount/2) / invoiceCount,
	}
}

func TestFiguresMatchAnIndependentCalculationAcrossAClockChange(t *testing.T) {
	// Chicago's clocks change on 14 March and on 7 November 2027.
	for _, changeDay := range []string{"2027-03-14", "2027-11-07"} {
		t.Run(changeDay, func(t *testing.T) {
			f := billingtest.Start(t)
			getDay := func(offset int) string {
				return f.ParseLocalTime(changeDay+" 12:00").AddDate(0, 0, offset).Format(time.DateOnly)
			}
			clientIDs := make([]uuid.UUID, 7)
			for index := range clientIDs {
				clientIDs[index] = f.Organisation.CreateClient()
			}
			var sales []sale
			// The range is offsets -4 to 2, and the previous period -11 to -5. Offset -2 has no sales.
			for _, offset := range []int{-12, -11, -5, -4, -3, -1, 0, 1, 2} {
				for _, timeOfDay := range []string{" 00:00", " 23:59"} {
					sales = append(sales, recordSale(f, clientIDs[len(sales)%len(clientIDs)], getDay(offset)+timeOfDay, int64(len(sales))))
				}
			}

			figures := getDashboard(f, "7d")

			billingtest.AssertFields(t, sumPeriod(sales, getDay(-4), getDay(2)), figures)
			billingtest.AssertFields(t, sumPeriod(sales, getDay(-11), getDay(-5)), figures.GetObject("previous"))
			var outstandingCents int64
			revenueByDay, revenueByClient := map[string]int64{}, map[string]int64{}
			for _, sale := range sales {
				revenueByDay[sale.day] += sale.paidCents
				if sale.day >= getDay(-4) {
					revenueByClient[sale.clientID] += sale.paidCents
				}
				if sale.isIssued {
					outstandingCents += sale.totalCents - sale.paidCents
				}
			}
			var points, clients []object
			for offset := -4; offset <= 2; offset++ {
				points = append(points, object{"day": getDay(offset), "revenueCents": revenueByDay[getDay(offset)]})
			}
			rankedIDs := slices.SortedFunc(maps.Keys(revenueByClient), func(a, b string) int { return int(revenueByClient[b] - revenueByClient[a]) })
			for _, id := range rankedIDs[:5] {
				clients = append(clients, object{"id": id, "name": "Dana Reyes", "revenueCents": revenueByClient[id]})
			}
			billingtest.AssertFields(t, object{"outstandingCents": outstandingCents, "revenueByDay": points, "topClients": clients}, figures)
		})
	}
}
