package gateway

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"time"
)

const (
	// DefaultTimeout bounds one request, from connecting to reading the response.
	DefaultTimeout = 5 * time.Second
	// MaxConcurrentRequests is the number of connections kept open, and so the concurrency that callers should use.
	MaxConcurrentRequests = 256

	maxResponseBytes = 64 << 10
)

// Client implements MessageSender and PushSender for one gateway URL.
type Client struct {
	endpoint   string
	secret     string
	httpClient *http.Client
}

// NewClient returns a client that signs its requests to endpoint with secret.
func NewClient(endpoint, secret string, timeout time.Duration) *Client {
	return &Client{
		endpoint: endpoint,
		secret:   secret,
		httpClient: &http.Client{
			Timeout: timeout,
			Transport: &http.Transport{
				Proxy:               http.ProxyFromEnvironment,
				MaxIdleConnsPerHost: MaxConcurrentRequests,
				IdleConnTimeout:     30 * time.Second,
			},
			// A redirect could move the phone number and text to another host or to plain HTTP.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// SendMessage implements MessageSender.
func (c *Client) SendMessage(ctx context.Context, message Message) error {
	return c.postJSON(ctx, message.IdempotencyKey, message)
}

// SendPush implements PushSender.
func (c *Client) SendPush(ctx context.Context, push Push) error {
	return c.postJSON(ctx, push.IdempotencyKey, push)
}

// ComputeSignature returns the value of the Duedam-Signature header.
func ComputeSignature(secret, timestamp string, body []byte) string {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte(timestamp + "."))
	mac.Write(body)
	return "v1=" + hex.EncodeToString(mac.Sum(nil))
}

func (c *Client) postJSON(ctx context.Context, idempotencyKey string, payload any) error {
	body, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode gateway payload: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.endpoint, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build gateway request: %w", err)
	}
	timestamp := strconv.FormatInt(time.Now().Unix(), 10)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Idempotency-Key", idempotencyKey)
	request.Header.Set("Duedam-Timestamp", timestamp)
	request.Header.Set("Duedam-Signature", ComputeSignature(c.secret, timestamp, body))

	response, err := c.httpClient.Do(request)
	if err != nil {
		return classifyTransportError(err)
	}
	defer func() { _ = response.Body.Close() }()
	// The connection is reused only after its body has been read.
	_, _ = io.Copy(io.Discard, io.LimitReader(response.Body, maxResponseBytes))

	switch {
	case response.StatusCode/100 == 2:
		return nil
	case response.StatusCode == http.StatusGone:
		return ErrRecipientGone
	default:
		return fmt.Errorf("gateway responded with status %d", response.StatusCode)
	}
}

// classifyTransportError also drops the endpoint from the error text, because its query may hold a credential.
func classifyTransportError(err error) error {
	var urlError *url.Error
	if !errors.As(err, &urlError) {
		return err
	}
	if urlError.Timeout() {
		return ErrTimeout
	}
	return fmt.Errorf("call gateway: %w", urlError.Err)
}
