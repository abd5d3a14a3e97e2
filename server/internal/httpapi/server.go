// Package httpapi implements openapi.yaml. Each resource has one file, whose
// handlers decode the request, call a subject package and map its result.
package httpapi

import (
	"net/netip"
	"time"

	"machikoe/server/internal/analytics"
	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/change"
	"machikoe/server/internal/evacuation"
	"machikoe/server/internal/filestore"
	"machikoe/server/internal/hazardmap"
	"machikoe/server/internal/live"
	"machikoe/server/internal/metrics"
	"machikoe/server/internal/outage"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/push"
	"machikoe/server/internal/responsecache"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/staff"
	"machikoe/server/internal/town"
	"machikoe/server/internal/weather"
	"machikoe/server/internal/wording"
)

// Server holds the dependencies of the handlers. Package app fills it.
type Server struct {
	DB             *postgres.DB
	Cache          *responsecache.Cache
	Changes        *change.Bus
	Files          *filestore.Store
	Hub            *live.Hub
	Metrics        *metrics.Registry
	Outbox         *push.Outbox
	Presence       live.Presence
	Town           town.Config
	TrustedProxies []netip.Prefix
	Now            func() time.Time

	Analytics  *analytics.Service
	Broadcasts *broadcast.Service
	HazardMaps *hazardmap.Service
	Orders     *evacuation.Service
	Outages    *outage.Service
	Shelters   *shelter.Service
	Staff      *staff.Service
	Weather    *weather.Service
	Wording    *wording.Catalog
}
