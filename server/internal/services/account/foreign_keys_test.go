package account_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vanfolk/server/api"
	"vanfolk/server/internal/apitest"
)

// Values of pg_constraint.confdeltype.
const (
	cascade = "c"
	setNull = "n"
)

const notExported = ""

type userReference struct {
	onDelete       string
	exportProperty string
}

// A column that references users needs an entry here, which decides its deletion and its export.
var userReferences = map[string]userReference{
	"answers.author_id":                  {cascade, "answers"},
	"attendances.user_id":                {cascade, "attendances"},
	"blocks.blocked_id":                  {cascade, notExported},
	"blocks.blocker_id":                  {cascade, "blocks"},
	"build_posts.author_id":              {cascade, "builds"},
	"conversation_members.other_user_id": {setNull, "conversations"},
	"conversation_members.user_id":       {cascade, "conversations"},
	"conversations.buyer_id":             {setNull, "conversations"},
	"conversations.seller_id":            {setNull, "conversations"},
	"events.submitter_id":                {setNull, "events"},
	"favourites.user_id":                 {cascade, "favourites"},
	"identities.user_id":                 {cascade, "identities"},
	"listings.seller_id":                 {cascade, "listings"},
	"media.owner_id":                     {setNull, "photos"},
	"messages.sender_id":                 {setNull, "messages"},
	"moderation_actions.moderator_id":    {setNull, notExported},
	"moderation_actions.owner_id":        {setNull, "moderationActions"},
	"notifications.actor_id":             {cascade, notExported},
	"notifications.user_id":              {cascade, "notifications"},
	"places.submitter_id":                {setNull, "places"},
	"reports.reporter_id":                {setNull, "reports"},
	"reviews.author_id":                  {cascade, "reviews"},
	"sessions.user_id":                   {cascade, "sessions"},
	"trip_mutations.owner_id":            {cascade, notExported},
	"trips.owner_id":                     {cascade, "trips"},
}

func TestEveryForeignKeyToUsersHasADeletionRule(t *testing.T) {
	type foreignKey struct{ Name, OnDelete string }
	var foreignKeys []foreignKey

	require.NoError(t, apitest.StartServer(t).DB.Raw(`
		SELECT conrelid::regclass || '.' || attname AS name, confdeltype::text AS on_delete
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
		WHERE confrelid = 'users'::regclass`).Scan(&foreignKeys).Error)

	expected := lo.MapToSlice(userReferences, func(name string, reference userReference) foreignKey {
		return foreignKey{name, reference.onDelete}
	})
	assert.ElementsMatch(t, expected, foreignKeys)
}

func TestExportCoversEveryExportedForeignKey(t *testing.T) {
	export := apitest.DecodeBody[api.AccountExport](apitest.StartServer(t).CreateMember().Get("/me/export"))

	for _, reference := range userReferences {
		if reference.exportProperty != notExported {
			assert.Contains(t, export, reference.exportProperty)
		}
	}
}
