package apitest

import "vanfolk/server/api"

// ListNotifications returns the first page of the client's inbox.
func (client *Client) ListNotifications() []api.Notification {
	return DecodeBody[api.NotificationPage](client.Get("/notifications")).Items
}
