package devserver

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"duedam/server/dev/scriptedmodel"
	"duedam/server/internal/apperror"
	"duedam/server/internal/httpapi"
)

// handleSetModelReply switches one user to the model extractor and scripts the model's answer.
func (s *Server) handleSetModelReply(c *gin.Context) {
	var reply scriptedmodel.Reply
	if err := c.ShouldBindJSON(&reply); err != nil {
		httpapi.AbortWithError(c, apperror.NewInvalidRequest("the body must be {content, status?, delayMs?}"))
		return
	}
	s.Model.SetReply(c.Param("userId"), reply)
	c.Status(http.StatusNoContent)
}
