// Package account serves the /account routes and deletes accounts.
package account

import (
	"context"
	"net/http"
	"time"

	"github.com/oapi-codegen/nullable"

	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
	"duedam/server/internal/caller"
	"duedam/server/internal/phone"
	"duedam/server/internal/pushtoken"
	"duedam/server/internal/summary"
)

var errMessagingUnavailable = apperror.New(http.StatusServiceUnavailable, "messaging_unavailable", "no message gateway is configured")

// Handler serves the account's phone number, consent, push token and deletion.
type Handler struct {
	Capabilities  api.Capabilities
	PhoneVerifier *phone.Verifier
	Subscriptions summary.Subscriptions
	SummaryLogs   summary.Logs
	PushTokens    pushtoken.Store
	Deleter       *Deleter
}

// GetAccount returns what the Settings screen shows.
func (h *Handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	body, err := h.loadAccount(ctx)
	return api.GetAccount200JSONResponse{CurrentAccountJSONResponse: body}, err
}

// DeleteAccount deletes the caller's account.
func (h *Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Deleter.Delete(ctx, caller.FromContext(ctx).UserID)
}

// RequestPhoneCode sends a verification code. The stored number is unchanged until the code is verified.
func (h *Handler) RequestPhoneCode(
	ctx context.Context, request api.RequestPhoneCodeRequestObject,
) (api.RequestPhoneCodeResponseObject, error) {
	if !h.Capabilities.Messaging {
		return nil, errMessagingUnavailable
	}
	err := h.PhoneVerifier.SendCode(ctx, caller.FromContext(ctx), request.Body.Phone, string(request.Body.Language))
	return api.RequestPhoneCode204Response{}, err
}

// VerifyPhoneCode stores the number that the code was sent to.
func (h *Handler) VerifyPhoneCode(
	ctx context.Context, request api.VerifyPhoneCodeRequestObject,
) (api.VerifyPhoneCodeResponseObject, error) {
	number, err := h.PhoneVerifier.VerifyCode(ctx, request.Body.Phone, request.Body.Code)
	if err != nil {
		return nil, err
	}
	if err := h.Subscriptions.SetPhone(ctx, caller.FromContext(ctx).UserID, number); err != nil {
		return nil, err
	}
	body, err := h.loadAccount(ctx)
	return api.VerifyPhoneCode200JSONResponse{CurrentAccountJSONResponse: body}, err
}

// DeletePhone removes the number together with the consent to use it.
func (h *Handler) DeletePhone(ctx context.Context, _ api.DeletePhoneRequestObject) (api.DeletePhoneResponseObject, error) {
	if err := h.Subscriptions.Delete(ctx, caller.FromContext(ctx).UserID); err != nil {
		return nil, err
	}
	body, err := h.loadAccount(ctx)
	return api.DeletePhone200JSONResponse{CurrentAccountJSONResponse: body}, err
}

// PutSummaryPreferences stores opt-in and consent. Opting out works without a gateway.
func (h *Handler) PutSummaryPreferences(
	ctx context.Context, request api.PutSummaryPreferencesRequestObject,
) (api.PutSummaryPreferencesResponseObject, error) {
	preferences := summary.Preferences{
		OptIn: request.Body.OptIn, HasConsent: request.Body.HasConsent, DeviceLanguage: string(request.Body.Language),
	}
	if preferences.OptIn && preferences.HasConsent && !h.Capabilities.Messaging {
		return nil, errMessagingUnavailable
	}
	if err := h.Subscriptions.SetPreferences(ctx, caller.FromContext(ctx).UserID, preferences); err != nil {
		return nil, err
	}
	body, err := h.loadAccount(ctx)
	return api.PutSummaryPreferences200JSONResponse{CurrentAccountJSONResponse: body}, err
}

// PutPushToken attaches a token to the caller's session.
func (h *Handler) PutPushToken(ctx context.Context, request api.PutPushTokenRequestObject) (api.PutPushTokenResponseObject, error) {
	current := caller.FromContext(ctx)
	return api.PutPushToken204Response{}, h.PushTokens.Register(ctx, pushtoken.PushToken{
		Token: request.Body.Token, Platform: string(request.Body.Platform), UserID: current.UserID, SessionID: current.SessionID,
	})
}

// DeletePushToken removes the token of the caller's session.
func (h *Handler) DeletePushToken(ctx context.Context, _ api.DeletePushTokenRequestObject) (api.DeletePushTokenResponseObject, error) {
	return api.DeletePushToken204Response{}, h.PushTokens.DeleteBySession(ctx, caller.FromContext(ctx).SessionID)
}

func (h *Handler) loadAccount(ctx context.Context) (api.CurrentAccountJSONResponse, error) {
	userID := caller.FromContext(ctx).UserID
	subscription, err := h.Subscriptions.Get(ctx, userID)
	if err != nil {
		return api.CurrentAccountJSONResponse{}, err
	}
	log, hasLog, err := h.SummaryLogs.FindLatest(ctx, userID)
	if err != nil {
		return api.CurrentAccountJSONResponse{}, err
	}

	body := api.CurrentAccountJSONResponse{
		Capabilities:     h.Capabilities,
		Phone:            toNullable(subscription.Phone),
		SummaryOptIn:     subscription.IsOptedIn,
		SummaryConsentAt: nullable.NewNullNullable[time.Time](),
		LastSummary:      nullable.NewNullNullable[api.SummaryLog](),
	}
	if subscription.ConsentedAt != nil {
		body.SummaryConsentAt.Set(subscription.ConsentedAt.UTC())
	}
	if hasLog {
		body.LastSummary.Set(api.SummaryLog{
			Date:      log.Date.Format(time.DateOnly),
			SentAt:    log.SentAt.UTC(),
			Result:    log.Result,
			Channel:   toNullable(log.Channel),
			ErrorCode: toNullable(log.ErrorCode),
		})
	}
	return body, nil
}

func toNullable(value *string) nullable.Nullable[string] {
	if value == nil {
		return nullable.NewNullNullable[string]()
	}
	return nullable.NewNullableWithValue(*value)
}
