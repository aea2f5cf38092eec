package devserver

import (
	"context"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/oauth2-proxy/mockoidc"

	"duedam/server/dev/standins"
	"duedam/server/internal/apperror"
	"duedam/server/internal/application"
	"duedam/server/internal/config"
	"duedam/server/internal/httpapi"
	"duedam/server/internal/phone"
)

// summaryMutex makes POST /dev/summary wait for a concurrent run that may have claimed the caller's summary.
var summaryMutex sync.Mutex

func (s *Server) startOptionalServices(ctx context.Context) (services application.OptionalServices, err error) {
	if s.Bucket, err = standins.StartBucket(); err != nil {
		return services, err
	}
	s.stopFunctions = append(s.stopFunctions, s.Bucket.Close)
	if s.IdentityProvider, err = standins.StartIdentityProvider(ctx, s.now); err != nil {
		return services, err
	}
	s.stopFunctions = append(s.stopFunctions, s.IdentityProvider.Close)

	return application.OptionalServices{
		MessageSender: s.Outbox,
		PushSender:    s.Outbox,
		Storage:       s.Bucket.NewStore(),
		OIDCProviders: []config.OIDCProvider{s.IdentityProvider.GetConfig()},
	}, nil
}

func (s *Server) registerAccountRoutes() {
	s.Router.POST("/dev/summary", s.handleRunSummary)
	s.Router.PUT("/dev/failures", s.handleSetFailure)
	s.Router.POST("/dev/authorizations", s.handleAuthorize)
}

func (s *Server) handleRunSummary(c *gin.Context) {
	var request struct {
		Now time.Time `json:"now" binding:"required"`
	}
	if err := c.ShouldBindJSON(&request); err != nil {
		httpapi.AbortWithError(c, apperror.NewInvalidField("now", "must be an RFC 3339 instant"))
		return
	}
	summaryMutex.Lock()
	defer summaryMutex.Unlock()
	if err := s.SummarySender.SendDue(c.Request.Context(), request.Now); err != nil {
		httpapi.AbortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (s *Server) handleSetFailure(c *gin.Context) {
	var request struct {
		Phone     string `json:"phone"`
		PushToken string `json:"pushToken"`
		IsFailing bool   `json:"isFailing"`
	}
	err := c.ShouldBindJSON(&request)
	recipient, isPhone := phone.ParseMobileNumber(request.Phone)
	if !isPhone {
		recipient = request.PushToken
	}
	if err != nil || recipient == "" {
		httpapi.AbortWithError(c, apperror.NewInvalidRequest("the body must be {phone, isFailing} or {pushToken, isFailing}"))
		return
	}
	s.Outbox.SetFailing(recipient, request.IsFailing)
	c.Status(http.StatusNoContent)
}

// handleAuthorize stands in for the phone's browser: it signs in at the in-process provider, follows the redirect
// through the relay, and returns the duedam:// URL that would reopen the app. It opens no connection.
func (s *Server) handleAuthorize(c *gin.Context) {
	var request struct {
		AuthorizationURL string `json:"authorizationUrl"`
		Email            string `json:"email"`
		IsEmailVerified  bool   `json:"isEmailVerified"`
	}
	bindErr := c.ShouldBindJSON(&request)
	authorizationURL, err := url.Parse(request.AuthorizationURL)
	if bindErr != nil || err != nil {
		httpapi.AbortWithError(c, apperror.NewInvalidRequest("the body must be {authorizationUrl, email, isEmailVerified}"))
		return
	}

	ctx := c.Request.Context()
	user := &mockoidc.MockUser{Subject: request.Email, Email: request.Email, EmailVerified: request.IsEmailVerified}
	callbackURL, err := s.IdentityProvider.AuthorizeAs(ctx, user, authorizationURL.Query())
	if err != nil {
		httpapi.AbortWithError(c, apperror.NewInvalidRequest(err.Error()))
		return
	}
	relay := httptest.NewRecorder()
	s.Router.ServeHTTP(relay, httptest.NewRequestWithContext(ctx, http.MethodGet, callbackURL.RequestURI(), nil))
	c.JSON(http.StatusOK, gin.H{"returnUrl": relay.Header().Get("Location")})
}
