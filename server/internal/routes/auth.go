package routes

import (
	"context"

	"github.com/gin-gonic/gin"

	"vanfolk/server/api"
	"vanfolk/server/internal/access"
)

// RequestSignInCode handles POST /auth/email.
func (h *Handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode202Response{}, h.auth.RequestCode(ctx, *request.Body, getClientIP(ctx))
}

// VerifySignInCode handles POST /auth/email/verify.
func (h *Handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	session, err := h.auth.VerifyCode(ctx, *request.Body, getClientIP(ctx))
	return api.VerifySignInCode200JSONResponse(session), err
}

// SignInWithApple handles POST /auth/apple.
func (h *Handler) SignInWithApple(ctx context.Context, request api.SignInWithAppleRequestObject) (api.SignInWithAppleResponseObject, error) {
	session, err := h.auth.SignInWithApple(ctx, *request.Body)
	return api.SignInWithApple200JSONResponse(session), err
}

// SignInWithGoogle handles POST /auth/google.
func (h *Handler) SignInWithGoogle(ctx context.Context, request api.SignInWithGoogleRequestObject) (api.SignInWithGoogleResponseObject, error) {
	session, err := h.auth.SignInWithGoogle(ctx, *request.Body)
	return api.SignInWithGoogle200JSONResponse(session), err
}

// RevokeSession handles DELETE /auth/session.
func (h *Handler) RevokeSession(ctx context.Context, _ api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	return api.RevokeSession204Response{}, h.sessions.RevokeSession(ctx, access.GetViewer(ctx))
}

// getClientIP takes the context of an operation, which is always a *gin.Context.
func getClientIP(ctx context.Context) string {
	return ctx.(*gin.Context).ClientIP()
}
