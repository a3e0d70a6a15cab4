package demo

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/models"
)

// establishedAgeDays is the least account age of a member who gets generated activity.
// That activity is younger, so it never predates its author's account.
const establishedAgeDays = 90

type memberRecord struct {
	Handle           string
	Name             string
	Country          string
	VanType          api.VanType `yaml:"vanType"`
	Bio              string
	Size             [4]*float64
	AgeDays          int     `yaml:"ageDays"`
	HasAvatar        bool    `yaml:"hasAvatar"`
	IsModerator      bool    `yaml:"isModerator"`
	SuspensionReason *string `yaml:"suspensionReason"`
}

func (d *dataset) addMembers() {
	for _, record := range mustLoadData[[]memberRecord]("members") {
		user := models.NewUser()
		user.ID = deriveID("user", record.Handle)
		user.Email = new(record.Handle + "@example.com")
		user.DisplayName = record.Name
		user.Country = &record.Country
		user.VanType = record.VanType
		user.Bio = record.Bio
		user.VehicleDimensions = api.VehicleDimensions{
			HeightM: record.Size[0], WidthM: record.Size[1], LengthM: record.Size[2], WeightT: record.Size[3],
		}
		user.CreatedAt = d.now.AddDate(0, 0, -record.AgeDays)
		if record.IsModerator {
			user.Role = api.RoleModerator
		}
		if record.SuspensionReason != nil {
			user.Status = api.UserStatusSuspended
			user.SuspensionReason = record.SuspensionReason
			d.recordSuspension(user)
		}
		if record.HasAvatar {
			d.avatarKeys[user.ID] = d.media.addUpload(user.ID, "avatar-"+record.Handle)
		}
		d.users.addRow(record.Handle, user)
	}
}

// attachAvatars runs after the inserts, because a user and their avatar refer to each other.
func (d *dataset) attachAvatars(tx *gorm.DB) error {
	for userID, key := range d.avatarKeys {
		if err := tx.Model(&models.User{ID: userID}).Update("avatar_key", key).Error; err != nil {
			return fmt.Errorf("set avatar of demo user %s: %w", userID, err)
		}
	}
	return nil
}

// sampleMembers returns the ids of count different established members.
func (d *dataset) sampleMembers(count int) []uuid.UUID {
	ids := lo.FilterMap(d.users.rows, func(user models.User, _ int) (uuid.UUID, bool) {
		return user.ID, d.now.Sub(user.CreatedAt) >= establishedAgeDays*day
	})
	return sampleItems(d.random, ids, count)
}
