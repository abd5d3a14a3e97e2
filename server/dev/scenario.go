package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"machikoe/server/dev/feedstub"
	"machikoe/server/internal/httpapi"
	"machikoe/server/internal/outage"
	"machikoe/server/internal/weather/jmariver"
)

const (
	scenarioNoWarnings    = "no-warnings"
	scenarioTyphoon       = "typhoon"
	scenarioUpstreamError = "upstream-error"
)

var errUnknownScenario = fmt.Errorf("name must be %s, %s or %s", scenarioNoWarnings, scenarioTyphoon, scenarioUpstreamError)

// scenarios switches what the stub feeds report.
type scenarios struct {
	feeds  *feedstub.Stub
	server *httpapi.Server
}

// ServeHTTP handles POST /dev/scenario. The scenario is in effect when it responds.
func (s scenarios) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	var body struct {
		Name string `json:"name"`
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		http.Error(w, "decode request body: "+err.Error(), http.StatusBadRequest)
		return
	}
	switch err := s.apply(r.Context(), body.Name); {
	case errors.Is(err, errUnknownScenario):
		http.Error(w, err.Error(), http.StatusBadRequest)
	case err != nil:
		http.Error(w, err.Error(), http.StatusInternalServerError)
	default:
		w.WriteHeader(http.StatusNoContent)
	}
}

func (s scenarios) apply(ctx context.Context, name string) error {
	var orderErr error
	switch name {
	case scenarioNoWarnings:
		s.stubNoWarnings()
		orderErr = liftTyphoonOrder(ctx, s.server)
	case scenarioTyphoon:
		s.stubTyphoon()
		orderErr = issueTyphoonOrder(ctx, s.server)
	case scenarioUpstreamError:
		s.feeds.SetFault(feedstub.AllPaths, feedstub.RespondWithStatus(http.StatusInternalServerError))
	default:
		return errUnknownScenario
	}
	return errors.Join(orderErr, s.server.Weather.Refresh(ctx), s.server.Outages.Refresh(ctx))
}

func (s scenarios) stubNoWarnings() {
	s.feeds.SetFault(feedstub.AllPaths, nil)
	s.feeds.SetWarnings()
	s.feeds.IssueRiverForecast(jmariver.CodeLifted)
	s.feeds.SetOutages()
}

func (s scenarios) stubTyphoon() {
	const (
		landslideUrgentWarning = "49"
		heavyRainWarning       = "03"
		galeAdvisory           = "15"
		thunderstormAdvisory   = "14"
		riverFloodWarning      = "30"
	)
	s.feeds.SetFault(feedstub.AllPaths, nil)
	s.feeds.SetWarnings(landslideUrgentWarning, heavyRainWarning, galeAdvisory, thunderstormAdvisory)
	s.feeds.IssueRiverForecast(riverFloodWarning)
	s.feeds.SetOutages(
		outage.Area{Name: "本町", Households: 620, RestoreETA: "明日6時頃"},
		outage.Area{Name: "楢戸", Households: 280},
		outage.Area{Name: "柚木沢", Households: 5},
	)
}
