package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// transaction is a database transaction with callbacks that run only if it commits.
type transaction struct {
	pgx.Tx

	commitCallbacks []func(context.Context)
}

// runAfterCommit registers callback. Its context outlives the request, since the write is durable
// even if the client has disconnected.
func (tx *transaction) runAfterCommit(callback func(ctx context.Context)) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// runInTransaction commits if operation returns nil, and rolls back otherwise.
func (s *Store) runInTransaction(ctx context.Context, operation func(tx *transaction) error) error {
	var tx transaction
	err := pgx.BeginFunc(ctx, s.pool, func(databaseTx pgx.Tx) error {
		tx.Tx = databaseTx
		return operation(&tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback(context.WithoutCancel(ctx))
	}
	return nil
}
