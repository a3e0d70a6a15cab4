package pages

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/visibility"
	"vanfolk/server/internal/webpage"
)

const excerptLength = 280

// sharedItem is what a share page shows of an item.
type sharedItem struct {
	title         string
	subtitleParts []string
	body          string
	photoKeys     []string
}

// itemFinders is keyed by the path segment that the page and the app's deep link share.
var itemFinders = map[string]func(Builder, *gorm.DB, uuid.UUID) (sharedItem, error){
	"builds":   Builder.findBuild,
	"events":   Builder.findEvent,
	"places":   Builder.findPlace,
	"listings": Builder.findListing,
}

// BuildSharePage returns the preview of an item that guests can see.
func (b Builder) BuildSharePage(ctx context.Context, collection, rawID string) (webpage.Page, error) {
	findItem, isShareable := itemFinders[collection]
	id, err := uuid.Parse(rawID)
	if err != nil || !isShareable {
		return webpage.Page{}, problem.NewNotFound()
	}
	path := collection + "/" + id.String()
	item, err := findItem(b, b.DB.WithContext(ctx), id)
	if err != nil {
		return webpage.Page{}, fmt.Errorf("find %s: %w", path, err)
	}

	excerpt := buildExcerpt(item.body)
	page := webpage.Page{
		Title:      item.title,
		Subtitle:   joinTextParts(item.subtitleParts...),
		Paragraphs: lo.Compact([]string{excerpt}),
		Note:       b.texts.Tagline,
	}
	if len(item.photoKeys) > 0 {
		page.ImageURL = "/media/" + item.photoKeys[0] + "?size=card"
	}
	page.Preview = &webpage.Preview{
		URL:         b.Config.PublicURL + "/share/" + path,
		Description: joinTextParts(page.Subtitle, excerpt),
		ImageURL:    b.Config.PublicURL + cmp.Or(page.ImageURL, "/icon.jpg"),
	}
	return b.addAppLink(page, path), nil
}

func (b Builder) findBuild(db *gorm.DB, id uuid.UUID) (sharedItem, error) {
	post, err := findPublicRow[models.BuildPost](db.InnerJoins("Author"), visibility.BuildPosts, id)
	return sharedItem{title: post.Title, subtitleParts: []string{post.Author.DisplayName}, body: post.Body, photoKeys: post.PhotoKeys}, err
}

func (b Builder) findEvent(db *gorm.DB, id uuid.UUID) (sharedItem, error) {
	event, err := findPublicRow[models.Event](db, visibility.Events, id)
	subtitleParts := []string{b.formatDateRange(event.StartDate, event.EndDate), event.Venue}
	return sharedItem{title: event.Name, subtitleParts: subtitleParts, body: event.Description}, err
}

func (b Builder) findPlace(db *gorm.DB, id uuid.UUID) (sharedItem, error) {
	place, err := findPublicRow[models.Place](db, visibility.Places, id)
	return sharedItem{title: place.Name, subtitleParts: []string{place.Town}, body: place.Description, photoKeys: place.PhotoKeys}, err
}

func (b Builder) findListing(db *gorm.DB, id uuid.UUID) (sharedItem, error) {
	listing, err := findPublicRow[models.Listing](db, visibility.Listings, id)
	statusLabels := map[api.ListingStatus]string{api.ListingStatusSold: b.texts.Sold, api.ListingStatusRented: b.texts.Rented}
	subtitleParts := []string{statusLabels[listing.Status], b.formatPrice(listing), listing.City}
	return sharedItem{title: listing.Title, subtitleParts: subtitleParts, body: listing.Description, photoKeys: listing.PhotoKeys}, err
}

func findPublicRow[Row any](db *gorm.DB, table visibility.Table, id uuid.UUID) (Row, error) {
	var row Row
	var guest access.Viewer
	err := db.Scopes(visibility.FilterByID(table, guest, id)).Take(&row).Error
	return row, err
}

func joinTextParts(parts ...string) string {
	return strings.Join(lo.Compact(parts), " · ")
}

func buildExcerpt(text string) string {
	if characters := []rune(text); len(characters) > excerptLength {
		return string(characters[:excerptLength]) + "…"
	}
	return text
}
