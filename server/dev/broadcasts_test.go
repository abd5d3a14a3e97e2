package main

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/town"
)

func TestSampleBroadcasts_AreNeverInTheFuture(t *testing.T) {
	t.Chdir("..")
	samples, err := readSampleBroadcasts()
	require.NoError(t, err)
	require.NotEmpty(t, samples)

	for hour := range 24 {
		now := time.Date(2027, time.January, 1, hour, 0, 0, 0, town.TimeZone)
		for _, sample := range samples {
			airedAt, err := sample.getAiredAt(now)

			require.NoError(t, err)
			assert.False(t, airedAt.After(now), "%q at hour %d", sample.TitleJa, hour)
		}
	}
}
