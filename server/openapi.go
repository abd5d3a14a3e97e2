// Package server embeds the API contract, from which httpapi reads the role
// that each operation requires.
package server

import _ "embed"

// OpenAPI is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPI []byte
