// Package model extracts a campaign draft with a language model behind an OpenAI-compatible endpoint.
package model

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/sashabaranov/go-openai"

	"duedam/server/internal/analysis"
)

// DefaultTimeout is below the app's 20 s, so the server gives up first and does not count the analysis.
const DefaultTimeout = 18 * time.Second

// Options names the endpoint. There is no default vendor.
type Options struct {
	// BaseURL is the address that "/chat/completions" is appended to.
	BaseURL string
	APIKey  string
	Model   string
	Timeout time.Duration
}

// Extractor implements analysis.CampaignExtractor.
type Extractor struct {
	client  *openai.Client
	options Options
}

// NewExtractor returns an extractor that calls the endpoint of options.
func NewExtractor(options Options) *Extractor {
	clientConfig := openai.DefaultConfig(options.APIKey)
	clientConfig.BaseURL = options.BaseURL
	return &Extractor{client: openai.NewClientWithConfig(clientConfig), options: options}
}

// Extract makes one chat completion. A timeout is reported as context.DeadlineExceeded.
func (e *Extractor) Extract(ctx context.Context, text string, now time.Time) (analysis.Result, error) {
	ctx, cancel := context.WithTimeout(ctx, e.options.Timeout)
	defer cancel()

	response, err := e.client.CreateChatCompletion(ctx, buildRequest(e.options.Model, text, now))
	if err != nil {
		return analysis.Result{}, describeFailure(ctx, err)
	}
	var content string
	if len(response.Choices) > 0 {
		content = response.Choices[0].Message.Content
	}
	return parseReply(content, text, now)
}

// describeFailure drops the endpoint's own message, which may quote the analysed text and would reach the log.
func describeFailure(ctx context.Context, err error) error {
	if ctx.Err() != nil {
		return fmt.Errorf("call model endpoint: %w", ctx.Err())
	}
	if apiError, ok := errors.AsType[*openai.APIError](err); ok {
		return fmt.Errorf("model endpoint answered with status %d", apiError.HTTPStatusCode)
	}
	if requestError, ok := errors.AsType[*openai.RequestError](err); ok {
		return fmt.Errorf("model endpoint answered with status %d", requestError.HTTPStatusCode)
	}
	return fmt.Errorf("call model endpoint: %w", err)
}
