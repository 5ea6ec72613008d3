// Package migrations embeds the numbered schema migrations.
package migrations

import "embed"

// Files holds every NNNN_name.up.sql file.
//
//go:embed *.sql
var Files embed.FS
