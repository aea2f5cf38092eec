package integration

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/operations"
	"duedam/server/dev/testserver"
	"duedam/server/internal/httpapi"
)

var deeplyNestedJSON = strings.Repeat("[", 100_000) + strings.Repeat("]", 100_000)

// refusedValues are JSON texts that no property accepts.
var refusedValues = map[string]string{
	"NUL":              `"1234567890\u0000"`,
	"invalid UTF-8":    "\"1234567890\xff\"",
	"huge number":      "1e999",
	"huge integer":     strings.Repeat("9", 100),
	"deep nesting":     deeplyNestedJSON,
	"moderate nesting": strings.Repeat("[", 100) + strings.Repeat("]", 100),
}

// unusualTexts are valid for some properties and parameters, so they must only avoid a 5xx.
var unusualTexts = []string{"", "0000-01-01", "99999-01-01T00:00:00Z", "-1", strings.Repeat("9", 100), "' OR 1=1 --", "%", "\x00", "\xff"}

func assertClientError(t *testing.T, response testserver.Response, description string) {
	t.Helper()
	assert.Equal(t, 4, response.Status/100, "%s: status %d, body %.200s", description, response.Status, response.Body)
}

func assertNoServerError(t *testing.T, response testserver.Response, description string) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, "%s: body %.200s", description, response.Body)
}

// replaceProperty returns the JSON of body with the unchecked text rawValue as the value of name.
func replaceProperty(t *testing.T, body any, name, rawValue string) []byte {
	t.Helper()
	const placeholder = "placeholder"
	body.(object)[name] = placeholder
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return bytes.Replace(encoded, []byte(`"`+placeholder+`"`), []byte(rawValue), 1)
}

func TestMalformedBodiesAreRefused(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	for _, operation := range listOperations(t) {
		if operation.BodySchema == nil {
			continue
		}
		for _, body := range []string{"", "null", "[]", `"text"`, "{", "{}{}", "\xff", deeplyNestedJSON} {
			response := client.Send(operation.Method, operation.BuildURL(uuid.NewString(), nil), []byte(body))
			assert.Equal(t, http.StatusBadRequest, response.Status, "%s with body %.10q", operation, body)
		}
	}
}

func TestBadPropertyValuesAreRefused(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	for _, operation := range listOperations(t) {
		for _, property := range operation.ListBodyProperties() {
			for name, value := range refusedValues {
				body := replaceProperty(t, operation.BuildBody(), property, value)
				response := client.Send(operation.Method, operation.BuildURL(uuid.NewString(), nil), body)
				assertClientError(t, response, operation.String()+" "+property+" "+name)
			}
		}
	}
}

func TestUnusualPropertyValuesCauseNoServerError(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	for _, operation := range listOperations(t) {
		for _, property := range operation.ListBodyProperties() {
			for _, text := range unusualTexts {
				body := operation.BuildBody().(object)
				body[property] = text
				response := client.Send(operation.Method, operation.BuildURL(uuid.NewString(), nil), body)
				assertNoServerError(t, response, operation.String()+" "+property+" "+text)
			}
		}
	}
}

func TestUnusualParametersCauseNoServerError(t *testing.T) {
	client := testserver.Start(t).SignInNewUser()
	for _, operation := range listOperations(t) {
		for _, text := range unusualTexts {
			if strings.Contains(operation.Path, "{id}") && text != "" {
				assertClientError(t, client.Send(operation.Method, operation.BuildURL(text, nil), operation.BuildBody()), operation.String()+" "+text)
			}
			for _, name := range operation.QueryNames {
				response := client.Send(operation.Method, operation.BuildURL("", url.Values{name: {text}}), nil)
				assertNoServerError(t, response, operation.String()+" "+name+" "+text)
			}
		}
	}
}

func TestUnusualFormFieldsCauseNoServerError(t *testing.T) {
	client := testserver.Start(t).NewClient()
	client.Header.Set("Content-Type", operations.FormContentType)
	for _, operation := range listOperations(t) {
		for _, name := range operation.FormNames {
			for _, text := range unusualTexts {
				response := client.Send(operation.Method, operation.BuildURL("", nil), []byte(url.Values{name: {text}}.Encode()))
				assertNoServerError(t, response, operation.String()+" "+name+" "+text)
			}
		}
	}
}

func TestBodyAtTheSizeLimitIsAccepted(t *testing.T) {
	body := []byte(`{"cursor":null,"mutations":[]}`)
	body = append(body, bytes.Repeat([]byte(" "), httpapi.MaxBodyBytes-len(body))...)

	testserver.Start(t).SignInNewUser().Send(http.MethodPost, "/sync", body).RequireStatus(http.StatusOK)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	server := testserver.Start(t)
	for name, contentLength := range map[string]int64{"declared length": httpapi.MaxBodyBytes + 1, "chunked": -1} {
		t.Run(name, func(t *testing.T) {
			body := io.NopCloser(bytes.NewReader(make([]byte, httpapi.MaxBodyBytes+1)))
			request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL+"/auth/code", body)
			require.NoError(t, err)
			request.ContentLength = contentLength

			response, err := http.DefaultClient.Do(request)

			require.NoError(t, err)
			defer response.Body.Close()
			assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
		})
	}
}

func TestUnknownRouteAndMethodGetJSONErrors(t *testing.T) {
	client := testserver.Start(t).NewClient()

	client.Send(http.MethodGet, "/unknown", nil).RequireError(http.StatusNotFound, "not_found")
	client.Send(http.MethodPatch, "/sync", nil).RequireError(http.StatusMethodNotAllowed, "method_not_allowed")
}
