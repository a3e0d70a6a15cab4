package routes

import "github.com/gin-gonic/gin"

func (h *Handler) registerPageRoutes(_ *gin.Engine) {}
