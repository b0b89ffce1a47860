package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// querier is the pool or a transaction.
type querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

// queryRows scans each row of the query into the pointers that listTargets returns for a new T.
// Without an error, the result is never nil.
func queryRows[T any](
	ctx context.Context, db querier, listTargets func(*T) []any, sql string, arguments ...any,
) ([]T, error) {
	rows, err := db.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return collectRows(rows, listTargets)
}

// queueRows is queryRows for a batch. It fills result when the batch is closed.
func queueRows[T any](batch *pgx.Batch, result *[]T, listTargets func(*T) []any, sql string, arguments ...any) {
	batch.Queue(sql, arguments...).Query(func(rows pgx.Rows) (err error) {
		*result, err = collectRows(rows, listTargets)
		return err
	})
}

func collectRows[T any](rows pgx.Rows, listTargets func(*T) []any) ([]T, error) {
	var value, zero T
	values := []T{}
	_, err := pgx.ForEachRow(rows, listTargets(&value), func() error {
		values = append(values, value)
		value = zero
		return nil
	})
	return values, err
}
