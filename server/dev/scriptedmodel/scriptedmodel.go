// Package scriptedmodel is an OpenAI-compatible endpoint that answers from a script.
package scriptedmodel

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"time"

	"github.com/sashabaranov/go-openai"

	"duedam/server/internal/analysis"
	"duedam/server/internal/analysis/model"
	"duedam/server/internal/caller"
)

// Reply is what the endpoint answers to one API key.
type Reply struct {
	// Content is the assistant's message, or the error message when Status is not 200.
	Content string `json:"content"`
	// Status defaults to 200.
	Status  int `json:"status"`
	DelayMs int `json:"delayMs"`
}

// Endpoint listens on a loopback port.
type Endpoint struct {
	server *httptest.Server

	mutex           sync.Mutex
	repliesByKey    map[string]Reply
	lastRequestBody []byte
}

// Start returns a running endpoint without replies.
func Start() *Endpoint {
	endpoint := &Endpoint{repliesByKey: map[string]Reply{}}
	routes := http.NewServeMux()
	routes.HandleFunc("POST /v1/chat/completions", endpoint.handleCompletion)
	endpoint.server = httptest.NewServer(routes)
	return endpoint
}

// Close stops the endpoint.
func (e *Endpoint) Close() { e.server.Close() }

// SetReply scripts the answer to requests that carry apiKey.
func (e *Endpoint) SetReply(apiKey string, reply Reply) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	e.repliesByKey[apiKey] = reply
}

// GetLastRequestBody returns the JSON of the latest completion request.
func (e *Endpoint) GetLastRequestBody() []byte {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	return e.lastRequestBody
}

// GetOptions returns the options of a model extractor that calls this endpoint with apiKey.
func (e *Endpoint) GetOptions(apiKey string) model.Options {
	return model.Options{BaseURL: e.server.URL + "/v1", APIKey: apiKey, Model: "scripted", Timeout: model.DefaultTimeout}
}

func (e *Endpoint) getReply(apiKey string) (Reply, bool) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	reply, isScripted := e.repliesByKey[apiKey]
	return reply, isScripted
}

func (e *Endpoint) handleCompletion(writer http.ResponseWriter, request *http.Request) {
	body, _ := io.ReadAll(request.Body)
	e.mutex.Lock()
	e.lastRequestBody = body
	e.mutex.Unlock()

	reply, isScripted := e.getReply(strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "))
	if !isScripted {
		reply = Reply{Status: http.StatusUnauthorized, Content: "unknown API key"}
	}
	select {
	case <-time.After(time.Duration(reply.DelayMs) * time.Millisecond):
	case <-request.Context().Done():
		return
	}

	writer.Header().Set("Content-Type", "application/json")
	if reply.Status != 0 && reply.Status != http.StatusOK {
		writer.WriteHeader(reply.Status)
		_ = json.NewEncoder(writer).Encode(openai.ErrorResponse{Error: &openai.APIError{Message: reply.Content}})
		return
	}
	_ = json.NewEncoder(writer).Encode(openai.ChatCompletionResponse{Choices: []openai.ChatCompletionChoice{{
		Message: openai.ChatCompletionMessage{Role: openai.ChatMessageRoleAssistant, Content: reply.Content},
	}}})
}

// Extractor sends the analyses of users who have a scripted reply, keyed by user id, through the real model
// extractor to Endpoint. Everyone else gets Default, so tests of both extractors can share one server.
type Extractor struct {
	Endpoint *Endpoint
	Default  analysis.CampaignExtractor
}

// Extract implements analysis.CampaignExtractor.
func (e Extractor) Extract(ctx context.Context, text string, now time.Time) (analysis.Result, error) {
	userID := caller.FromContext(ctx).UserID.String()
	if _, isScripted := e.Endpoint.getReply(userID); isScripted {
		return model.NewExtractor(e.Endpoint.GetOptions(userID)).Extract(ctx, text, now)
	}
	return e.Default.Extract(ctx, text, now)
}
