package routes

import "github.com/gin-gonic/gin"

func (h *Handler) registerSocketRoute(_ *gin.Engine) {}
