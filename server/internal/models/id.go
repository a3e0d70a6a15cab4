package models

import "github.com/google/uuid"

// NewID returns a time-ordered id, which keeps index inserts on adjacent pages.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// ResolveID returns the client-generated id of a create request, or a new id.
func ResolveID(clientID *uuid.UUID) uuid.UUID {
	// GORM treats the zero UUID as an absent primary key.
	if clientID == nil || *clientID == uuid.Nil {
		return NewID()
	}
	return *clientID
}
