package apitest

import (
	"net/http"
	"regexp"

	"github.com/samber/lo"

	"vanfolk/server/api"
)

var signInLinkPattern = regexp.MustCompile(`/sign-in\?code=(\w+)`)

// RequestSignInCode asks for a sign-in mail, waits for it and returns the code in its link.
func (server *Server) RequestSignInCode(email string, language api.Language) string {
	mailIndex := len(server.Mail.ListMessagesTo(email))
	server.Guest.Post("/auth/email", JSON{"email": email, "language": language}).RequireStatus(http.StatusAccepted)
	server.WaitUntil(func() bool { return len(server.Mail.ListMessagesTo(email)) > mailIndex })
	return signInLinkPattern.FindStringSubmatch(server.Mail.ListMessagesTo(email)[mailIndex].Text)[1]
}

// VerifySignInCode submits code for email.
func (server *Server) VerifySignInCode(email, code string) *Response {
	return server.Guest.Post("/auth/email/verify", JSON{"email": email, "code": code})
}

// SignInByMail signs in as the app does.
func (server *Server) SignInByMail(email string) *Client {
	return server.NewSessionClient(server.VerifySignInCode(email, server.RequestSignInCode(email, api.LanguageEn)))
}

// NewSessionClient returns the client for the response of a sign-in.
func (server *Server) NewSessionClient(response *Response) *Client {
	session := DecodeBody[api.Session](response)
	return &Client{Server: server, ID: session.User.ID, Email: lo.FromPtr(session.User.Email), Token: session.Token}
}

// GetAccount returns the client's account.
func (client *Client) GetAccount() api.Account {
	return DecodeBody[api.Account](client.Get("/me"))
}
