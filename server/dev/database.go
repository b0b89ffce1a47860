package main

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	connectTimeout        = 5 * time.Second
	createMarkerStatement = `CREATE TABLE IF NOT EXISTS dev_seed (completed_at timestamptz)`
)

// createDatabase creates the database if it is missing, or recreates it if shouldReset is set. The
// table dev_seed marks it as the dev server's own.
func createDatabase(ctx context.Context, databaseURL string, shouldReset bool) error {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config := poolConfig.ConnConfig
	config.ConnectTimeout = connectTimeout

	err = markDatabase(ctx, config)
	serverErr, isServerErr := errors.AsType[*pgconn.PgError](err)
	isMissing := isServerErr && serverErr.Code == pgerrcode.InvalidCatalogName
	if isMissing || (err == nil && shouldReset) {
		err = recreateDatabase(ctx, config)
	}
	if connectErr, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		attemptErrors := strings.Split(connectErr.Unwrap().Error(), "\n")
		return fmt.Errorf("cannot connect to PostgreSQL: start it, or set DATABASE_URL to "+
			"postgres://USER:PASSWORD@HOST:5432/wardwell_dev (%s)", attemptErrors[len(attemptErrors)-1])
	}
	return err
}

// markDatabase refuses a database with tables that the dev server did not create, so that a
// production DATABASE_URL is never seeded, reset or opened to the stand-in provider.
func markDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	var owner string
	var hasOwnerPrivileges, isForeign bool
	err = connection.QueryRow(ctx, `
		SELECT pg_get_userbyid(datdba), pg_has_role(datdba, 'USAGE'),
			to_regclass('dev_seed') IS NULL AND EXISTS (SELECT FROM pg_stat_user_tables)
		FROM pg_database WHERE datname = current_database()`,
	).Scan(&owner, &hasOwnerPrivileges, &isForeign)
	if err != nil {
		return fmt.Errorf("inspect database: %w", err)
	}
	if !hasOwnerPrivileges {
		return fmt.Errorf("database %q belongs to the role %q: set DATABASE_URL to another database name",
			config.Database, owner)
	}
	if isForeign {
		return fmt.Errorf("database %q has tables that the dev server did not create: "+
			"set DATABASE_URL to a new or empty database", config.Database)
	}
	if _, err := connection.Exec(ctx, createMarkerStatement); err != nil {
		return fmt.Errorf("create table dev_seed in DATABASE_URL: %w", err)
	}
	return nil
}

func recreateDatabase(ctx context.Context, config *pgx.ConnConfig) error {
	maintenanceConfig := config.Copy()
	maintenanceConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	name := pgx.Identifier{config.Database}.Sanitize()
	if _, err := connection.Exec(ctx, `DROP DATABASE IF EXISTS `+name); err != nil {
		return fmt.Errorf("drop database %s of DATABASE_URL: %w", name, err)
	}
	if _, err := connection.Exec(ctx, `CREATE DATABASE `+name+` TEMPLATE template0 ENCODING 'UTF8'`); err != nil {
		return fmt.Errorf("create database %s of DATABASE_URL: %w", name, err)
	}
	return markDatabase(ctx, config)
}
