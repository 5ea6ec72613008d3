package job

import (
	"fmt"
	"slices"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/teambition/rrule-go"

	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
)

// In this file a date is a time.Time at midnight UTC, so date arithmetic never meets a clock change.

const (
	daysPerWeek         = 7
	monthsPerYear       = 12
	shortestMonthLength = 28
	monthlyModeWeekday  = "weekday"
)

// Indexed by time.Weekday.
var ruleWeekdays = []rrule.Weekday{rrule.SU, rrule.MO, rrule.TU, rrule.WE, rrule.TH, rrule.FR, rrule.SA}

// listOccurrences returns the dates of the visits after the first one, up to and including throughDate,
// and whether the recurrence has none beyond them.
func listOccurrences(recurrence openapi.Recurrence, firstDate, throughDate time.Time) (dates []time.Time, hasEnded bool, err error) {
	rule, err := rrule.NewRRule(buildRuleOptions(recurrence, firstDate))
	if err != nil {
		return nil, false, fmt.Errorf("build recurrence rule: %w", err)
	}
	if until := fields.ToPointer(recurrence.Until); until != nil && !until.After(throughDate) {
		throughDate, hasEnded = until.Time, true
	}
	dates = rule.Between(firstDate.AddDate(0, 0, 1), throughDate, true)
	// The first visit counts even when it is not on one of the chosen weekdays, which the rule's own count would miss.
	if count := fields.ToPointer(recurrence.Count); count != nil && len(dates) >= *count-1 {
		return dates[:*count-1], true, nil
	}
	return dates, hasEnded, nil
}

func buildRuleOptions(recurrence openapi.Recurrence, firstDate time.Time) rrule.ROption {
	options := rrule.ROption{Dtstart: firstDate, Interval: fields.GetOr(recurrence.Interval, 1), Wkst: rrule.SU}
	switch {
	case recurrence.Frequency == openapi.RecurrenceFrequencyWeekly:
		options.Freq = rrule.WEEKLY
		for _, weekday := range fields.GetOrZero(fields.ToPointer(recurrence.Weekdays)) {
			options.Byweekday = append(options.Byweekday, ruleWeekdays[weekday])
		}
	case recurrence.Frequency == openapi.RecurrenceFrequencyYearly:
		options.Freq, options.Bymonth = rrule.YEARLY, []int{int(firstDate.Month())}
		selectDayOfMonth(&options, firstDate.Day())
	case fields.GetOrZero(fields.ToPointer(recurrence.MonthlyMode)) == monthlyModeWeekday:
		ordinal := (firstDate.Day()-1)/daysPerWeek + 1
		if firstDate.Day() > shortestMonthLength {
			ordinal = -1 // Not every month has a fifth such weekday.
		}
		options.Freq, options.Byweekday = rrule.MONTHLY, []rrule.Weekday{ruleWeekdays[firstDate.Weekday()].Nth(ordinal)}
	default:
		options.Freq = rrule.MONTHLY
		selectDayOfMonth(&options, firstDate.Day())
	}
	return options
}

// selectDayOfMonth selects day, or the last day of a month that is shorter.
func selectDayOfMonth(options *rrule.ROption, day int) {
	for candidate := min(day, shortestMonthLength); candidate <= day; candidate++ {
		options.Bymonthday = append(options.Bymonthday, candidate)
	}
	options.Bysetpos = []int{-1}
}

// followMove returns the date of the visit for occurrenceDate, given that the visit for anchorDate was moved by dayOffset
// days. A monthly or yearly visit takes the moved visit's position in its own month, such as the third Thursday.
func followMove(recurrence openapi.Recurrence, anchorDate time.Time, dayOffset int, occurrenceDate time.Time) (time.Time, error) {
	if recurrence.Frequency == openapi.RecurrenceFrequencyWeekly {
		return occurrenceDate.AddDate(0, 0, dayOffset), nil
	}
	movedDate := anchorDate.AddDate(0, 0, dayOffset)
	monthCount := (occurrenceDate.Year()-anchorDate.Year())*monthsPerYear + int(occurrenceDate.Month()-anchorDate.Month())
	options := buildRuleOptions(recurrence, movedDate)
	options.Dtstart = movedDate.AddDate(0, 0, 1-movedDate.Day()).AddDate(0, monthCount, 0)
	rule, err := rrule.NewRRule(options)
	if err != nil {
		return time.Time{}, fmt.Errorf("build recurrence rule from %s: %w", movedDate.Format(time.DateOnly), err)
	}
	return rule.After(options.Dtstart, true), nil
}

func countDaysBetween(fromDate, toDate time.Time) int {
	return int(toDate.Sub(fromDate) / (24 * time.Hour))
}

// shiftWeekdays returns the recurrence that describes visits which were moved by dayCount days.
func shiftWeekdays(recurrence openapi.Recurrence, dayCount int) openapi.Recurrence {
	weekdays := fields.ToPointer(recurrence.Weekdays)
	if weekdays == nil {
		return recurrence
	}
	shifted := make([]int, len(*weekdays))
	for index, weekday := range *weekdays {
		shifted[index] = (weekday + dayCount%daysPerWeek + daysPerWeek) % daysPerWeek
	}
	slices.Sort(shifted)
	recurrence.Weekdays = nullable.NewNullableWithValue(shifted)
	return recurrence
}

func getLocalDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// getLocalSecond returns the local clock's reading in seconds after 00:00.
func getLocalSecond(instant time.Time, location *time.Location) int32 {
	hour, minute, second := instant.In(location).Clock()
	return int32(hour*3600 + minute*60 + second) //nolint:gosec // Below 86,400.
}

// getInstant returns when the local clock shows localSecond on date. A time that a clock change skips moves forward.
func getInstant(date time.Time, localSecond int32, location *time.Location) time.Time {
	instant := time.Date(date.Year(), date.Month(), date.Day(), 0, 0, int(localSecond), 0, location)
	expectedReading := date.Add(time.Duration(localSecond) * time.Second)
	actualReading := getLocalDate(instant, location).Add(time.Duration(getLocalSecond(instant, location)) * time.Second)
	return instant.Add(max(0, expectedReading.Sub(actualReading)))
}
