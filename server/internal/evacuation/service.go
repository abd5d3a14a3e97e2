package evacuation

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/change"
	"machikoe/server/internal/language"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/push"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/town"
	"machikoe/server/internal/wording"
)

const lockKey = "evacuation_actions"

var auditActionsByKind = map[ActionKind]audit.Action{
	Issue:   "order.issue",
	Lower:   "order.lower",
	Lift:    "order.lift",
	Retract: "order.retract",
}

// Service previews and executes commands.
type Service struct {
	Town       town.Config
	Wording    *wording.Catalog
	Broadcasts *broadcast.Service
	Shelters   *shelter.Service
	Outbox     *push.Outbox
	Changes    *change.Bus
	Now        func() time.Time
}

// Preview is the text that a command would publish.
type Preview struct {
	wording.OrderTexts
	// Revision is that of the state that the text was rendered for.
	Revision int64
}

// Result is the outcome of an executed command.
type Result struct {
	BroadcastID uuid.UUID
	State       State
}

// Preview validates and renders command as Execute does, and writes nothing.
func (s *Service) Preview(ctx context.Context, querier postgres.Querier, command Command) (Preview, error) {
	planned, texts, err := s.planTransition(ctx, querier, command)
	if err != nil {
		return Preview{}, err
	}
	return Preview{OrderTexts: texts, Revision: planned.before.GetRevision()}, nil
}

// Execute changes the state, opens the shelters and publishes the broadcast
// with its push notification, all in tx. Concurrent commands run one at a time.
func (s *Service) Execute(ctx context.Context, tx *postgres.Tx, actor audit.Actor, command Command) (Result, error) {
	if err := tx.Lock(ctx, lockKey); err != nil {
		return Result{}, err
	}
	// Without shelters to open, an order does not wait for a running import.
	if len(command.ShelterIDs) > 0 {
		if err := shelter.LockForWrite(ctx, tx); err != nil {
			return Result{}, err
		}
	}
	planned, texts, err := s.planTransition(ctx, tx, command)
	if err != nil {
		return Result{}, err
	}

	if len(command.ShelterIDs) > 0 {
		if _, err := s.Shelters.SetStatus(ctx, tx, actor, shelter.StatusInput{ShelterIDs: command.ShelterIDs, IsOpen: true}); err != nil {
			return Result{}, err
		}
	}
	action, err := s.publishAction(ctx, tx, planned, texts)
	if err != nil {
		return Result{}, err
	}
	after := planned.before.Apply(action)
	if err := s.updateEarlierBroadcasts(ctx, tx, planned.before, after); err != nil {
		return Result{}, err
	}
	if err := audit.Record(ctx, tx, s.buildAuditEntry(actor, action, texts)); err != nil {
		return Result{}, err
	}
	return Result{BroadcastID: action.BroadcastID, State: after}, s.Changes.Announce(ctx, tx, change.EvacuationOrders)
}

// CheckBroadcastEditable refuses the broadcast of an order that is active or that a retraction
// can restore, because residents would then follow the edited text.
func CheckBroadcastEditable(ctx context.Context, querier postgres.Querier, broadcastID uuid.UUID) error {
	state, err := LoadState(ctx, querier)
	if err != nil || !state.canApply(broadcastID) {
		return err
	}
	return apperror.Conflict("order_active", "broadcast %s announces an evacuation order that has not been lifted", broadcastID)
}

func (s *Service) planTransition(ctx context.Context, querier postgres.Querier, command Command) (transition, wording.OrderTexts, error) {
	before, err := LoadState(ctx, querier)
	if err != nil {
		return transition{}, wording.OrderTexts{}, err
	}
	action, err := before.Decide(command, s.Town)
	if err != nil {
		return transition{}, wording.OrderTexts{}, err
	}
	shelters, err := shelter.ListOpenOrSelected(ctx, querier, command.ShelterIDs)
	if err != nil {
		return transition{}, wording.OrderTexts{}, err
	}
	if err := checkShelters(command, shelters); err != nil {
		return transition{}, wording.OrderTexts{}, err
	}

	planned := transition{command: command, action: action, before: before, after: before.Apply(action)}
	texts, err := s.Wording.RenderOrder(planned.buildAnnouncement(shelters))
	return planned, texts, err
}

// checkShelters requires that each shelter to open exists and suits the hazard.
func checkShelters(command Command, shelters []shelter.Shelter) error {
	for _, id := range command.ShelterIDs {
		if !slices.ContainsFunc(shelters, func(candidate shelter.Shelter) bool {
			return candidate.ID == id && candidate.IsSuitableFor(command.Hazard)
		}) {
			return apperror.Invalid(apperror.FieldError{Field: "shelterIds", Code: apperror.FieldInvalid, Parameter: id.String()})
		}
	}
	return nil
}

// publishAction publishes the broadcast and appends the action to the log.
func (s *Service) publishAction(ctx context.Context, tx *postgres.Tx, planned transition, texts wording.OrderTexts) (Action, error) {
	action := planned.action
	published, err := s.Broadcasts.PublishOrder(ctx, tx, broadcast.OrderPublication{
		Texts:             texts.Broadcasts,
		NotificationTexts: texts.Notifications,
		Level:             action.Level,
		Priority:          planned.getPriority(),
		IsPinned:          action.setsLevel(),
	})
	if err != nil {
		return Action{}, err
	}

	action.BroadcastID = published.ID
	// PostgreSQL stores microseconds; the response must equal later reads.
	action.CreatedAt = s.Now().Truncate(time.Microsecond)
	// A device keeps the highest revision that it has seen, so revisions follow
	// the clock and still grow after a database restore.
	action.Revision = max(planned.before.GetRevision()+1, action.CreatedAt.UnixMilli())
	return action, insertAction(ctx, tx, action)
}

// updateEarlierBroadcasts stores each changed status, and keeps a notification
// listed exactly while its broadcast holds for some district.
func (s *Service) updateEarlierBroadcasts(ctx context.Context, tx *postgres.Tx, before, after State) error {
	newStatuses := after.GetStatuses()
	for broadcastID, oldStatus := range before.GetStatuses() {
		newStatus := newStatuses[broadcastID]
		if newStatus == oldStatus {
			continue
		}
		err := s.Broadcasts.SetOrderStatus(ctx, tx, broadcastID, newStatus)
		switch {
		case err != nil:
		case isOutdated(newStatus):
			err = s.Outbox.Revoke(ctx, tx, broadcastID)
		case isOutdated(oldStatus):
			err = s.Outbox.Restore(ctx, tx, broadcastID)
		}
		if err != nil {
			return fmt.Errorf("update order broadcast %s to %s: %w", broadcastID, newStatus, err)
		}
	}
	return nil
}

func isOutdated(status broadcast.OrderStatus) bool {
	return status == broadcast.OrderSuperseded || status == broadcast.OrderRetracted
}

func (s *Service) buildAuditEntry(actor audit.Actor, action Action, texts wording.OrderTexts) audit.Entry {
	names := make([]string, len(action.DistrictIDs))
	for index, id := range action.DistrictIDs {
		district, _ := s.Town.FindDistrict(id)
		names[index] = cmp.Or(district.NameJa, id)
	}
	return audit.Entry{
		Actor:     actor,
		Action:    auditActionsByKind[action.Kind],
		SubjectID: action.BroadcastID.String(),
		Summary:   texts.Broadcasts[language.Japanese].Title + " " + strings.Join(names, "、"),
	}
}
