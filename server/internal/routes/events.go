package routes

import (
	"context"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/pagination"
)

// ListEvents handles GET /events.
func (h *Handler) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	page, err := h.events.ListEvents(ctx, access.GetViewer(ctx), request.Params)
	return api.ListEvents200JSONResponse(page), err
}

// CreateEvent handles POST /events.
func (h *Handler) CreateEvent(ctx context.Context, request api.CreateEventRequestObject) (api.CreateEventResponseObject, error) {
	event, err := h.events.CreateEvent(ctx, access.GetViewer(ctx), *request.Body)
	return api.CreateEvent201JSONResponse(event), err
}

// GetEvent handles GET /events/{id}.
func (h *Handler) GetEvent(ctx context.Context, request api.GetEventRequestObject) (api.GetEventResponseObject, error) {
	event, err := h.events.GetEvent(ctx, access.GetViewer(ctx), request.ID)
	return api.GetEvent200JSONResponse(event), err
}

// UpdateEvent handles PATCH /events/{id}.
func (h *Handler) UpdateEvent(ctx context.Context, request api.UpdateEventRequestObject) (api.UpdateEventResponseObject, error) {
	event, err := h.events.UpdateEvent(ctx, access.GetViewer(ctx), request.ID, *request.Body)
	return api.UpdateEvent200JSONResponse(event), err
}

// DeleteEvent handles DELETE /events/{id}.
func (h *Handler) DeleteEvent(ctx context.Context, request api.DeleteEventRequestObject) (api.DeleteEventResponseObject, error) {
	return api.DeleteEvent204Response{}, h.events.DeleteEvent(ctx, access.GetViewer(ctx), request.ID)
}

// SetAttendance handles PUT /events/{id}/attendance.
func (h *Handler) SetAttendance(ctx context.Context, request api.SetAttendanceRequestObject) (api.SetAttendanceResponseObject, error) {
	event, err := h.events.SetAttendance(ctx, access.GetViewer(ctx), request.ID, *request.Body)
	return api.SetAttendance200JSONResponse(event), err
}

// DeleteAttendance handles DELETE /events/{id}/attendance.
func (h *Handler) DeleteAttendance(ctx context.Context, request api.DeleteAttendanceRequestObject) (api.DeleteAttendanceResponseObject, error) {
	event, err := h.events.DeleteAttendance(ctx, access.GetViewer(ctx), request.ID)
	return api.DeleteAttendance200JSONResponse(event), err
}

// ListAttendees handles GET /events/{id}/attendees.
func (h *Handler) ListAttendees(ctx context.Context, request api.ListAttendeesRequestObject) (api.ListAttendeesResponseObject, error) {
	page, err := h.events.ListAttendees(ctx, access.GetViewer(ctx), request.ID, pagination.Request(request.Params))
	return api.ListAttendees200JSONResponse(page), err
}
