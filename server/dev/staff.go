package main

import (
	"context"
	"path/filepath"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/httpapi"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/staff"
)

func seedLogins(ctx context.Context, tx *postgres.Tx, _ *httpapi.Server) error {
	var logins map[staff.Role]struct{ Email, Password string }
	if err := readJSONFile(filepath.Join(devDirectory, "logins.json"), &logins); err != nil {
		return err
	}
	for role, login := range logins {
		input := staff.NewUser{Email: login.Email, Password: login.Password, Role: role}
		if _, err := staff.CreateUser(ctx, tx, audit.CommandLineActor, input); err != nil {
			return err
		}
	}
	return nil
}
