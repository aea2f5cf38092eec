package auth

import (
	"context"
	"fmt"
	"net/http"

	"duedam/server/internal/api"
	"duedam/server/internal/apperror"
	"duedam/server/internal/caller"
	"duedam/server/internal/mail"
	"duedam/server/internal/otp"
)

const codeSubjectPrefix = "email:"

var errMailNotSent = apperror.New(http.StatusServiceUnavailable, "mail_not_sent", "the sign-in code could not be sent")

// Handler serves the /auth routes for e-mail sign-in.
type Handler struct {
	Users      *Users
	Sessions   *Sessions
	Codes      *otp.Codes
	MailSender mail.Sender
}

// RequestSignInCode mails a code without looking up the account, so it cannot reveal whether one exists.
func (h *Handler) RequestSignInCode(
	ctx context.Context, request api.RequestSignInCodeRequestObject,
) (api.RequestSignInCodeResponseObject, error) {
	email, err := NormalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	code, err := h.Codes.Issue(ctx, codeSubjectPrefix+email, caller.FromContext(ctx).IP)
	if err != nil {
		return nil, err
	}
	if err := h.MailSender.SendMail(ctx, buildCodeMail(email, code, request.Body.Language)); err != nil {
		return nil, fmt.Errorf("%w: %w", errMailNotSent, err)
	}
	return api.RequestSignInCode204Response{}, nil
}

// VerifySignInCode exchanges a code for a session.
func (h *Handler) VerifySignInCode(
	ctx context.Context, request api.VerifySignInCodeRequestObject,
) (api.VerifySignInCodeResponseObject, error) {
	email, err := NormalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := h.Codes.Consume(ctx, codeSubjectPrefix+email, request.Body.Code); err != nil {
		return nil, err
	}
	user, _, err := h.Users.FindOrCreate(ctx, email)
	if err != nil {
		return nil, err
	}
	session, err := h.Sessions.Start(ctx, user)
	return api.VerifySignInCode200JSONResponse(session), err
}

// GetCurrentUser returns the owner of the request's session.
func (h *Handler) GetCurrentUser(
	ctx context.Context, _ api.GetCurrentUserRequestObject,
) (api.GetCurrentUserResponseObject, error) {
	user, err := h.Users.Get(ctx, caller.FromContext(ctx).UserID)
	return api.GetCurrentUser200JSONResponse(user.ToBody()), err
}

// SignOut revokes the request's session.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	current := caller.FromContext(ctx)
	return api.SignOut204Response{}, h.Sessions.Revoke(ctx, current.UserID, current.SessionID)
}
