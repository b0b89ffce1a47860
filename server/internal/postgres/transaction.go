package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

const commitTimeout = 30 * time.Second

// transaction is a database transaction with callbacks that run only if it commits.
type transaction struct {
	pgx.Tx

	commitCallbacks []func()
}

func (tx *transaction) runAfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// runInTransaction commits if operation returns nil, and rolls back otherwise.
func (s *Store) runInTransaction(ctx context.Context, operation func(tx *transaction) error) error {
	databaseTx, err := s.pool.Begin(ctx)
	if err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	// Rollback does nothing after a commit, and discards the connection if it fails.
	defer func() { _ = databaseTx.Rollback(ctx) }()
	tx := &transaction{Tx: databaseTx}
	if err := operation(tx); err != nil {
		return err
	}

	// A cancelled COMMIT returns an error but may still succeed, which would skip the callbacks.
	commitCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), commitTimeout)
	defer cancel()
	if err := tx.Commit(commitCtx); err != nil {
		return fmt.Errorf("commit transaction: %w", err)
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}
