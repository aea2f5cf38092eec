// Package operations derives a sample request for every operation in openapi.yaml, so that tests and
// benchmarks cover a new route without being edited.
package operations

import (
	"maps"
	"net/url"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"duedam/server/internal/validation"
)

// FormContentType is the media type of a form body.
const FormContentType = "application/x-www-form-urlencoded"

// Operation is one method of one path.
type Operation struct {
	Method string
	// Path is the template, such as /campaigns/{id}.
	Path     string
	IsPublic bool
	// QueryNames lists every query parameter.
	QueryNames []string
	// FormNames lists every field of a form body.
	FormNames []string
	// BodySchema is nil for an operation without a JSON body.
	BodySchema *openapi3.Schema
	Definition *openapi3.Operation

	requiredQuery url.Values
}

// List returns every operation, ordered by path and method.
func List() ([]Operation, error) {
	spec, err := validation.LoadSpec()
	if err != nil {
		return nil, err
	}
	var listed []Operation
	for _, path := range slices.Sorted(maps.Keys(spec.Paths.Map())) {
		definitions := spec.Paths.Value(path).Operations()
		for _, method := range slices.Sorted(maps.Keys(definitions)) {
			listed = append(listed, newOperation(method, path, definitions[method]))
		}
	}
	return listed, nil
}

func newOperation(method, path string, definition *openapi3.Operation) Operation {
	operation := Operation{
		Method: method, Path: path, Definition: definition, requiredQuery: url.Values{},
		IsPublic: definition.Security != nil && len(*definition.Security) == 0,
	}
	if body := definition.RequestBody; body != nil {
		if content := body.Value.Content.Get("application/json"); content != nil {
			operation.BodySchema = content.Schema.Value
		}
		if content := body.Value.Content.Get(FormContentType); content != nil {
			operation.FormNames = slices.Sorted(maps.Keys(content.Schema.Value.Properties))
		}
	}
	for _, parameter := range definition.Parameters {
		if parameter.Value.In != openapi3.ParameterInQuery {
			continue
		}
		operation.QueryNames = append(operation.QueryNames, parameter.Value.Name)
		if text, isText := buildSample(parameter.Value.Schema.Value).(string); isText && parameter.Value.Required {
			operation.requiredQuery.Set(parameter.Value.Name, text)
		}
	}
	return operation
}

func (o Operation) String() string {
	return o.Method + " " + o.Path
}

// BuildURL returns the path with id in place of {id}, and the required query parameters overridden by query.
func (o Operation) BuildURL(id string, query url.Values) string {
	merged := maps.Clone(o.requiredQuery)
	maps.Copy(merged, query)
	return strings.Replace(o.Path, "{id}", url.PathEscape(id), 1) + "?" + merged.Encode()
}

// BuildBody returns an object with the required properties, or nil for an operation without a JSON body.
func (o Operation) BuildBody() any {
	if o.BodySchema == nil {
		return nil
	}
	return buildSample(o.BodySchema)
}

// ListBodyProperties returns the name of every property of the body.
func (o Operation) ListBodyProperties() []string {
	if o.BodySchema == nil {
		return nil
	}
	names := slices.Sorted(maps.Keys(o.BodySchema.Properties))
	for _, part := range o.BodySchema.AllOf {
		names = append(names, slices.Sorted(maps.Keys(part.Value.Properties))...)
	}
	return names
}

func buildSample(schema *openapi3.Schema) any {
	switch {
	case schema.Example != nil:
		return schema.Example
	case schema.Nullable:
		return nil
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case len(schema.AllOf) > 0:
		return buildSample(schema.AllOf[0].Value)
	case schema.Type.Is(openapi3.TypeString):
		return strings.Repeat("x", max(int(schema.MinLength), 1))
	case schema.Type.Is(openapi3.TypeBoolean):
		return false
	case schema.Type.Is(openapi3.TypeArray):
		return []any{}
	case schema.Type.Is(openapi3.TypeObject):
		properties := map[string]any{}
		for _, name := range schema.Required {
			properties[name] = buildSample(schema.Properties[name].Value)
		}
		return properties
	default:
		return 0
	}
}
