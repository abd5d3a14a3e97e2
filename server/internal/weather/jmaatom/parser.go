// Package jmaatom parses the Atom feeds in which JMA lists its XML telegrams.
package jmaatom

import (
	"encoding/xml"
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"time"
)

// minimumRetention is how far back JMA guarantees that a feed reaches.
const minimumRetention = 10 * time.Minute

// riverTelegramPath matches the telegram types VXKO50 to VXKO89.
var riverTelegramPath = regexp.MustCompile(`^/[\w/]+_VXKO[5-8]\d_\w+\.xml$`)

// Entry is a link to one telegram.
type Entry struct {
	// Path omits the link's host, so that a feed cannot redirect the server elsewhere.
	Path      string
	UpdatedAt time.Time
}

// Feed lists every river-flood telegram issued between StartsAt and UpdatedAt.
type Feed struct {
	StartsAt     time.Time
	UpdatedAt    time.Time
	RiverEntries []Entry
}

type wireFeed struct {
	XMLName xml.Name  `xml:"http://www.w3.org/2005/Atom feed"`
	Updated time.Time `xml:"updated"`
	Entries []struct {
		Updated time.Time `xml:"updated"`
		Link    struct {
			Href string `xml:"href,attr"`
		} `xml:"link"`
	} `xml:"entry"`
}

// Parse reads extra.xml or extra_l.xml.
func Parse(body []byte) (Feed, error) {
	var document wireFeed
	if err := xml.Unmarshal(body, &document); err != nil {
		return Feed{}, fmt.Errorf("decode Atom feed: %w", err)
	}
	if document.Updated.IsZero() {
		return Feed{}, errors.New("feed lacks the updated element")
	}

	feed := Feed{StartsAt: document.Updated.Add(-minimumRetention), UpdatedAt: document.Updated}
	for index, entry := range document.Entries {
		link, err := url.Parse(entry.Link.Href)
		if err != nil || link.Path == "" || entry.Updated.IsZero() {
			return Feed{}, fmt.Errorf("feed entry %d lacks a valid link or updated element", index)
		}
		if entry.Updated.Before(feed.StartsAt) {
			feed.StartsAt = entry.Updated
		}
		if riverTelegramPath.MatchString(link.Path) {
			feed.RiverEntries = append(feed.RiverEntries, Entry{Path: link.Path, UpdatedAt: entry.Updated})
		}
	}
	return feed, nil
}
