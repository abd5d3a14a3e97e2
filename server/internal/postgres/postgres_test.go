package postgres_test

import (
	"context"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/faultproxy"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/postgres/postgrestest"
)

func TestOpen_LimitsIdleTransactionsByDefault(t *testing.T) {
	var timeout string

	err := postgrestest.NewDB(t).QueryRow(t.Context(), `SHOW idle_in_transaction_session_timeout`).Scan(&timeout)

	require.NoError(t, err)
	assert.Equal(t, "1min", timeout)
}

func TestLock_IsReleasedWhenItsHolderLosesTheNetwork(t *testing.T) {
	databaseURL := postgrestest.NewDatabaseURL(t)
	proxy, proxyURL := faultproxy.StartForURL(t, databaseURL)
	holderURL, err := url.Parse(proxyURL)
	require.NoError(t, err)
	query := holderURL.Query()
	query.Set("idle_in_transaction_session_timeout", "1s")
	holderURL.RawQuery = query.Encode()
	holder, peer := postgrestest.Open(t, holderURL.String()), postgrestest.Open(t, databaseURL)
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()

	var peerErr error
	holderErr := holder.InTx(ctx, func(tx *postgres.Tx) error {
		require.NoError(t, tx.Lock(ctx, "orders"))
		proxy.SetMode(faultproxy.Hang)
		defer proxy.SetMode(faultproxy.Reset)
		peerErr = peer.InTx(ctx, func(peerTx *postgres.Tx) error { return peerTx.Lock(ctx, "orders") })
		return nil
	})

	assert.NoError(t, peerErr)
	assert.True(t, postgres.IsUnavailable(holderErr), "holderErr: %v", holderErr)
}

func TestOpen_NamesVariableAndOmitsPasswordWhenUnreachable(t *testing.T) {
	proxy, _ := faultproxy.StartForURL(t, postgrestest.NewDatabaseURL(t))
	proxy.SetMode(faultproxy.Reset)

	_, err := postgres.Open(t.Context(), "postgres://user:secret-password@"+proxy.Address+"/machikoe")

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "secret-password")
}
