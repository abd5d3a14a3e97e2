// Package change tells every server instance which public resources a
// transaction has changed.
package change

import (
	"context"
	"fmt"
	"strings"

	"machikoe/server/internal/postgres"
)

// Channel is the PostgreSQL NOTIFY channel. A payload is a comma-separated
// list of resources.
const Channel = "resource_changes"

// Resource names a group of public responses that change together.
type Resource string

// The values of Resource in openapi.yaml.
const (
	Broadcasts       Resource = "broadcasts"
	EvacuationOrders Resource = "evacuationOrders"
	Shelters         Resource = "shelters"
	HazardMaps       Resource = "hazardMaps"
	Weather          Resource = "weather"
	Outages          Resource = "outages"
	Notifications    Resource = "notifications"
)

// Bus publishes changes. Its zero value is ready to use.
type Bus struct {
	invalidators []func(resources ...Resource)
}

// OnLocalChange registers invalidate for the changes that this instance
// commits. Call it during start-up, before the first Announce.
func (b *Bus) OnLocalChange(invalidate func(resources ...Resource)) {
	b.invalidators = append(b.invalidators, invalidate)
}

// Announce issues NOTIFY in tx and invalidates resources on this instance
// after the commit, before the writer receives its response.
func (b *Bus) Announce(ctx context.Context, tx *postgres.Tx, resources ...Resource) error {
	names := make([]string, len(resources))
	for index, resource := range resources {
		names[index] = string(resource)
	}
	if _, err := tx.Exec(ctx, `SELECT pg_notify($1, $2)`, Channel, strings.Join(names, ",")); err != nil {
		return fmt.Errorf("announce change of %v: %w", resources, err)
	}

	tx.AfterCommit(func(context.Context) {
		for _, invalidate := range b.invalidators {
			invalidate(resources...)
		}
	})
	return nil
}

// ParsePayload returns the resources in a payload of Channel.
func ParsePayload(payload string) []Resource {
	var resources []Resource
	for name := range strings.SplitSeq(payload, ",") {
		resources = append(resources, Resource(name))
	}
	return resources
}
