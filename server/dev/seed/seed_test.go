package seed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/dev/oidcprovider"
	"wardwell/server/dev/seed"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgrestest"
)

// The subtests share one seeded database, because seeding takes several seconds.
func TestSampleHospital(t *testing.T) {
	f := postgrestest.NewFixture(t)
	provider, err := oidcprovider.New(oidcprovider.Config{})
	require.NoError(t, err)
	config := seed.Config{DatabaseURL: f.DatabaseURL, MediaDirectory: t.TempDir(), Provider: provider}
	require.NoError(t, seed.CreateSampleHospital(t.Context(), config))
	f.Clock.Set(time.Now())

	t.Run("gives the patient a report in every status", func(t *testing.T) {
		patient, err := f.Store.ResolveAccount(t.Context(), provider.BuildIdentity("patient@riverside.example", ""))
		require.NoError(t, err)
		for _, status := range domain.Statuses {
			assert.Positive(t, f.CountRows("issues WHERE reporter_id = $1 AND status = $2", patient.ID, status), status)
		}
	})
	t.Run("gives the admin overdue issues and one to reassign", func(t *testing.T) {
		admin, err := f.Store.ResolveAccount(t.Context(), provider.BuildIdentity("admin@riverside.example", ""))
		require.NoError(t, err)
		counts, err := f.Store.CountIssues(t.Context(), admin)
		require.NoError(t, err)
		assert.Equal(t, 3, counts.Overdue)
		assert.Equal(t, 1, counts.NeedsReassignment)
	})
	t.Run("has finished work with a picture before and after", func(t *testing.T) {
		assert.Positive(t, f.CountRows(
			"issues WHERE status = 'work_done' AND (SELECT count(*) FROM media WHERE issue_id = issues.id) = 2"))
	})
	t.Run("has no update in the future", func(t *testing.T) {
		assert.Zero(t, f.CountRows("updates WHERE created_at > $1", f.Clock.Now()))
	})
	t.Run("leaves nothing to send", func(t *testing.T) {
		require.NoError(t, f.Store.CreateOverdueNotifications(t.Context()))
		assert.Zero(t, f.CountRows("notifications"))
		assert.Zero(t, f.CountRows("river_job"))
	})
}
