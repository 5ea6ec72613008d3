package changes

import (
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"strings"
	"time"

	"tallyvan/internal/openapi"
)

// fieldGroup lists fields that count as one in a conflict.
type fieldGroup struct {
	fields []string
	// derivedFields win and lose with the group, but are not compared, because the server adjusts their values.
	derivedFields []string
	// anchorField makes an edit that leaves it alone be ignored once its stored value has changed.
	anchorField string
}

var locationGroup = fieldGroup{fields: []string{"address", "lat", "lng"}, anchorField: "address"}

// merge compares one device edit with the stored record.
type merge struct {
	changed, previous, stored fieldValues
	editedAt                  time.Time
	storedEditTimes           map[string]time.Time
}

// resolveConflicts returns the changed fields that are to be applied to rowJSON, a row of a table that has
// enable_field_edits.
func (c *change) resolveConflicts(rowJSON []byte, payload openapi.UpdatePayload, groups []fieldGroup) (fieldValues, error) {
	m := merge{changed: payload.ChangedFields, previous: payload.PreviousValues, editedAt: c.editedAt}
	var valuesErr, timesErr error
	m.stored, valuesErr = decodeColumns[json.RawMessage](rowJSON)
	m.storedEditTimes, timesErr = decodeColumns[time.Time](m.stored["fieldEditedAt"])
	if err := errors.Join(valuesErr, timesErr); err != nil {
		return nil, fmt.Errorf("decode stored record %s: %w", payload.ID, err)
	}

	winningValues, resolvedFields := fieldValues{}, map[string]bool{}
	for _, field := range slices.Sorted(maps.Keys(m.changed)) {
		if resolvedFields[field] {
			continue
		}
		group := findGroup(groups, field)
		for _, member := range group.listAllFields() {
			resolvedFields[member] = true
		}
		values, conflict := m.resolveGroup(group)
		maps.Copy(winningValues, values)
		if conflict != nil {
			c.conflicts = append(c.conflicts, *conflict)
		}
	}
	return winningValues, nil
}

func (m merge) resolveGroup(group fieldGroup) (fieldValues, *openapi.ChangeConflict) {
	changedValues := pickValues(group.listAllFields(), m.changed)
	// deviceValues is the whole group as the editor left it.
	deviceValues := pickValues(group.listAllFields(), m.previous, m.changed)
	isServerLater := m.getLastEditTime(group).After(m.editedAt)
	hasPreviousValues := len(pickValues(group.fields, m.previous)) > 0

	switch {
	case len(pickValues(group.fields, m.stored)) == 0:
		return changedValues, nil // The table has no such column, so there is nothing to compare.
	case m.matchesStored(group, deviceValues), m.hasAnchorChanged(group):
		return nil, nil
	case m.matchesStored(group, m.previous) && (hasPreviousValues || !isServerLater):
		return changedValues, nil
	case isServerLater:
		return nil, &openapi.ChangeConflict{Winner: openapi.ChangeConflictWinnerServer, LostValues: deviceValues}
	default:
		lostValues := pickValues(group.listAllFields(), m.stored)
		return deviceValues, &openapi.ChangeConflict{Winner: openapi.ChangeConflictWinnerDevice, LostValues: lostValues}
	}
}

// matchesStored compares the group's fields that values holds.
func (m merge) matchesStored(group fieldGroup, values fieldValues) bool {
	for field, value := range pickValues(group.fields, values) {
		if !isEquivalent(value, m.stored[field]) {
			return false
		}
	}
	return true
}

func (m merge) hasAnchorChanged(group fieldGroup) bool {
	previous, hasPrevious := m.previous[group.anchorField]
	changed, isSent := m.changed[group.anchorField]
	isEdited := isSent && !isEquivalent(changed, previous)
	return hasPrevious && !isEdited && !isEquivalent(previous, m.stored[group.anchorField])
}

func (m merge) getLastEditTime(group fieldGroup) time.Time {
	var latest time.Time
	for _, field := range group.fields {
		if editedAt := m.storedEditTimes[field]; editedAt.After(latest) {
			latest = editedAt
		}
	}
	return latest
}

func (g fieldGroup) listAllFields() []string { return slices.Concat(g.fields, g.derivedFields) }

func findGroup(groups []fieldGroup, field string) fieldGroup {
	for _, group := range groups {
		if slices.Contains(group.listAllFields(), field) {
			return group
		}
	}
	return fieldGroup{fields: []string{field}}
}

// decodeColumns decodes a JSON object, and turns column names such as start_at into field names such as startAt.
func decodeColumns[T any](data []byte) (map[string]T, error) {
	var valuesByColumn map[string]T
	if err := json.Unmarshal(data, &valuesByColumn); err != nil {
		return nil, err
	}
	valuesByField := make(map[string]T, len(valuesByColumn))
	for column, value := range valuesByColumn {
		words := strings.Split(column, "_")
		for index, word := range words[1:] {
			words[index+1] = strings.ToUpper(word[:1]) + word[1:]
		}
		valuesByField[strings.Join(words, "")] = value
	}
	return valuesByField, nil
}

// pickValues returns the named fields of the sources. A later source overrides an earlier one.
func pickValues(fieldNames []string, sources ...fieldValues) fieldValues {
	picked := fieldValues{}
	for _, source := range sources {
		for _, field := range fieldNames {
			if value, exists := source[field]; exists {
				picked[field] = value
			}
		}
	}
	return picked
}

// isEquivalent ignores the differences that storing a value introduces: surrounding white space,
// blank text for null, and the notation of a number or a timestamp.
func isEquivalent(left, right json.RawMessage) bool {
	var leftValue, rightValue any
	return json.Unmarshal(left, &leftValue) == nil && json.Unmarshal(right, &rightValue) == nil &&
		reflect.DeepEqual(normaliseValue(leftValue), normaliseValue(rightValue))
}

func normaliseValue(value any) any {
	text, isText := value.(string)
	if !isText {
		return value
	}
	if text = strings.TrimSpace(text); text == "" {
		return nil
	}
	if timestamp, err := time.Parse(time.RFC3339, text); err == nil {
		return timestamp.UnixMilli()
	}
	return text
}
