package metrics

import (
	"context"
	"math"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"machikoe/server/internal/feed"
)

// queryTimeout keeps a scrape within Prometheus's default timeout while the database hangs.
const queryTimeout = 2 * time.Second

var (
	connectedDevicesDesc = prometheus.NewDesc("machikoe_connected_devices",
		"Open WebSocket connections of this instance.", nil, nil)
	databaseUpDesc = prometheus.NewDesc("machikoe_database_up",
		"1 if PostgreSQL answers, otherwise 0.", nil, nil)
	feedAgeDesc = prometheus.NewDesc("machikoe_feed_age_seconds",
		"Time since the last successful refresh of a feed; +Inf if there is none or it cannot be read.",
		[]string{"feed"}, nil)
)

// State is read on each scrape.
type State struct {
	Now                   func() time.Time
	CountConnectedDevices func() int
	PingDatabase          func(ctx context.Context) error
	// Feeds is keyed by the value of the label "feed".
	Feeds map[string]Feed
}

// Feed is a service that stores data from an outside provider.
type Feed interface {
	GetStatus(ctx context.Context) (feed.Status, error)
}

// ObserveState adds the gauges of state. Call it once.
func (m *Registry) ObserveState(state State) {
	m.registry.MustRegister(stateCollector(state))
}

type stateCollector State

func (stateCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- connectedDevicesDesc
	descriptions <- databaseUpDesc
	descriptions <- feedAgeDesc
}

func (c stateCollector) Collect(samples chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()

	samples <- prometheus.MustNewConstMetric(connectedDevicesDesc, prometheus.GaugeValue, float64(c.CountConnectedDevices()))

	databaseUp := 0.0
	if c.PingDatabase(ctx) == nil {
		databaseUp = 1
	}
	samples <- prometheus.MustNewConstMetric(databaseUpDesc, prometheus.GaugeValue, databaseUp)

	for name, service := range c.Feeds {
		status, err := service.GetStatus(ctx)
		if status.Health == feed.HealthNotConfigured {
			continue
		}
		// An unknown age must exceed every alert threshold.
		age := math.Inf(1)
		if err == nil && status.FetchedAt != nil {
			age = c.Now().Sub(*status.FetchedAt).Seconds()
		}
		samples <- prometheus.MustNewConstMetric(feedAgeDesc, prometheus.GaugeValue, age, name)
	}
}
