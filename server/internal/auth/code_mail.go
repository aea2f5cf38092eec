package auth

import (
	"fmt"

	"duedam/server/internal/api"
	"duedam/server/internal/mail"
	"duedam/server/internal/otp"
)

// buildCodeMail writes the sign-in mail in Korean unless language is English.
func buildCodeMail(email, code string, language *api.Language) mail.Message {
	lifetimeMinutes := int(otp.Lifetime.Minutes())
	if language != nil && *language == api.LanguageEn {
		return mail.Message{
			To:      email,
			Subject: fmt.Sprintf("%s is your Duedam sign-in code", code),
			Text: fmt.Sprintf("Your sign-in code is %s.\n\nEnter it in the Duedam app within %d minutes.\n"+
				"If you didn't ask for it, you can ignore this e-mail.\n", code, lifetimeMinutes),
		}
	}
	return mail.Message{
		To:      email,
		Subject: fmt.Sprintf("[듀담] 로그인 인증번호 %s", code),
		Text: fmt.Sprintf("로그인 인증번호는 %s 이에요.\n\n%d분 안에 듀담 앱에 입력해 주세요.\n"+
			"직접 요청하지 않았다면 이 메일은 무시해도 돼요.\n", code, lifetimeMinutes),
	}
}
