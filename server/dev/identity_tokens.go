package main

import (
	"cmp"

	"github.com/gin-gonic/gin"

	"vanfolk/server/api"
	"vanfolk/server/internal/identity/identitytest"
)

type identityTokenRequest struct {
	Provider api.SignInProvider `json:"provider"`
	Email    string             `json:"email"`
	// Nonce is copied to the token, so it is the hash that the app passes to Apple.
	Nonce string `json:"nonce"`
}

func (h devHandler) createIdentityToken(c *gin.Context) (gin.H, error) {
	var request identityTokenRequest
	if err := c.ShouldBindJSON(&request); err != nil {
		return nil, err
	}
	email := cmp.Or(request.Email, string(request.Provider)+"-member@example.com")
	claims := identitytest.Claims{"sub": "fake:" + email, "email": email, "email_verified": true, "nonce": request.Nonce}
	credential := gin.H{"identityToken": h.fakes.issuer.SignToken(claims)}
	if request.Provider == api.SignInProviderApple {
		credential["authorizationCode"] = h.fakes.issuer.IssueCode()
	}
	return credential, nil
}
