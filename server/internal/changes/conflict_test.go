package changes_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
)

// jobFixture is a technician's job that was created at 08:00 UTC.
type jobFixture struct {
	*apitest.Server
	id string
}

func getTime(hour, minute int) time.Time { return time.Date(2027, 3, 9, hour, minute, 0, 0, time.UTC) }

func newJobFixture(t *testing.T) jobFixture {
	server := apitest.Start(t)
	server.Clock.Set(getTime(8, 0))
	job := server.Owner.Post("/jobs", object{
		"clientId": server.Organisation.CreateClient(), "assigneeId": server.Technician.MemberID, "title": "Original",
		"address": "1 Oak Road", "startAt": getTime(15, 0), "endAt": getTime(16, 0),
	}).Expect(http.StatusCreated)
	return jobFixture{server, job.GetID()}
}

// editOnline makes the owner's edit at editedAt, then sets the clock to 12:00, when the offline device reconnects.
func (f jobFixture) editOnline(editedAt time.Time, update object) {
	f.Clock.Set(editedAt)
	f.Owner.Patch("/jobs/"+f.id, update).Expect(http.StatusOK)
	f.Clock.Set(getTime(12, 0))
}

func (f jobFixture) buildEdit(editedAt time.Time, changedFields, previousValues object) object {
	return apitest.BuildUpdateAt(editedAt, "jobs", f.id, changedFields, previousValues)
}

func (f jobFixture) getJob() object { return f.Owner.Get("/jobs/" + f.id).Expect(http.StatusOK) }

func buildConflicts(winner string, lostValues map[string]any) []object {
	return []object{{"winner": winner, "lostValues": lostValues}}
}

func TestEditsOfDifferentFieldsBothApply(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"title": "Online"})

	result := f.Technician.ExpectApplied(f.buildEdit(getTime(9, 0), object{"description": "Offline"}, object{"description": ""}))

	require.Equal(t, false, result["conflict"])
	require.Subset(t, f.getJob(), object{"title": "Online", "description": "Offline"})
}

func TestLaterDeviceEditWinsAndReportsTheStoredValue(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"title": "Online"})

	result := f.Admin.ExpectApplied(f.buildEdit(getTime(11, 0), object{"title": "Offline"}, object{"title": "Original"}))

	require.Equal(t, buildConflicts("device", object{"title": "Online"}), result.GetList("conflicts"))
	require.Equal(t, "Offline", f.getJob()["title"])
}

func TestEarlierDeviceEditLosesOnlyTheContestedField(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"serviceType": "Online"})

	result := f.Admin.ExpectApplied(f.buildEdit(getTime(9, 0),
		object{"serviceType": "Offline", "title": "Offline"}, object{"serviceType": "", "title": "Original"}))

	require.Equal(t, true, result["conflict"])
	require.Equal(t, buildConflicts("server", object{"serviceType": "Offline"}), result.GetList("conflicts"))
	require.Subset(t, f.getJob(), object{"serviceType": "Online", "title": "Offline"})
}

func TestTwoOfflineEditsAreOrderedByEditTimeNotByArrival(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.Clock.Set(getTime(12, 0))

	f.Owner.ExpectApplied(f.buildEdit(getTime(9, 0), object{"title": "At nine"}, object{"title": "Original"}))
	f.Admin.ExpectApplied(f.buildEdit(getTime(10, 0), object{"title": "At ten"}, object{"title": "Original"}))

	require.Equal(t, "At ten", f.getJob()["title"])
}

func TestEditOfTheStoredValueAppliesWithoutComparingTimes(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"title": "Online"})

	result := f.Owner.ExpectApplied(f.buildEdit(getTime(9, 0), object{"title": "Delayed"}, object{"title": "Online"}))

	require.Equal(t, false, result["conflict"])
	require.Equal(t, "Delayed", f.getJob()["title"])
}

func TestEditWithoutPreviousValuesLosesToALaterOne(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"title": "Online"})

	f.Admin.ExpectApplied(f.buildEdit(getTime(9, 0), object{"title": "Offline"}, nil))

	require.Equal(t, "Online", f.getJob()["title"])
}

func TestNotationOfAPreviousValueCausesNoConflict(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)

	result := f.Owner.ExpectApplied(f.buildEdit(getTime(8, 0),
		object{"title": "New", "description": "New", "endAt": getTime(17, 0)},
		object{"title": " Original ", "description": nil, "endAt": "2027-03-09T10:00:00-06:00"}))

	require.Equal(t, false, result["conflict"])
}

func TestStartAndEndCountAsOneField(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"startAt": getTime(18, 0), "endAt": getTime(19, 0)})

	f.Admin.ExpectApplied(f.buildEdit(getTime(11, 0), object{"endAt": getTime(17, 0)}, object{"startAt": getTime(15, 0), "endAt": getTime(16, 0)}))

	require.Subset(t, f.getJob(), object{"startAt": "2027-03-09T15:00:00.000Z", "endAt": "2027-03-09T17:00:00.000Z"})
}

func TestAddressAndCoordinatesCountAsOneField(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"address": "2 Pine Road", "lat": 41.5, "lng": -87.25})

	result := f.Admin.ExpectApplied(f.buildEdit(getTime(11, 0),
		object{"address": "3 Ash Road", "lat": nil, "lng": nil}, object{"address": "1 Oak Road", "lat": nil, "lng": nil}))

	require.Equal(t, buildConflicts("device", object{"address": "2 Pine Road", "lat": 41.5, "lng": -87.25}), result.GetList("conflicts"))
	require.Subset(t, f.getJob(), object{"address": "3 Ash Road", "lat": nil})
}

func TestCoordinatesForAnAddressThatChangedMeanwhileAreIgnored(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"address": "2 Pine Road"})

	result := f.Technician.ExpectApplied(f.buildEdit(getTime(11, 0),
		object{"address": "1 Oak Road", "lat": 41.5, "lng": -87.25}, object{"address": "1 Oak Road", "lat": nil, "lng": nil}))

	require.Equal(t, false, result["conflict"])
	require.Subset(t, f.getJob(), object{"address": "2 Pine Road", "lat": nil})
}

func TestSlowDeviceClockIsCorrectedBeforeTimesAreCompared(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"title": "Online"})

	f.Admin.SendChangesAt(getTime(11, 0), f.buildEdit(getTime(9, 5), object{"title": "At 10:05"}, object{"title": "Original"}))

	require.Equal(t, "At 10:05", f.getJob()["title"])
}

func TestEditDatedInTheFutureDoesNotBeatLaterEdits(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.Admin.ExpectApplied(f.buildEdit(getTime(23, 0), object{"title": "From the future"}, object{"title": "Original"}))
	f.Clock.Set(getTime(12, 0))

	f.Owner.ExpectApplied(f.buildEdit(getTime(9, 0), object{"title": "At nine"}, object{"title": "Original"}))

	require.Equal(t, "At nine", f.getJob()["title"])
}

func TestOrganisationSettingsConflictPerField(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.Clock.Set(getTime(10, 0))
	f.Owner.Patch("/organisation", object{"defaultTaxRate": 8.25}).Expect(http.StatusOK)

	f.Admin.ExpectApplied(apitest.BuildUpdateAt(getTime(9, 0), "organisations", f.Organisation.ID,
		object{"defaultTaxRate": 7, "serviceTypes": []string{"Boiler"}}, object{"defaultTaxRate": 0}))

	require.Subset(t, f.Owner.Get("/organisation").Expect(http.StatusOK), object{"defaultTaxRate": 8.25, "serviceTypes": []any{"Boiler"}})
}
