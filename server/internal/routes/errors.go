package routes

import (
	"fmt"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"vanfolk/server/api"
	"vanfolk/server/internal/problem"
)

// writeError responds with the problem for err and leaves err for logRequests.
func writeError(c *gin.Context, err error) {
	_ = c.Error(err)
	if c.Writer.Written() {
		c.Abort()
		return
	}
	body := problem.ConvertError(err)
	if body.RetryAfterS != nil {
		c.Header("Retry-After", strconv.Itoa(*body.RetryAfterS))
	}
	c.Header("Content-Type", "application/problem+json")
	c.Header("Cache-Control", "no-store")
	c.AbortWithStatusJSON(body.Status, body)
}

// writeBindingError omits the text of the error, which can quote the submitted value.
func writeBindingError(c *gin.Context, _ error) {
	writeError(c, problem.New(api.ProblemCodeMalformedRequest, "A parameter or the body has the wrong format"))
}

func writePanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
