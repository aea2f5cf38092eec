// Package fastjson configures the JSON codec for request bodies, responses and stored records.
// With encoding/json, JSON takes about half of the server's time in a large sync.
package fastjson

import "github.com/bytedance/sonic"

// Codec differs from encoding/json in that it neither sorts map keys nor escapes HTML.
var Codec = sonic.Config{
	ValidateString: true,
	// A decoded string must not keep the whole request body in memory.
	CopyString: true,
	// Stored records are copied into responses as json.RawMessage; PostgreSQL has already validated them.
	NoValidateJSONMarshaler: true,
}.Froze()
