package live_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/live"
	"machikoe/server/internal/postgres/postgrestest"
)

func TestCountConnectedDevices_IgnoresInstanceThatStoppedReporting(t *testing.T) {
	db := postgrestest.NewDB(t)
	_, err := db.Exec(t.Context(), `
		INSERT INTO server_instances (id, connection_count, reported_at)
		VALUES ($1, 30, now()), ($2, 500, now() - interval '1 minute')`, uuid.New(), uuid.New())
	require.NoError(t, err)
	presence := live.Presence{DB: db, Hub: live.NewHub(1, nil), InstanceID: uuid.New()}

	deviceCount, err := presence.CountConnectedDevices(t.Context())

	require.NoError(t, err)
	assert.Equal(t, 30, deviceCount)
}
