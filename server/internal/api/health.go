package api

import (
	"context"
	"net/http"
	"time"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

const readinessTimeout = 2 * time.Second

func (s *server) checkHealth(w http.ResponseWriter, _ *http.Request) error {
	return writeJSON(w, http.StatusOK, contract.Health{Status: contract.HealthStatusOk})
}

func (s *server) checkReadiness(w http.ResponseWriter, r *http.Request) error {
	ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
	defer cancel()
	if err := s.Store.CheckReadiness(ctx); err != nil {
		s.Logger.WarnContext(ctx, "readiness check failed", "error", err)
		return domain.NewError(domain.CodeServiceUnavailable, "the database is unreachable or not migrated")
	}
	return s.checkHealth(w, r)
}
