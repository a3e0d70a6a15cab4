package models

import (
	"time"

	"github.com/google/uuid"
)

// Media is an uploaded photo. Triggers record its uses in media_attachments.
type Media struct {
	Key            string `gorm:"primaryKey"`
	OwnerID        *uuid.UUID
	Blurhash       string
	PerceptualHash *int64
	DetachedAt     *time.Time
	CreatedAt      time.Time
}

// TableName implements schema.Tabler.
func (Media) TableName() string { return "media" }
