package integration

import (
	"net/http"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duedam/server/dev/testdb"
	"duedam/server/dev/testserver"
	"duedam/server/internal/database"
)

func TestProductionHasNoDevRoute(t *testing.T) {
	devServer := testserver.Start(t)
	client := testserver.NewClient(t, startProduction(t, devServer.DatabaseURL).URL)

	devRouteCount := 0
	for _, route := range devServer.Router.Routes() {
		if strings.HasPrefix(route.Path, "/dev/") {
			client.Send(route.Method, route.Path, nil).RequireError(http.StatusNotFound, "not_found")
			devRouteCount++
		}
	}
	assert.Positive(t, devRouteCount)
}

func TestProductionCreatesNoAccount(t *testing.T) {
	databaseURL := testdb.CreateURL(t)
	startProduction(t, databaseURL)
	db, err := database.Open(t.Context(), databaseURL, 1)
	require.NoError(t, err)
	defer func() { require.NoError(t, database.Close(db)) }()

	var userCount int64
	require.NoError(t, db.Table("users").Count(&userCount).Error)

	assert.Zero(t, userCount)
}

func TestProductionRefusesADevSession(t *testing.T) {
	devServer := testserver.Start(t)
	client := devServer.SignInNewUser().WithBaseURL(startProduction(t, devServer.DatabaseURL).URL)

	client.Send(http.MethodGet, "/auth/user", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestProductionLinksNoDevPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", "duedam/server/cmd/duedam").Output()
	require.NoError(t, err)

	require.Contains(t, string(output), "duedam/server/internal/records")
	for _, devPackage := range []string{"duedam/server/dev", "miniredis", "gofakes3", "mockoidc", "gin-contrib/cors"} {
		assert.NotContains(t, string(output), devPackage)
	}
}

func TestProductionRefusesToStartWithAWeakKey(t *testing.T) {
	_, err := productionBinary.Serve(t.Context(), append(buildVariables(t, testdb.CreateURL(t)), "JWT_SIGNING_KEY=secret")...)

	require.ErrorContains(t, err, "JWT_SIGNING_KEY")
}

func TestRenewEpochCommandInvalidatesCursors(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInNewUser()
	cursor := client.Sync("").Cursor

	output, err := productionBinary.NewCommand(t.Context(), "renew-epoch", "DATABASE_URL="+server.DatabaseURL).CombinedOutput()

	require.NoError(t, err, "%s", output)
	client.Send(http.MethodPost, "/sync", testserver.NewSyncRequest(cursor)).RequireError(http.StatusConflict, "unknown_cursor")
}
