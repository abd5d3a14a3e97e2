// Package metrics exposes one server instance to Prometheus. Every label has a fixed set of
// values, so no client can create a series.
package metrics

import (
	"cmp"
	"context"
	"net/http"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"machikoe/server/internal/push"
)

const unmatchedLabel = "unmatched"

// Registry holds the metrics of one instance.
type Registry struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
	pushSends        *prometheus.CounterVec
}

// NewRegistry returns a Registry that also reports the Go runtime and the process.
func NewRegistry() *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	return &Registry{
		registry: registry,
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "machikoe_http_request_duration_seconds",
			Help:    "Duration of HTTP requests, by method, route pattern and status.",
			Buckets: []float64{0.001, 0.01, 0.1, 0.5, 1, 5},
		}, []string{"method", "route", "status"}),
		pushSends: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "machikoe_push_sends_total",
			Help: "Attempts to hand a push notification to the instances, by result.",
		}, []string{"result"}),
	}
}

// NewHandler returns the handler of GET /metrics.
func (m *Registry) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

// ObserveRequests is middleware for a chi router.
func (m *Registry) ObserveRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(recorder, r)

		method, route := r.Method, chi.RouteContext(r.Context()).RoutePattern()
		if route == "" {
			method, route = unmatchedLabel, unmatchedLabel
		}
		status := strconv.Itoa(cmp.Or(recorder.Status(), http.StatusOK))
		m.requestDurations.WithLabelValues(method, route, status).Observe(time.Since(startedAt).Seconds())
	})
}

// ObserveSender returns a Sender that counts the results of sender.
func (m *Registry) ObserveSender(sender push.Sender) push.Sender {
	return observedSender{
		sender:    sender,
		successes: m.pushSends.WithLabelValues("success"),
		failures:  m.pushSends.WithLabelValues("failure"),
	}
}

type observedSender struct {
	sender              push.Sender
	successes, failures prometheus.Counter
}

func (s observedSender) Send(ctx context.Context, notification push.Notification) error {
	if err := s.sender.Send(ctx, notification); err != nil {
		s.failures.Inc()
		return err
	}
	s.successes.Inc()
	return nil
}
