// Package migrations embeds the goose migrations into the server binary.
package migrations

import "embed"

// FS holds the SQL files, which goose applies in name order.
//
//go:embed *.sql
var FS embed.FS
