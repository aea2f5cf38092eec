package datacopy

import (
	"bufio"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// section is one array of the archive. Its query takes the user id and returns one JSON object per row.
type section struct {
	name  string
	query string
}

var sections = []section{
	{"users", `SELECT json_build_object('id', id, 'email', email, 'timezone', timezone, 'createdAt', created_at)
		FROM users WHERE id = ?`},
	newRecordSection("settings", "settings"),
	newRecordSection("campaigns", "campaign"),
	newRecordSection("platformPosts", "platformPost"),
	newRecordSection("settlements", "settlement"),
	newRecordSection("weddingCategories", "weddingCategory"),
	newRecordSection("weddingItems", "weddingItem"),
	{"summarySubscriptions", `SELECT json_build_object(
			'phone', phone, 'summaryOptIn', is_opted_in, 'summaryConsentAt', consented_at, 'deviceLanguage', device_language)
		FROM summary_subscriptions WHERE user_id = ?`},
	{"summaryLogs", `SELECT json_build_object(
			'date', date, 'sentAt', sent_at, 'result', result, 'channel', channel, 'errorCode', error_code)
		FROM summary_logs WHERE user_id = ? ORDER BY date`},
	{"socialIdentities", `SELECT json_build_object('issuer', issuer, 'subject', subject)
		FROM social_identities WHERE user_id = ? ORDER BY issuer`},
	{"analysisCounters", `SELECT json_build_object('date', date, 'analysisCount', analysis_count)
		FROM analysis_counters WHERE user_id = ?`},
	// Session ids and push tokens are credentials, so the archive names neither.
	{"devices", `SELECT json_build_object('signedInAt', sessions.created_at, 'pushPlatform', push_tokens.platform)
		FROM sessions LEFT JOIN push_tokens ON push_tokens.session_id = sessions.id
		WHERE sessions.user_id = ? ORDER BY sessions.created_at`},
}

func newRecordSection(name, entity string) section {
	return section{name, `SELECT fields::jsonb || jsonb_build_object('id', id, 'updatedAt', updated_at)
		FROM records WHERE user_id = ? AND entity = '` + entity + `' AND NOT is_deleted ORDER BY id`}
}

// writeArchive streams the user's data as one JSON object, one row per line, in constant memory.
func writeArchive(db *gorm.DB, output io.Writer, userID uuid.UUID, exportedAt time.Time) error {
	// A bufio.Writer keeps its first error, which Flush returns.
	writer := bufio.NewWriter(output)
	_, _ = fmt.Fprintf(writer, "{\n  \"exportedAt\": %q", exportedAt.UTC().Format(time.RFC3339))
	for _, section := range sections {
		_, _ = fmt.Fprintf(writer, ",\n  %q: [", section.name)
		if err := writeRows(db, writer, section.query, userID); err != nil {
			return fmt.Errorf("export %s: %w", section.name, err)
		}
		_, _ = writer.WriteString("\n  ]")
	}
	_, _ = writer.WriteString("\n}\n")
	return writer.Flush()
}

func writeRows(db *gorm.DB, writer *bufio.Writer, query string, userID uuid.UUID) error {
	rows, err := db.Raw(query, userID).Rows()
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }()

	for separator := ""; rows.Next(); separator = "," {
		var object []byte
		if err := rows.Scan(&object); err != nil {
			return err
		}
		_, _ = fmt.Fprintf(writer, "%s\n    %s", separator, object)
	}
	return rows.Err()
}
