// Package seoul converts instants to the calendar days of Asia/Seoul, the zone of every date in the product.
package seoul

import "time"

// ZoneName is the IANA name of the zone.
const ZoneName = "Asia/Seoul"

// Location is a fixed offset, as in the app; Korea has no daylight saving time.
var Location = time.FixedZone("KST", 9*60*60)

// FormatDate returns the yyyy-mm-dd day in Seoul that contains instant.
func FormatDate(instant time.Time) string {
	return instant.In(Location).Format(time.DateOnly)
}
