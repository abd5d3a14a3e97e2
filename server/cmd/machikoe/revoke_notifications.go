package main

import (
	"context"
	"fmt"
	"time"

	"machikoe/server/internal/push"
)

func revokeNotifications(ctx context.Context) error {
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.CheckMigrated(ctx); err != nil {
		return err
	}

	revokedCount, err := push.RevokeAll(ctx, db, time.Now())
	if err != nil {
		return err
	}
	fmt.Printf("Notifications revoked: %d.\n", revokedCount)
	return nil
}
