package httpapi

import (
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/oapi-codegen/runtime"

	"duedam/server/internal/fastjson"
)

// Both libraries take their JSON codec only as a process-wide setting.
func init() {
	runtime.SetJSONCodec(fastjson.Codec)
	openapi3filter.RegisterBodyDecoder(gin.MIMEJSON, decodeJSONBody)
}

// decodeJSONBody also refuses data after the JSON value, which the library's own decoder drops.
func decodeJSONBody(body io.Reader, _ http.Header, _ *openapi3.SchemaRef, _ openapi3filter.EncodingFn) (any, error) {
	data, err := io.ReadAll(body)
	if err != nil {
		return nil, err
	}
	var value any
	err = fastjson.Codec.Unmarshal(data, &value)
	return value, err
}
