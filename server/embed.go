// Package tallyvan embeds the files at the module root.
package tallyvan

import _ "embed"

// OpenAPIDocument is the API contract, in YAML.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
