package demo

import (
	"context"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"vanfolk/server/internal/models"
)

const day = 24 * time.Hour

// dataset holds the rows that Seed inserts.
type dataset struct {
	now    time.Time
	random *rand.Rand
	media  *mediaLibrary

	users               table[models.User]
	avatarKeys          map[uuid.UUID]string
	posts               table[models.BuildPost]
	answers             table[models.Answer]
	events              table[models.Event]
	attendances         []models.Attendance
	places              table[models.Place]
	reviews             []models.Review
	favourites          []models.Favourite
	trips               []models.Trip
	tripMutations       []models.TripMutation
	listings            table[models.Listing]
	conversations       []models.Conversation
	conversationMembers []models.ConversationMember
	messages            []models.Message
	reports             []models.Report
	moderationActions   []models.ModerationAction
	notifications       []models.Notification
}

// buildDataset panics on a mistake in the embedded files, which the package's tests detect.
func buildDataset(ctx context.Context, now time.Time) (*dataset, error) {
	data := &dataset{
		now:        now.UTC().Truncate(time.Second),
		random:     rand.New(rand.NewPCG(1, 1)), //nolint:gosec // A fixed seed makes the content repeatable.
		media:      loadMediaLibrary(),
		avatarKeys: map[uuid.UUID]string{},
	}
	data.addMembers()
	data.addBuilds()
	data.addEvents()
	data.addPlaces()
	data.addReviews()
	data.addFavourites()
	data.addListings()
	data.addConversations()
	data.addReports()
	if err := data.addTrips(ctx); err != nil {
		return nil, err
	}
	return data, nil
}

// getDate returns the calendar date dayOffset days from today, as midnight UTC.
func (d *dataset) getDate(dayOffset int) time.Time {
	return d.now.Truncate(day).AddDate(0, 0, dayOffset)
}

// sampleItems returns count different elements of items.
func sampleItems[Item any](random *rand.Rand, items []Item, count int) []Item {
	return lo.Map(random.Perm(len(items))[:count], func(index, _ int) Item { return items[index] })
}
