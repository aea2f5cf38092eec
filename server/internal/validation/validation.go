// Package validation checks values against the schemas of openapi.yaml and adds the rules that it cannot express.
package validation

import (
	"errors"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"duedam/server/internal/api"
	"duedam/server/internal/seoul"
)

const (
	minYear             = 1900
	maxYear             = 2999
	canonicalUUIDLength = 36
)

// NULReason describes a string that PostgreSQL cannot store as text.
const NULReason = "must not contain the NUL character"

// LoadSpec returns the parsed openapi.yaml, which callers must not modify.
var LoadSpec = sync.OnceValues(api.GetSpec)

// SchemaOptions replaces the library's pattern-based formats with ones that parse the value.
var SchemaOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"date":      newTimeValidator(time.DateOnly, "a yyyy-mm-dd date"),
		"date-time": newTimeValidator(time.RFC3339, "an RFC 3339 instant"),
		"uuid":      openapi3.NewCallbackValidator(validateUUID),
	}),
}

func newTimeValidator(layout, description string) openapi3.StringFormatValidator {
	errInvalid := fmt.Errorf("must be %s in the years %d to %d", description, minYear, maxYear)
	return openapi3.NewCallbackValidator(func(value string) error {
		parsed, err := time.Parse(layout, value)
		if year := parsed.In(seoul.Location).Year(); err != nil || year < minYear || year > maxYear {
			return errInvalid
		}
		return nil
	})
}

func validateUUID(value string) error {
	if len(value) != canonicalUUIDLength || uuid.Validate(value) != nil {
		return errors.New("must be a UUID")
	}
	return nil
}

// DescribeSchemaError returns the dotted path and the reason of the innermost schema error in err.
// The reason never contains the rejected value.
func DescribeSchemaError(err error) (path, reason string, isSchemaError bool) {
	var segments []string
	for {
		schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
		if !ok {
			return strings.Join(segments, "."), reason, isSchemaError
		}
		segments = append(segments, schemaError.JSONPointer()...)
		reason, isSchemaError, err = schemaError.Reason, true, schemaError.Origin
	}
}

// ContainsNUL reports whether a decoded JSON value holds a string with U+0000.
func ContainsNUL(value any) bool {
	switch typed := value.(type) {
	case string:
		return strings.ContainsRune(typed, 0)
	case []any:
		for _, element := range typed {
			if ContainsNUL(element) {
				return true
			}
		}
	case map[string]any:
		for _, member := range typed {
			if ContainsNUL(member) {
				return true
			}
		}
	}
	return false
}
