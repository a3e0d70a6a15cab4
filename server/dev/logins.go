package main

import (
	"context"
	"fmt"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"vanfolk/server/api"
	"vanfolk/server/dev/demo"
	"vanfolk/server/internal/models"
	"vanfolk/server/internal/services/sessions"
)

type memberRequest struct {
	// DisplayName is empty for a member who has not completed profile setup.
	DisplayName     string   `json:"displayName"`
	Role            api.Role `json:"role"`
	Country         *string  `json:"country"`
	AccountAgeHours int      `json:"accountAgeHours"`
}

func listTestLogins(*gin.Context) (gin.H, error) {
	items := lo.Map(demo.TestLogins, func(login demo.TestLogin, _ int) gin.H {
		return gin.H{"name": login.Name, "email": login.Email}
	})
	return gin.H{"items": items}, nil
}

func (h devHandler) signInTestLogin(c *gin.Context) (api.Session, error) {
	ctx, name := c.Request.Context(), c.Param("name")
	login, isKnown := lo.Find(demo.TestLogins, func(login demo.TestLogin) bool { return login.Name == name })
	if !isKnown {
		return api.Session{}, fmt.Errorf("no test login is named %q", name)
	}
	// After Delete account, the login leads to a new account, as a sign-in by mail would.
	newUser := models.NewUser()
	newUser.Email = &login.Email
	var user models.User
	if err := h.DB.WithContext(ctx).Where("email = ?", login.Email).Attrs(newUser).FirstOrCreate(&user).Error; err != nil {
		return api.Session{}, fmt.Errorf("find user of test login %q: %w", name, err)
	}
	return h.createSession(ctx, user)
}

func (h devHandler) createMember(c *gin.Context) (api.Session, error) {
	request := memberRequest{Role: api.RoleMember, AccountAgeHours: 30 * 24}
	if err := c.ShouldBindJSON(&request); err != nil {
		return api.Session{}, err
	}
	user := models.NewUser()
	user.Email = new(user.ID.String() + "@example.com")
	user.DisplayName, user.Role, user.Country = request.DisplayName, request.Role, request.Country
	user.CreatedAt = h.DB.NowFunc().Add(-time.Duration(request.AccountAgeHours) * time.Hour)
	if err := h.DB.WithContext(c.Request.Context()).Create(&user).Error; err != nil {
		return api.Session{}, fmt.Errorf("create member: %w", err)
	}
	return h.createSession(c.Request.Context(), user)
}

func (h devHandler) createSession(ctx context.Context, user models.User) (api.Session, error) {
	token, err := sessions.NewService(h.Dependencies).CreateSession(ctx, user.ID)
	return api.Session{Token: token, User: user.ToAccount()}, err
}
