package phone_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/internal/phone"
)

var acceptedNumbers = map[string]string{
	"01012345678":                    "+821012345678",
	"010-1234-5678":                  "+821012345678",
	" 010 1234 5678\n":               "+821012345678",
	"010.1234.5678":                  "+821012345678",
	"(010) 1234–5678":                "+821012345678",
	"+82 10-1234-5678":               "+821012345678",
	"+82 010 1234 5678":              "+821012345678",
	"+82 (0)10 1234 5678":            "+821012345678",
	"82-10-1234-5678":                "+821012345678",
	"0082 10 1234 5678":              "+821012345678",
	"０１０－１２３４－５６７８":                  "+821012345678",
	"\u202d010\u00a01234-5678\u202c": "+821012345678",
	"011-123-4567":                   "+82111234567",
	"019-1234-5678":                  "+821912345678",
}

var refusedNumbers = []string{
	"", "010", "010-123-4567", "010-1234-56789", "02-123-4567", "1588-1234", "070-1234-5678", "012-1234-5678",
	"+1 202 555 0100", "+81 10 1234 5678", "010-1234-567O", "010-1234-5678 내선 2", "010+1234+5678",
	"010-1234-5678\x00", "\xff01012345678", "٠١٠١٢٣٤٥٦٧٨",
}

func TestParseMobileNumberNormalizesTypedForms(t *testing.T) {
	for input, expected := range acceptedNumbers {
		number, isValid := phone.ParseMobileNumber(input)

		assert.True(t, isValid, "input %q", input)
		assert.Equal(t, expected, number, "input %q", input)
	}
}

func TestParseMobileNumberRefusesOtherInput(t *testing.T) {
	for _, input := range refusedNumbers {
		_, isValid := phone.ParseMobileNumber(input)

		assert.False(t, isValid, "input %q", input)
	}
}

func FuzzParseMobileNumber(f *testing.F) {
	for input := range acceptedNumbers {
		f.Add(input)
	}
	for _, input := range refusedNumbers {
		f.Add(input)
	}
	e164Pattern := regexp.MustCompile(`^\+821[0-9]{8,9}$`)

	f.Fuzz(func(t *testing.T, input string) {
		number, isValid := phone.ParseMobileNumber(input)
		if !isValid {
			require.Empty(t, number)
			return
		}
		require.Regexp(t, e164Pattern, number)
		reparsedNumber, _ := phone.ParseMobileNumber(number)
		require.Equal(t, number, reparsedNumber)
	})
}
