package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

// OpenListenerConnection implements events.Database.
func (s *Store) OpenListenerConnection(ctx context.Context) (*pgx.Conn, error) {
	config := s.pool.Config().ConnConfig
	config.RuntimeParams["application_name"] = "wardwell_events"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("open database connection: %w", err)
	}
	return connection, nil
}

// GetSessionRoles implements events.Database.
func (s *Store) GetSessionRoles(ctx context.Context, sessionIDs []uuid.UUID) (map[uuid.UUID]domain.Role, error) {
	const query = `
		SELECT sessions.id, accounts.role FROM sessions JOIN accounts ON accounts.id = sessions.account_id
		WHERE sessions.id = ANY($1) AND sessions.expires_at > $2 AND accounts.active`

	roleBySessionID := make(map[uuid.UUID]domain.Role, len(sessionIDs))
	var sessionID uuid.UUID
	var role domain.Role
	// ForEachRow also returns the error of Query.
	rows, _ := s.pool.Query(ctx, query, sessionIDs, s.Now())
	_, err := pgx.ForEachRow(rows, []any{&sessionID, &role}, func() error {
		roleBySessionID[sessionID] = role
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("get session roles: %w", err)
	}
	return roleBySessionID, nil
}
