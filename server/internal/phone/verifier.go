package phone

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"duedam/server/internal/apperror"
	"duedam/server/internal/caller"
	"duedam/server/internal/gateway"
	"duedam/server/internal/otp"
	"duedam/server/internal/ratelimit"
)

const (
	codeSubjectPrefix = "phone:"
	messageTemplate   = "phone_verification"
)

// accountLimit adds to the limits of otp.Codes: every message costs money and may reach a stranger.
var accountLimit = ratelimit.NewDailyLimit(20)

var codeMessageFormats = map[string]string{
	"ko": "[듀담] 인증번호 %s\n%.0f분 안에 앱에 입력해 주세요.",
	"en": "[Duedam] Your verification code is %s. It expires in %.0f minutes.",
}

var (
	errInvalidPhone = &apperror.Error{
		Status:  http.StatusBadRequest,
		Code:    "invalid_phone",
		Message: "phone is not a Korean mobile number",
		Fields:  map[string]string{"phone": "must be a Korean mobile number, such as 010-1234-5678"},
	}
	errMessageNotSent = apperror.New(http.StatusServiceUnavailable, "message_not_sent", "the code could not be sent")
)

// Verifier sends and checks codes.
type Verifier struct {
	Codes    *otp.Codes
	Limiter  *ratelimit.Limiter
	Messages gateway.MessageSender
}

// SendCode sends a new code to the number typed as input.
func (v *Verifier) SendCode(ctx context.Context, requester caller.Caller, input, language string) error {
	number, isValid := ParseMobileNumber(input)
	if !isValid {
		return errInvalidPhone
	}
	if err := v.Limiter.Consume(ctx, "phone-code:"+requester.UserID.String(), accountLimit); err != nil {
		return err
	}
	code, err := v.Codes.Issue(ctx, codeSubjectPrefix+number, requester.IP)
	if err != nil {
		return err
	}
	err = v.Messages.SendMessage(ctx, gateway.Message{
		To:             number,
		Template:       messageTemplate,
		Language:       language,
		Text:           fmt.Sprintf(codeMessageFormats[language], code, otp.Lifetime.Minutes()),
		IdempotencyKey: "verification:" + uuid.NewString(),
	})
	if err != nil {
		return fmt.Errorf("%w: %w", errMessageNotSent, err)
	}
	return nil
}

// VerifyCode spends code and returns input in E.164 form.
func (v *Verifier) VerifyCode(ctx context.Context, input, code string) (string, error) {
	number, isValid := ParseMobileNumber(input)
	if !isValid {
		return "", errInvalidPhone
	}
	if err := v.Codes.Consume(ctx, codeSubjectPrefix+number, code); err != nil {
		return "", err
	}
	return number, nil
}
