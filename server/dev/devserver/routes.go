package devserver

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"duedam/server/dev/sampledata"
	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
	"duedam/server/internal/auth"
	"duedam/server/internal/httpapi"
)

func (s *Server) registerDevRoutes() {
	s.Router.GET("/dev/outbox", func(c *gin.Context) { c.JSON(http.StatusOK, s.Outbox.GetContents()) })
	s.Router.POST("/dev/sessions", s.handleCreateSession)
	s.Router.PUT("/dev/model-replies/:userId", s.handleSetModelReply)
}

func (s *Server) handleCreateSession(c *gin.Context) {
	var request struct {
		Email         string `json:"email"`
		HasSampleData bool   `json:"hasSampleData"`
	}
	if err := c.ShouldBindJSON(&request); err != nil {
		httpapi.AbortWithError(c, apperror.NewInvalidRequest("the body must be {email, hasSampleData?}"))
		return
	}
	session, err := s.CreateSession(c.Request.Context(), request.Email, request.HasSampleData)
	if err != nil {
		httpapi.AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, session)
}

// CreateSession signs in as email without a code.
func (s *Server) CreateSession(ctx context.Context, email string, hasSampleData bool) (api.Session, error) {
	user, err := s.EnsureAccount(ctx, email, hasSampleData)
	if err != nil {
		return api.Session{}, err
	}
	return s.Sessions.Start(ctx, user)
}

// EnsureAccount returns the account of email. A new account gets the sample data when hasSampleData is true.
func (s *Server) EnsureAccount(ctx context.Context, email string, hasSampleData bool) (auth.User, error) {
	email, err := auth.NormalizeEmail(email)
	if err != nil {
		return auth.User{}, err
	}
	user, isNew, err := s.Users.FindOrCreate(ctx, email)
	if err != nil || !isNew || !hasSampleData {
		return user, err
	}
	return user, sampledata.Seed(ctx, s.Records, user.ID, s.now())
}
