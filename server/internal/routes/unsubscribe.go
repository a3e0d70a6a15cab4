package routes

import "github.com/gin-gonic/gin"

func (h *Handler) registerUnsubscribeRoutes(_ *gin.Engine) {}
