package records

import (
	"fmt"
	"maps"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
	"duedam/server/internal/validation"
)

// maxReportedFieldCount bounds the error for a mutation with thousands of unknown fields.
const maxReportedFieldCount = 40

// entitySchema checks an entity's fields against openapi.yaml.
type entitySchema struct {
	properties openapi3.Schemas
	// initialFields has an entry for every field.
	initialFields Fields
}

type entitySchemas map[api.Entity]entitySchema

func loadEntitySchemas() (entitySchemas, error) {
	spec, err := validation.LoadSpec()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	schemas := entitySchemas{}
	for entity, definition := range entityDefinitions {
		properties := spec.Components.Schemas[definition.schemaName].Value.Properties
		initialFields := Fields{}
		for name := range properties {
			initialFields[name] = definition.defaults[name]
		}
		schemas[entity] = entitySchema{properties: properties, initialFields: initialFields}
	}
	return schemas, nil
}

// newRecord returns a record with default values and no field timestamps.
func (s entitySchemas) newRecord(key recordKey, updatedAt timestamp) *record {
	return &record{
		recordKey:      key,
		updatedAt:      updatedAt,
		fields:         maps.Clone(s[key.entity].initialFields),
		fieldUpdatedAt: map[string]string{},
	}
}

// parseFields validates the fields that were sent and returns them in their stored form.
func (s entitySchemas) parseFields(entity api.Entity, input Fields) (Fields, *apperror.Error) {
	fields := make(Fields, len(input))
	reasonsByField := map[string]string{}
	for name, value := range input {
		property := s[entity].properties[name]
		if reason := validateField(property, value); reason == "" {
			fields[name] = normalizeValue(property.Value.Format, value)
		} else if len(reasonsByField) < maxReportedFieldCount {
			reasonsByField[name] = reason
		}
	}
	if len(reasonsByField) > 0 {
		return nil, apperror.NewInvalidFields(reasonsByField)
	}
	delete(fields, "isAutomatic")
	return fields, nil
}

// validateField returns why value is invalid, or "" when it is valid.
func validateField(property *openapi3.SchemaRef, value any) string {
	if property == nil {
		return "is not a field of this entity"
	}
	if err := property.Value.VisitJSON(value, validation.SchemaOptions...); err != nil {
		if _, reason, _ := validation.DescribeSchemaError(err); reason != "" {
			return reason
		}
		return "does not match its schema"
	}
	if validation.ContainsNUL(value) {
		return validation.NULReason
	}
	return ""
}

// normalizeValue gives equal instants and equal ids the same text.
func normalizeValue(format string, value any) any {
	text, isString := value.(string)
	if isString && format == "uuid" {
		return strings.ToLower(text)
	}
	if isString && format == "date-time" {
		if instant, err := time.Parse(time.RFC3339, text); err == nil {
			return newTimestamp(instant).String()
		}
	}
	return value
}
