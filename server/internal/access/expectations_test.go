package access_test

// success stands for any 2xx status.
const success = 200

// statuses holds the expected status for each caller. The suspended member is the owner.
type statuses struct {
	guest, otherMember, owner, suspendedMember, moderator int
}

var (
	everyone          = statuses{success, success, success, success, success}
	signedIn          = statuses{401, success, success, success, success}
	activeMembers     = statuses{401, success, success, 403, success}
	activeOwner       = statuses{401, 403, success, 403, 403}
	privateToOwner    = statuses{401, 404, success, success, 404}
	moderators        = statuses{401, 403, 403, 403, success}
	pendingReadAccess = statuses{404, 404, success, success, success}
	pendingEditAccess = statuses{401, 404, success, 403, success}
)

func repeatStatus(status int) statuses {
	return statuses{status, status, status, status, status}
}

// expectation is one request. fixture.sendRequest replaces the $names in path and body.
type expectation struct {
	operationID string
	expected    statuses
	path        string
	body        string
}

var expectations = []expectation{
	{"getHealth", everyone, "/healthz", ""},
	{"getReadiness", everyone, "/readyz", ""},
	{"getServerConfig", everyone, "/config", ""},

	{"requestSignInCode", everyone, "/auth/email", `{"email": "$newId@example.org"}`},
	{"verifySignInCode", repeatStatus(400), "/auth/email/verify", `{"email": "$newId@example.org", "code": "wrong"}`},
	{"signInWithApple", repeatStatus(400), "/auth/apple", `{"identityToken": "wrong", "nonce": "nonce"}`},
	{"signInWithGoogle", repeatStatus(400), "/auth/google", `{"identityToken": "wrong"}`},
	{"revokeSession", signedIn, "/auth/session", ""},

	{"getAccount", signedIn, "/me", ""},
	{"updateAccount", signedIn, "/me", `{"language": "de"}`},
	{"updateAccount", activeMembers, "/me", `{"bio": "Changed"}`},
	{"deleteAccount", signedIn, "/me", ""},
	{"exportAccount", signedIn, "/me/export", ""},
	{"listSubmissions", signedIn, "/me/submissions", ""},
	{"getUnreadCounts", signedIn, "/me/unread-counts", ""},
	{"getListingLimits", signedIn, "/me/listing-limits", ""},
	{"getUser", everyone, "/users/$user", ""},
	{"listBlockedUsers", signedIn, "/blocks", ""},
	{"blockUser", signedIn, "/blocks/$partner", ""},
	{"unblockUser", signedIn, "/blocks/$partner", ""},

	{"uploadMedia", activeMembers, "/media", ""},
	{"getMedia", everyone, "/media/$avatar", ""},

	{"listBuilds", everyone, "/builds", ""},
	{"listBuilds", everyone, "/builds?authorId=$user&q=$text", ""},
	{"createBuild", activeMembers, "/builds", `{"title": "Roof", "category": "solar", "photoKeys": ["$ownPhoto"]}`},
	{"getBuild", everyone, "/builds/$post", ""},
	{"updateBuild", activeOwner, "/builds/$post", `{"isQuestion": true}`},
	{"deleteBuild", activeOwner, "/builds/$post", ""},
	{"listAnswers", everyone, "/builds/$post/answers", ""},
	{"acceptAnswer", activeOwner, "/builds/$post/accepted-answer", `{"answerId": "$answer"}`},
	{"clearAcceptedAnswer", activeOwner, "/builds/$post/accepted-answer", ""},
	{"createAnswer", activeMembers, "/answers", `{"postId": "$post", "body": "Yes"}`},
	{"updateAnswer", activeOwner, "/answers/$answer", `{"body": "No"}`},
	{"deleteAnswer", activeOwner, "/answers/$answer", ""},

	{"listEvents", everyone, "/events", ""},
	{"listEvents", everyone, "/events?past=true&q=$text", ""},
	{"createEvent", activeMembers, "/events", `{"name": "Meetup", "kind": "meetup", "startDate": "2040-05-01",
		"endDate": "2040-05-02", "venue": "Field", "lat": 52.5, "lon": 13.4, "country": "DE"}`},
	{"getEvent", everyone, "/events/$event", ""},
	{"getEvent", pendingReadAccess, "/events/$pendingEvent", ""},
	{"updateEvent", moderators, "/events/$event", `{"venue": "Hall"}`},
	{"updateEvent", pendingEditAccess, "/events/$pendingEvent", `{"venue": "Hall"}`},
	{"deleteEvent", moderators, "/events/$event", ""},
	{"deleteEvent", pendingEditAccess, "/events/$pendingEvent", ""},
	{"setAttendance", activeMembers, "/events/$event/attendance", `{"isListed": true}`},
	{"deleteAttendance", signedIn, "/events/$event/attendance", ""},
	{"listAttendees", signedIn, "/events/$event/attendees", ""},

	{"listPlaces", everyone, "/places?bbox=13,52,14,53", ""},
	{"listPlaceDetails", everyone, "/places/details?bbox=13,52,14,53", ""},
	{"listPlaceClusters", everyone, "/places/clusters?bbox=0,40,30,60", ""},
	{"listPlaceCells", everyone, "/places/cells?country=DE", ""},
	{"createPlace", activeMembers, "/places", `{"name": "Lay-by", "type": "park", "lat": 52.5, "lon": 13.4}`},
	{"getPlace", everyone, "/places/$place", ""},
	{"getPlace", pendingReadAccess, "/places/$pendingPlace", ""},
	{"updatePlace", moderators, "/places/$place", `{"isFree": true}`},
	{"updatePlace", pendingEditAccess, "/places/$pendingPlace", `{"isFree": true}`},
	{"deletePlace", moderators, "/places/$place", ""},
	{"deletePlace", pendingEditAccess, "/places/$pendingPlace", ""},
	{"listReviews", everyone, "/places/$place/reviews", ""},
	{"saveReview", activeMembers, "/places/$place/review", `{"rating": 5, "visitMonth": "2024-05"}`},
	{"deleteReview", activeMembers, "/places/$place/review", ""},
	{"listFavourites", signedIn, "/favourites", ""},
	{"addFavourite", signedIn, "/favourites/$place", ""},
	{"removeFavourite", signedIn, "/favourites/$place", ""},

	{"searchLocations", everyone, "/geocode?q=$text", ""},
	{"findNearestTown", everyone, "/geocode/reverse?lat=52.52&lon=13.4", ""},
	{"getStreetTile", everyone, "/tiles/0/0/0", ""},

	{"listTrips", signedIn, "/trips", ""},
	{"getTrip", privateToOwner, "/trips/$trip", ""},
	{"saveTrip", privateToOwner, "/trips/$trip", `{"name": "Changed", "version": 1, "mutationId": "$newId", "stops": ` + stops + `}`},
	{"deleteTrip", privateToOwner, "/trips/$trip", ""},
	{"computeRoute", signedIn, "/route", `{"stops": ` + stops + `}`},

	{"listListings", everyone, "/listings", ""},
	{"listListings", everyone, "/listings?sellerId=$user&q=$text", ""},
	{"createListing", activeMembers, "/listings", `{"kind": "gear", "title": "Chair", "price": 500, "currency": "EUR",
		"condition": "used", "country": "DE", "city": "Berlin", "photoKeys": ["$ownPhoto"]}`},
	{"getListing", everyone, "/listings/$listing", ""},
	{"updateListing", activeOwner, "/listings/$listing", `{"status": "sold"}`},
	{"deleteListing", activeOwner, "/listings/$listing", ""},

	{"listConversations", signedIn, "/conversations", ""},
	{"openConversation", activeMembers, "/conversations", `{"userId": "$partner"}`},
	{"getConversation", privateToOwner, "/conversations/$conversation", ""},
	{"listMessages", privateToOwner, "/conversations/$conversation/messages", ""},
	{"markConversationRead", privateToOwner, "/conversations/$conversation/read", `{"sequence": 1}`},

	{"listNotifications", signedIn, "/notifications", ""},
	{"markNotificationsRead", signedIn, "/notifications/read", `{"until": "2040-01-01T00:00:00Z"}`},

	{"createReport", activeMembers, "/reports", `{"targetType": "user", "targetId": "$partner", "reason": "spam"}`},
	{"listPendingEvents", moderators, "/moderation/events", ""},
	{"listPendingPlaces", moderators, "/moderation/places", ""},
	{"listReportedItems", moderators, "/moderation/reports", ""},
	{"listModerationActions", moderators, "/moderation/actions", ""},
	{"createModerationAction", moderators, "/moderation/actions", `{"action": "approve", "targetType": "event", "targetId": "$pendingEvent"}`},
}

const stops = `[
	{"order": 0, "label": "Berlin", "lat": 52.52, "lon": 13.4, "refType": "pin"},
	{"order": 1, "label": "Potsdam", "lat": 52.4, "lon": 13.06, "refType": "pin"}]`
