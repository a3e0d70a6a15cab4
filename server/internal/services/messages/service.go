// Package messages implements conversations between two members.
package messages

import (
	"vanfolk/server/internal/jobs"
	"vanfolk/server/internal/services"
)

// Service holds the rules of conversations and messages.
type Service struct {
	services.Dependencies
	reminderJob *jobs.Job[reminder]
}

// NewService returns a Service and registers its jobs.
func NewService(dependencies services.Dependencies) *Service {
	service := &Service{Dependencies: dependencies}
	service.reminderJob = jobs.Register(dependencies.Jobs, "messages:send-reminder", service.sendReminder)
	jobs.RegisterPeriodic(dependencies.Jobs, "messages:enqueue-reminders", reminderInterval, service.enqueueDueReminders)
	return service
}
