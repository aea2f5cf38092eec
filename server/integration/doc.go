// Package integration tests the server as a whole: access control and bad input on every route of openapi.yaml,
// and the production binary under faults.
package integration
