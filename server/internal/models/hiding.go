package models

import (
	"time"

	"vanfolk/server/api"
)

// Hiding is stored apart from an item's own status, so that restoring the item keeps that status.
type Hiding struct {
	HiddenAt *time.Time
	// HiddenReason is nil if reports hid the item automatically.
	HiddenReason *string
}

// IsHidden reports whether the item is hidden.
func (hiding Hiding) IsHidden() bool {
	return hiding.HiddenAt != nil
}

// GetContentStatus returns the API status of an item that has no status of its own.
func (hiding Hiding) GetContentStatus() api.ContentStatus {
	if hiding.IsHidden() {
		return api.ContentStatusHidden
	}
	return api.ContentStatusVisible
}
