package api

import (
	"net/http"

	"wardwell/server/internal/domain"
)

type transferMode int

const (
	// A buffered route has requestTimeout, and its response is compressed.
	buffered transferMode = iota
	// A streamed route sets its own deadlines.
	streamed
)

type route struct {
	method  string
	pattern string
	mode    transferMode
	handler handlerFunc
}

// listRoutes returns every route with the roles that may call it. The store then limits each role
// to its own hospital and issues.
func (s *server) listRoutes() []route {
	const user, staff, admin = domain.RoleUser, domain.RoleStaff, domain.RoleAdmin
	return []route{
		{http.MethodGet, "/healthz", buffered, s.checkHealth},
		{http.MethodGet, "/readyz", buffered, s.checkReadiness},

		{http.MethodGet, "/auth/authorize", buffered, s.allowAnonymous(s.startSignIn)},
		{http.MethodGet, "/auth/callback", buffered, s.allowAnonymous(s.finishSignIn)},
		{http.MethodPost, "/auth/session", buffered, s.allowAnonymous(s.createSession)},
		{http.MethodDelete, "/auth/session", buffered, s.requireRole(s.deleteSession, user, staff, admin)},

		{http.MethodGet, "/me", buffered, s.requireRole(s.getAccount, user, staff, admin)},
		{http.MethodPatch, "/me", buffered, s.requireRole(s.updateAccount, user, staff, admin)},
		{http.MethodDelete, "/me", buffered, s.requireRole(s.deleteAccount, user, staff, admin)},

		{http.MethodGet, "/hospitals", buffered, s.requireRole(s.listHospitals, user, staff, admin)},
		{http.MethodGet, "/areas", buffered, s.requireRole(s.listAreas, user, staff, admin)},
		{http.MethodGet, "/areas/by-token/{qrToken}", buffered, s.requireRole(s.getAreaByToken, user, staff, admin)},
		{http.MethodPost, "/areas", buffered, s.requireRole(s.createArea, admin)},
		{http.MethodPost, "/areas/import", buffered, s.requireRole(s.importAreas, admin)},
		{http.MethodPatch, "/areas/{id}", buffered, s.requireRole(s.updateArea, admin)},

		{http.MethodGet, "/staff", buffered, s.requireRole(s.listStaff, admin)},
		{http.MethodPost, "/staff", buffered, s.requireRole(s.createStaff, admin)},
		{http.MethodPost, "/staff/import", buffered, s.requireRole(s.importStaff, admin)},
		{http.MethodPatch, "/staff/{id}", buffered, s.requireRole(s.updateStaff, admin)},

		{http.MethodGet, "/inbox", buffered, s.requireRole(s.listInbox, admin)},
		{http.MethodGet, "/issues", buffered, s.requireRole(s.listIssues, user, staff, admin)},
		{http.MethodPost, "/issues", buffered, s.requireRole(s.createIssue, user)},
		{http.MethodGet, "/issues/counts", buffered, s.requireRole(s.getIssueCounts, user, staff, admin)},
		{http.MethodGet, "/issues/statistics", buffered, s.requireRole(s.getIssueStatistics, admin)},
		{http.MethodGet, "/issues/export", streamed, s.requireRole(s.exportIssues, admin)},
		{http.MethodGet, "/issues/{id}", buffered, s.requireRole(s.getIssue, user, staff, admin)},
		{http.MethodPatch, "/issues/{id}", buffered, s.requireRole(s.updateIssue, admin)},
		{http.MethodPost, "/issues/{id}/transition", buffered, s.requireRole(s.transitionIssue, user, staff, admin)},

		{http.MethodPost, "/media", streamed, s.requireRole(s.uploadMedia, user, staff)},
		{http.MethodGet, "/media/{id}", streamed, s.requireRole(s.downloadMedia, user, staff, admin)},
		{http.MethodDelete, "/media/{id}", buffered, s.requireRole(s.removeMedia, admin)},

		{http.MethodGet, "/events", streamed, s.requireRole(s.streamEvents, user, staff, admin)},
		{http.MethodGet, "/notifications", buffered, s.requireRole(s.listNotifications, user, staff, admin)},
		{
			http.MethodPost, "/notifications/acknowledge", buffered,
			s.requireRole(s.acknowledgeNotifications, user, staff, admin),
		},
	}
}
