package importer

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
)

// field is the part of a client that a column holds.
type field string

const (
	fieldIgnored     field = "ignored"
	fieldName        field = "name"
	fieldFirstName   field = "firstName"
	fieldMiddleName  field = "middleName"
	fieldLastName    field = "lastName"
	fieldCompany     field = "company"
	fieldContact     field = "contact"
	fieldPhone       field = "phone"
	fieldOtherPhone  field = "otherPhone"
	fieldEmail       field = "email"
	fieldTags        field = "tags"
	fieldNotes       field = "notes"
	fieldLabeledNote field = "labeledNote"
	fieldArchived    field = "archived"
	fieldActive      field = "active"
	fieldTaxExempt   field = "taxExempt"
	fieldSourceID    field = "sourceId"

	fieldStreet           field = "street"
	fieldCity             field = "city"
	fieldRegion           field = "region"
	fieldPostalCode       field = "postalCode"
	fieldCountry          field = "country"
	fieldFormattedAddress field = "formattedAddress"
	fieldAddressLabel     field = "addressLabel"
	fieldAccessNotes      field = "accessNotes"
	fieldLatitude         field = "latitude"
	fieldLongitude        field = "longitude"
)

// fieldDefinition names a field for users, and lists the normalised headers that select it, separated by commas.
type fieldDefinition struct {
	field   field
	label   string
	headers string
}

var clientFields = []fieldDefinition{
	{fieldIgnored, "Don't import", ""},
	{fieldName, "Name", "name,names,display name,customer,client,customer name,client name,customer full name," +
		"customer display name,full name,account name,nom,nombre,cliente,kunde"},
	{fieldFirstName, "First name", "first name,first,given name,forename,customer first name,client first name," +
		"prenom,vorname"},
	{fieldMiddleName, "Middle name", "middle name,additional name,m i"},
	{fieldLastName, "Last name", "last name,last,surname,family name,customer last name,client last name," +
		"apellido,apellidos,nachname"},
	{fieldCompany, "Company", "company,company name,business name,organization,organisation,organization name," +
		"organisation name,organization 1 name,empresa,firma"},
	{fieldContact, "Contact person", "contact,contact name,contact person,primary contact"},
	{fieldPhone, "Phone", ""},
	{fieldOtherPhone, "Second-choice phone", ""},
	{fieldEmail, "Email", ""},
	{fieldTags, "Tags", "tags,tag,labels,categories,category,group membership,groups"},
	{fieldNotes, "Notes", "notes,note,comments,comment,remarks,memo,customer notes,client notes,notas,notizen"},
	{fieldLabeledNote, "Notes, with the column's name", ""},
	{fieldArchived, "Archived (yes or no)", "archived,inactive,do not service"},
	{fieldActive, "Active (yes or no)", "active,active status"},
	{fieldTaxExempt, "Tax exempt (yes or no)", "tax exempt"},
	{fieldSourceID, "Customer number (joins rows)", "id,j id,tallyvan id,customer id,client id,customer number"},
}

var addressFields = []fieldDefinition{
	{fieldStreet, "Street", "address,addr,street,street address,full address,line,street line,address line,location," +
		"apt,unit,suite,po box,extended address,adresse,direccion,strasse,rue"},
	{fieldCity, "City", "city,town,town city,city town,suburb,city state zip,ville,ciudad,ort"},
	{fieldRegion, "State or region", "state,province,region,state province,province state"},
	{fieldPostalCode, "Postal code", "zip,zip code,postal code,post code,zip postal code,code postal,codigo postal,plz"},
	{fieldCountry, "Country", "country,country region"},
	{fieldFormattedAddress, "Whole address", "formatted"},
	{fieldAddressLabel, "Address label", "address label,property name"},
	{fieldAccessNotes, "Access notes", "access notes,access,access instructions,gate code"},
	{fieldLatitude, "Latitude", "latitude,lat"},
	{fieldLongitude, "Longitude", "longitude,lng,lon"},
}

// Target says what a column is imported as: a field, or "<field>.<number>" for a field of one of the client's addresses.
type Target string

const targetIgnored = Target(fieldIgnored)

func newAddressTarget(addressField field, addressNumber int) Target {
	return Target(string(addressField) + "." + strconv.Itoa(addressNumber))
}

// getAddressNumber returns the 1-based address number, or 0 when target is not an address field.
func (target Target) getAddressNumber() int {
	_, suffix, _ := strings.Cut(string(target), ".")
	addressNumber, _ := strconv.Atoi(suffix)
	return addressNumber
}

// Mapping holds the target of each column.
type Mapping []Target

func (mapping Mapping) countAddresses() int {
	addressCount := 0
	for _, target := range mapping {
		addressCount = max(addressCount, target.getAddressNumber())
	}
	return addressCount
}

func (mapping Mapping) hasAnyField(fields ...field) bool {
	return slices.ContainsFunc(fields, func(field field) bool { return slices.Contains(mapping, Target(field)) })
}

// TargetOption is a target and its label for users.
type TargetOption struct {
	Target Target
	Label  string
}

// listTargetOptions returns the client's fields, and the fields of addressCount addresses.
func listTargetOptions(addressCount int) []TargetOption {
	var options []TargetOption
	for _, definition := range clientFields {
		options = append(options, TargetOption{Target(definition.field), definition.label})
	}
	for addressNumber := 1; addressNumber <= addressCount; addressNumber++ {
		for _, definition := range addressFields {
			label := definition.label
			if addressNumber > 1 {
				label = fmt.Sprintf("Address %d: %s", addressNumber, strings.ToLower(label))
			}
			options = append(options, TargetOption{newAddressTarget(definition.field, addressNumber), label})
		}
	}
	return options
}
