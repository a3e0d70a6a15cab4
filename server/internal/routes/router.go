package routes

import (
	"fmt"

	"github.com/gin-gonic/gin"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/services"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
	// enforceContract validates requests; the generated types have no binding tags.
	gin.DisableBindValidation()
}

// NewRouter returns the router of the API, the socket and the web pages.
// middleware runs before authentication.
func NewRouter(dependencies services.Dependencies, middleware ...gin.HandlerFunc) (*gin.Engine, error) {
	handler, err := newHandler(dependencies)
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(dependencies.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("apply TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(dependencies.Logger), gin.CustomRecoveryWithWriter(nil, writePanic), setSecurityHeaders)
	router.Use(middleware...)
	router.NoRoute(func(c *gin.Context) { writeError(c, problem.NewNotFound()) })

	server := api.NewStrictHandlerWithOptions(handler, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(router.Group("", handler.enforceContract), server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
	handler.registerSocketRoute(router)
	handler.registerPageRoutes(router)
	handler.registerReminderPageRoutes(router)
	return router, nil
}

// copyContext gives handlers a context that Gin does not reuse for another request,
// because database/sql can read its context after the handler has returned.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

// setSecurityHeaders keeps responses out of HTTP caches, unless a handler sets its own Cache-Control.
func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
