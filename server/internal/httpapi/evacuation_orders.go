package httpapi

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/evacuation"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/push"
	"machikoe/server/internal/responsecache"
	"machikoe/server/internal/shelter"
)

var actionKindsByLiftReason = map[api.OrderLiftReason]evacuation.ActionKind{
	api.OrderLiftReasonEnded:         evacuation.Lift,
	api.OrderLiftReasonIssuedInError: evacuation.Retract,
}

func (s *Server) ListEvacuationOrders(w http.ResponseWriter, r *http.Request) {
	s.servePublic(w, r, responsecache.Key{Name: "evacuationOrders"}, s.loadEvacuationOrders)
}

func (s *Server) loadEvacuationOrders(ctx context.Context) (any, error) {
	state, err := evacuation.LoadState(ctx, s.DB)
	return toAPIOrderList(state), err
}

func (s *Server) ListStaffEvacuationOrders(w http.ResponseWriter, r *http.Request) {
	state, err := evacuation.LoadState(r.Context(), s.DB)
	if err != nil {
		writeError(w, r, err)
		return
	}
	orders := toAPIOrderList(state).Items
	broadcastIDs := mapSlice(orders, func(order api.EvacuationOrder) uuid.UUID { return order.BroadcastID })
	deviceCounts, err := push.CountSentDevices(r.Context(), s.DB, broadcastIDs)

	items := mapSlice(orders, func(order api.EvacuationOrder) api.StaffEvacuationOrder {
		item := api.StaffEvacuationOrder{
			Level: order.Level, Hazard: order.Hazard, DistrictIds: order.DistrictIds,
			IssuedAt: order.IssuedAt, BroadcastID: order.BroadcastID,
		}
		if count, ok := deviceCounts[order.BroadcastID]; ok {
			item.SentDeviceCount = &count
		}
		return item
	})
	writeResult(w, r, api.StaffEvacuationOrderList{Items: items, Revision: state.GetRevision()}, err)
}

func (s *Server) IssueEvacuationOrder(w http.ResponseWriter, r *http.Request, _ api.IssueEvacuationOrderParams) {
	var body api.OrderIssueInput
	if !readJSON(w, r, &body) {
		return
	}
	s.serveOrderCommand(w, r, http.StatusCreated, toIssueCommand(body))
}

func (s *Server) LowerEvacuationOrder(w http.ResponseWriter, r *http.Request, _ api.LowerEvacuationOrderParams) {
	var body api.OrderLowerInput
	if !readJSON(w, r, &body) {
		return
	}
	s.serveOrderCommand(w, r, http.StatusOK, toLowerCommand(body))
}

func (s *Server) LiftEvacuationOrder(w http.ResponseWriter, r *http.Request, _ api.LiftEvacuationOrderParams) {
	var body api.OrderLiftInput
	if !readJSON(w, r, &body) {
		return
	}
	s.serveOrderCommand(w, r, http.StatusOK, toLiftCommand(body))
}

func (s *Server) PreviewEvacuationOrder(w http.ResponseWriter, r *http.Request) {
	var body api.OrderPreviewInput
	if !readJSON(w, r, &body) {
		return
	}
	command, err := toPreviewCommand(body)
	if err != nil {
		writeError(w, r, err)
		return
	}

	preview, err := s.Orders.Preview(r.Context(), s.DB, command)
	writeResult(w, r, api.OrderPreview{
		Broadcasts:    toAPITexts(preview.Broadcasts),
		Notifications: toAPITexts(preview.Notifications),
		Revision:      preview.Revision,
	}, err)
}

func (s *Server) serveOrderCommand(w http.ResponseWriter, r *http.Request, status int, command evacuation.Command) {
	s.serveWrite(w, r, status, command, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error) {
		result, err := s.Orders.Execute(ctx, tx, actor, command)
		return api.OrderActionResult{BroadcastID: result.BroadcastID, Orders: toAPIOrderList(result.State)}, err
	})
}

func toIssueCommand(input api.OrderIssueInput) evacuation.Command {
	return evacuation.Command{
		Kind: evacuation.Issue, Level: int(input.Level), Hazard: shelter.Hazard(input.Hazard),
		DistrictIDs: input.DistrictIds, ShelterIDs: input.ShelterIds, Revision: input.Revision,
	}
}

func toLowerCommand(input api.OrderLowerInput) evacuation.Command {
	return evacuation.Command{
		Kind: evacuation.Lower, Level: int(input.Level), Hazard: shelter.Hazard(input.Hazard),
		DistrictIDs: input.DistrictIds, Revision: input.Revision,
	}
}

func toLiftCommand(input api.OrderLiftInput) evacuation.Command {
	return evacuation.Command{
		Kind: actionKindsByLiftReason[input.Reason], Hazard: shelter.Hazard(input.Hazard),
		DistrictIDs: input.DistrictIds, Revision: input.Revision,
	}
}

func toPreviewCommand(input api.OrderPreviewInput) (evacuation.Command, error) {
	var commands []evacuation.Command
	if input.Issue != nil {
		commands = append(commands, toIssueCommand(*input.Issue))
	}
	if input.Lower != nil {
		commands = append(commands, toLowerCommand(*input.Lower))
	}
	if input.Lift != nil {
		commands = append(commands, toLiftCommand(*input.Lift))
	}
	if len(commands) != 1 {
		return evacuation.Command{}, apperror.Malformed("expected exactly one of issue, lower and lift, got %d", len(commands))
	}
	return commands[0], nil
}

func toAPIOrderList(state evacuation.State) api.EvacuationOrderList {
	items := mapSlice(state.ListOrders(), func(order evacuation.Order) api.EvacuationOrder {
		return api.EvacuationOrder{
			Level: api.OrderLevel(order.Level), Hazard: api.Hazard(order.Hazard), DistrictIds: order.DistrictIDs,
			IssuedAt: order.IssuedAt.UTC(), BroadcastID: order.BroadcastID,
		}
	})
	return api.EvacuationOrderList{Items: items, Revision: state.GetRevision()}
}
