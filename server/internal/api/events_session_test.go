package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/events"
)

var onlyAccountEvent = []apitest.StreamEvent{{Kind: events.KindAccount}}

func TestSignOutEndsStream(t *testing.T) {
	server := apitest.NewServer(t)
	stream := server.OpenStream(server.Admin)

	stream.Client.Delete("/auth/session")
	server.CreateIssue(domain.Report{})

	assert.Equal(t, onlyAccountEvent, stream.ReadUntilClosed())
}

func TestSignOutKeepsStreamOfAnotherSession(t *testing.T) {
	server := apitest.NewServer(t)
	stream := server.OpenStream(server.Admin)

	server.SignIn(server.Admin).Delete("/auth/session")

	assert.Equal(t, onlyAccountEvent, stream.ReadPublishedEvents())
}

func TestAccountDeletionEndsStream(t *testing.T) {
	server := apitest.NewServer(t)
	for _, account := range []domain.Account{server.Reporter, server.Staff} {
		stream := server.OpenStream(account)

		server.SignIn(account).Delete("/me")

		assert.Subset(t, onlyAccountEvent, stream.ReadUntilClosed(), account.Role)
	}
}

func TestDeactivationEndsStream(t *testing.T) {
	server := apitest.NewServer(t)
	stream := server.OpenStream(server.Staff)

	server.SignIn(server.Admin).Patch("/staff/"+server.Staff.ID.String(), map[string]any{"active": false})

	assert.Equal(t, onlyAccountEvent, stream.ReadUntilClosed())
}

func TestRoleChangeEndsStream(t *testing.T) {
	server := apitest.NewServer(t)
	secondAdmin := server.CreateStaff(domain.StaffPatch{Role: new(domain.RoleAdmin)})
	stream := server.OpenStream(secondAdmin)

	server.SignIn(server.Admin).Patch("/staff/"+secondAdmin.ID.String(), map[string]any{"role": "staff"})
	server.CreateIssue(domain.Report{})

	assert.Equal(t, onlyAccountEvent, stream.ReadUntilClosed())
}

func TestSessionExpiryEndsStream(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stream := server.OpenStream(server.Staff)

	server.Clock.Advance(7 * 24 * time.Hour)

	assert.Empty(t, stream.ReadUntilClosed())
}

func TestStreamEndsWithItsSessionWhenAccountEventIsLost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	stream := server.OpenStream(server.Staff)

	server.ExecSQL(`DELETE FROM sessions`)

	assert.Empty(t, stream.ReadUntilClosed())
}
