package jmaatom_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/realsample"
	"machikoe/server/internal/weather/jmaatom"
)

func buildFeed(links ...string) []byte {
	body := `<feed xmlns="http://www.w3.org/2005/Atom"><updated>2026-10-10T17:00:00Z</updated>`
	for _, link := range links {
		body += `<entry><updated>2026-10-10T15:00:00Z</updated><link href="` + link + `"/></entry>`
	}
	return []byte(body + `</feed>`)
}

func TestParse_KeepsOnlyRiverTelegrams(t *testing.T) {
	for dataType, expectedCount := range map[string]int{"VXKO49": 0, "VXKO50": 1, "VXKO89": 1, "VXKO90": 0, "VPWW53": 0} {
		t.Run(dataType, func(t *testing.T) {
			feed, err := jmaatom.Parse(buildFeed("https://jma.invalid/data/1_0_" + dataType + "_110000.xml"))

			require.NoError(t, err)
			assert.Len(t, feed.RiverEntries, expectedCount)
		})
	}
}

func TestParse_DropsHostOfLink(t *testing.T) {
	feed, err := jmaatom.Parse(buildFeed("https://other.invalid/data/1_0_VXKO50_110000.xml"))

	require.NoError(t, err)
	assert.Equal(t, "/data/1_0_VXKO50_110000.xml", feed.RiverEntries[0].Path)
}

func TestParse_StartsAtOldestEntry(t *testing.T) {
	feed, err := jmaatom.Parse(buildFeed("https://jma.invalid/data/1_0_VPWW53_110000.xml"))

	require.NoError(t, err)
	assert.Equal(t, 2*time.Hour, feed.UpdatedAt.Sub(feed.StartsAt))
}

func TestParse_CoversTenMinutesWithoutEntries(t *testing.T) {
	feed, err := jmaatom.Parse(buildFeed())

	require.NoError(t, err)
	assert.Equal(t, 10*time.Minute, feed.UpdatedAt.Sub(feed.StartsAt))
}

func TestParse_RejectsMalformedFeed(t *testing.T) {
	for name, body := range map[string][]byte{
		"other root element": []byte(`<html><updated>2026-10-10T17:00:00Z</updated></html>`),
		"no update time":     []byte(`<feed xmlns="http://www.w3.org/2005/Atom"></feed>`),
		"entry without link": buildFeed(""),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := jmaatom.Parse(body)

			assert.Error(t, err)
		})
	}
}

func TestParse_ReadsRealFeed(t *testing.T) {
	feed, err := jmaatom.Parse(realsample.Read(t, "feeds/jma/feed_extra.xml"))

	require.NoError(t, err)
	assert.Empty(t, feed.RiverEntries)
	assert.Greater(t, feed.UpdatedAt.Sub(feed.StartsAt), time.Hour)
}

func FuzzParse(f *testing.F) {
	f.Add(buildFeed("https://jma.invalid/data/1_0_VXKO50_110000.xml"))
	f.Add(buildFeed("/../data/1_0_VXKO50_110000.xml"))

	f.Fuzz(func(t *testing.T, body []byte) {
		feed, _ := jmaatom.Parse(body)

		assert.False(t, feed.StartsAt.After(feed.UpdatedAt))
		for _, entry := range feed.RiverEntries {
			assert.True(t, strings.HasPrefix(entry.Path, "/"))
			assert.NotContains(t, entry.Path, "..")
		}
	})
}
