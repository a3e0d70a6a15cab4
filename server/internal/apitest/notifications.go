package apitest

import "vanfolk/server/api"

// ListNotifications returns the first page of the client's inbox.
func (client *Client) ListNotifications() []api.Notification {
	return DecodeBody[api.NotificationPage](client.Get("/notifications")).Items
}

// GetUnreadCounts returns the numbers on the client's badges.
func (client *Client) GetUnreadCounts() api.UnreadCounts {
	return DecodeBody[api.UnreadCounts](client.Get("/me/unread-counts"))
}
