package moderation

import (
	"time"

	"vanfolk/server/api"
)

// transition is what an action does to a target in its current state.
type transition struct {
	// isAllowed is false if the target is not in the state that the action expects.
	isAllowed       bool
	columns         columnValues
	resolvesReports bool
	// notification is empty if the owner is not notified.
	notification api.NotificationKind
}

func getTransition(action api.ModerationActionKind, target lockedTarget, reason *string, now time.Time) transition {
	switch action {
	case api.ModerationActionKindApprove:
		return transition{
			isAllowed:    target.isPending(),
			columns:      columnValues{"status": api.SubmissionStatusApproved},
			notification: api.NotificationKindApproved,
		}
	case api.ModerationActionKindReject:
		return transition{
			isAllowed:    target.isPending(),
			columns:      columnValues{"status": api.SubmissionStatusRejected, "reject_reason": reason},
			notification: api.NotificationKindRejected,
		}
	case api.ModerationActionKindHide:
		return transition{
			// A moderator can confirm an automatic hiding, which adds the reason.
			isAllowed:       !target.isHiddenByModerator(),
			columns:         columnValues{"hidden_at": now, "hidden_reason": reason},
			resolvesReports: true,
			notification:    api.NotificationKindHidden,
		}
	case api.ModerationActionKindRestore:
		return getRestoreTransition(target)
	case api.ModerationActionKindDismiss:
		if target.IsHidden() && !target.isHiddenByModerator() {
			return getRestoreTransition(target)
		}
		return transition{isAllowed: len(target.openReports) > 0, resolvesReports: true}
	case api.ModerationActionKindSuspend:
		return transition{
			isAllowed:       !target.isSuspended(),
			columns:         columnValues{"status": api.UserStatusSuspended, "suspension_reason": reason},
			resolvesReports: true,
			notification:    api.NotificationKindSuspended,
		}
	case api.ModerationActionKindUnsuspend:
		return transition{
			isAllowed:    target.isSuspended(),
			columns:      columnValues{"status": api.UserStatusActive, "suspension_reason": nil},
			notification: api.NotificationKindUnsuspended,
		}
	default:
		return transition{}
	}
}

func getRestoreTransition(target lockedTarget) transition {
	return transition{
		isAllowed:       target.IsHidden(),
		columns:         columnValues{"hidden_at": nil, "hidden_reason": nil},
		resolvesReports: true,
		notification:    api.NotificationKindRestored,
	}
}

// getAutomaticHideTransition leaves the reports open, so that the item stays in the queue.
func getAutomaticHideTransition(now time.Time) transition {
	return transition{isAllowed: true, columns: columnValues{"hidden_at": now}, notification: api.NotificationKindHidden}
}
