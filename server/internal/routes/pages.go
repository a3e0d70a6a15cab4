package routes

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"vanfolk/server/internal/problem"
	"vanfolk/server/internal/services/pages"
	"vanfolk/server/internal/webpage"
)

func (h *Handler) registerPageRoutes(router *gin.Engine) {
	for path, serve := range map[string]gin.HandlerFunc{
		"/icon.jpg":              serveIcon,
		"/sign-in":               h.serveSignInPage,
		"/share/:collection/:id": h.serveSharePage,
		"/rules":                 h.serveStaticPage(pages.Builder.BuildRulesPage),
		"/privacy":               h.serveStaticPage(pages.Builder.BuildPrivacyPage),
		"/delete-account":        h.serveStaticPage(pages.Builder.BuildDeleteAccountPage),
	} {
		router.Match([]string{http.MethodGet, http.MethodHead}, path, serve)
	}
}

func (h *Handler) newPageBuilder(c *gin.Context) pages.Builder {
	return pages.NewBuilder(h.dependencies, webpage.GetLanguage(c.Request))
}

func (h *Handler) serveStaticPage(buildPage func(pages.Builder) webpage.Page) gin.HandlerFunc {
	return func(c *gin.Context) {
		webpage.Write(c.Writer, http.StatusOK, buildPage(h.newPageBuilder(c)))
	}
}

func (h *Handler) serveSignInPage(c *gin.Context) {
	webpage.Write(c.Writer, http.StatusOK, h.newPageBuilder(c).BuildSignInPage(c.Query("code")))
}

func (h *Handler) serveSharePage(c *gin.Context) {
	builder, status := h.newPageBuilder(c), http.StatusOK
	page, err := builder.BuildSharePage(c.Request.Context(), c.Param("collection"), c.Param("id"))
	if err != nil {
		_ = c.Error(err)
		status = problem.ConvertError(err).Status
		page = builder.BuildErrorPage(status)
	}
	webpage.Write(c.Writer, status, page)
}

func serveIcon(c *gin.Context) {
	c.Header("Cache-Control", "public, max-age=86400")
	c.Data(http.StatusOK, "image/jpeg", pages.IconJPEG)
}
