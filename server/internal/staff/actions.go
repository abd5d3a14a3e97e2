package staff

import (
	"context"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/postgres"
)

const (
	actionSignIn           audit.Action = "session.create"
	actionSignOut          audit.Action = "session.delete"
	actionChangePassword   audit.Action = "password.change"
	actionResetPassword    audit.Action = "password.reset"
	actionCreate           audit.Action = "user.create"
	actionInvite           audit.Action = "user.invite"
	actionAcceptInvitation audit.Action = "user.accept_invitation"
	actionPromote          audit.Action = "user.promote"
	actionDemote           audit.Action = "user.demote"
	actionDeactivate       audit.Action = "user.deactivate"
	actionReactivate       audit.Action = "user.reactivate"
)

func recordAction(ctx context.Context, tx *postgres.Tx, actor audit.Actor, action audit.Action, subject User) error {
	return audit.Record(ctx, tx, audit.Entry{
		Actor: actor, Action: action, SubjectID: subject.ID.String(), Summary: subject.Email,
	})
}

// recordChanges records one entry for the role and one for the status, where
// they differ between before and after.
func recordChanges(ctx context.Context, tx *postgres.Tx, actor audit.Actor, before, after User) error {
	for _, change := range []struct {
		action     audit.Action
		hasApplied bool
	}{
		{actionPromote, before.Role == RoleEditor && after.Role == RoleAdmin},
		{actionDemote, before.Role == RoleAdmin && after.Role == RoleEditor},
		{actionDeactivate, before.IsActive && !after.IsActive},
		{actionReactivate, !before.IsActive && after.IsActive},
	} {
		if !change.hasApplied {
			continue
		}
		if err := recordAction(ctx, tx, actor, change.action, after); err != nil {
			return err
		}
	}
	return nil
}
