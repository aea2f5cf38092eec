package httpapi

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"duedam/server/internal/apperror"
	"duedam/server/internal/caller"
	"duedam/server/internal/validation"
)

const (
	// MaxBodyBytes is the largest request body accepted.
	MaxBodyBytes   = 4 << 20
	requestTimeout = 30 * time.Second
	syncPath       = "/sync"
)

var errBodyTooLarge = apperror.New(http.StatusRequestEntityTooLarge, "payload_too_large",
	fmt.Sprintf("the request body exceeds %d bytes", MaxBodyBytes))

var validationOptions = &openapi3filter.Options{
	SkipSettingDefaults:     true,
	KeepValidatedValue:      true,
	SchemaValidationOptions: validation.SchemaOptions,
}

// requestGuard enforces openapi.yaml before a handler runs: its security requirement, then its schemas.
type requestGuard struct {
	spec          *openapi3.T
	authenticator Authenticator
}

func (g *requestGuard) handleRequest(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Header("Cache-Control", "no-store")

	if err := g.checkRequest(c); err != nil {
		AbortWithError(c, err)
		return
	}
	c.Next()
}

func (g *requestGuard) checkRequest(c *gin.Context) error {
	if c.Request.ContentLength > MaxBodyBytes {
		return errBodyTooLarge
	}
	input := g.buildValidationInput(c)
	if err := g.identifyCaller(c, input.Route.Operation); err != nil {
		return err
	}
	input.Request = c.Request
	if err := validateParameters(c.Request.Context(), input); err != nil {
		return err
	}
	return validateBody(c, input)
}

// buildValidationInput finds the operation from the route that Gin has already matched.
func (g *requestGuard) buildValidationInput(c *gin.Context) *openapi3filter.RequestValidationInput {
	path := c.FullPath()
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		path = strings.Replace(path, ":"+parameter.Key, "{"+parameter.Key+"}", 1)
		pathParameters[parameter.Key] = parameter.Value
	}
	pathItem := g.spec.Paths.Value(path)
	route := &routers.Route{
		Spec: g.spec, Path: path, PathItem: pathItem, Method: c.Request.Method, Operation: pathItem.GetOperation(c.Request.Method),
	}
	return &openapi3filter.RequestValidationInput{Route: route, PathParams: pathParameters, Options: validationOptions}
}

// identifyCaller requires a session unless the operation declares `security: []`.
func (g *requestGuard) identifyCaller(c *gin.Context, operation *openapi3.Operation) error {
	current := caller.Caller{IP: c.ClientIP()}
	if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
		scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return apperror.ErrUnauthorized
		}
		session, err := g.authenticator.Authenticate(c.Request.Context(), token)
		if err != nil {
			return err
		}
		current.UserID, current.SessionID = session.UserID, session.ID
	}
	c.Request = c.Request.WithContext(caller.NewContext(c.Request.Context(), current))
	return nil
}

func validateParameters(ctx context.Context, input *openapi3filter.RequestValidationInput) error {
	for _, parameters := range []openapi3.Parameters{input.Route.PathItem.Parameters, input.Route.Operation.Parameters} {
		for _, parameter := range parameters {
			if err := openapi3filter.ValidateParameter(ctx, input, parameter.Value); err != nil {
				_, reason, isSchemaError := validation.DescribeSchemaError(err)
				if !isSchemaError {
					reason = "is missing or has the wrong type"
				}
				return apperror.NewInvalidField(parameter.Value.Name, reason)
			}
		}
	}
	return nil
}

func validateBody(c *gin.Context, input *openapi3filter.RequestValidationInput) error {
	requestBody := input.Route.Operation.RequestBody
	if requestBody == nil {
		return nil
	}
	if err := bufferBody(c); err != nil {
		return err
	}

	if err := openapi3filter.ValidateRequestBody(c.Request.Context(), input, requestBody.Value); err != nil {
		if path, reason, _ := validation.DescribeSchemaError(err); path != "" {
			return apperror.NewInvalidField(path, reason)
		}
		return apperror.NewInvalidRequest("the request body must be a JSON object sent as application/json")
	}
	// /sync checks each mutation itself, so that one bad string does not block the client's queue.
	if input.Route.Path == syncPath {
		return nil
	}
	return rejectNUL(c.Request.Body)
}

// bufferBody reads the body within the size limit. It refuses invalid UTF-8, which decoding would silently repair.
func bufferBody(c *gin.Context) error {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, MaxBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}
	if err != nil {
		return apperror.NewInvalidRequest("the request body could not be read")
	}
	if !utf8.Valid(body) {
		return apperror.NewInvalidRequest("the request body is not valid UTF-8")
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

func rejectNUL(body io.Reader) error {
	validatedBody, ok := body.(interface{ ValidatedValue() any })
	if !ok {
		return nil
	}
	members, _ := validatedBody.ValidatedValue().(map[string]any)
	for name, value := range members {
		if validation.ContainsNUL(value) {
			return apperror.NewInvalidField(name, validation.NULReason)
		}
	}
	return nil
}
