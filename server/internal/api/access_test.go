package api_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/api"
	"wardwell/server/internal/apitest"
)

// expectedAccess holds the status that each route gives to a valid request from these callers:
//
//	anonymous, reporter, another user, assignee, former assignee, admin, another hospital's admin
//
// Each id in a request belongs to the hospital, issue or photo of accessScenario.
var expectedAccess = map[string][7]int{
	"GET /healthz":        {200, 200, 200, 200, 200, 200, 200},
	"GET /readyz":         {200, 200, 200, 200, 200, 200, 200},
	"GET /auth/authorize": {302, 302, 302, 302, 302, 302, 302},
	// A session is no substitute for the state or the code of a sign-in.
	"GET /auth/callback":   {400, 400, 400, 400, 400, 400, 400},
	"POST /auth/session":   {400, 400, 400, 400, 400, 400, 400},
	"DELETE /auth/session": {401, 204, 204, 204, 204, 204, 204},

	"GET /me":   {401, 200, 200, 200, 200, 200, 200},
	"PATCH /me": {401, 200, 200, 200, 200, 200, 200},
	// Each admin is the last one of their hospital.
	"DELETE /me": {401, 204, 204, 204, 204, 409, 409},

	"GET /hospitals":                {401, 200, 200, 200, 200, 200, 200},
	"GET /areas":                    {401, 200, 200, 200, 200, 200, 409},
	"GET /areas/by-token/{qrToken}": {401, 200, 200, 200, 200, 200, 409},
	"POST /areas":                   {401, 403, 403, 403, 403, 201, 201},
	"POST /areas/import":            {401, 403, 403, 403, 403, 200, 200},
	"PATCH /areas/{id}":             {401, 403, 403, 403, 403, 200, 403},

	"GET /staff":         {401, 403, 403, 403, 403, 200, 200},
	"POST /staff":        {401, 403, 403, 403, 403, 201, 201},
	"POST /staff/import": {401, 403, 403, 403, 403, 200, 200},
	"PATCH /staff/{id}":  {401, 403, 403, 403, 403, 200, 403},

	"GET /inbox":                   {401, 403, 403, 403, 403, 200, 200},
	"GET /issues":                  {401, 200, 200, 200, 200, 200, 200},
	"POST /issues":                 {401, 201, 201, 403, 403, 403, 403},
	"GET /issues/counts":           {401, 200, 200, 200, 200, 200, 200},
	"GET /issues/statistics":       {401, 403, 403, 403, 403, 200, 200},
	"GET /issues/export":           {401, 403, 403, 403, 403, 200, 200},
	"GET /issues/{id}":             {401, 200, 403, 200, 403, 200, 403},
	"PATCH /issues/{id}":           {401, 403, 403, 403, 403, 200, 403},
	"POST /issues/{id}/transition": {401, 403, 403, 200, 403, 403, 403},

	"POST /media":        {401, 201, 201, 201, 201, 403, 403},
	"GET /media/{id}":    {401, 200, 403, 200, 403, 200, 403},
	"DELETE /media/{id}": {401, 403, 403, 403, 403, 204, 403},

	"GET /events":                     {401, 200, 200, 200, 200, 200, 200},
	"GET /notifications":              {401, 200, 200, 200, 200, 200, 200},
	"POST /notifications/acknowledge": {401, 204, 204, 204, 204, 204, 204},
}

func TestEveryRouteGrantsOnlyItsDocumentedAccess(t *testing.T) {
	t.Parallel()
	for route, expected := range expectedAccess {
		t.Run(route, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			var actual [len(expected)]int
			for callerIndex := range actual {
				// Each caller gets new data, because a successful request may change it.
				scenario := newAccessScenario(t, server)
				actual[callerIndex] = scenario.callRoute(t, scenario.callers[callerIndex], route)
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func TestAccessTableHasExactlyTheServedRoutes(t *testing.T) {
	t.Parallel()
	router, isRouter := api.NewHandler(api.Dependencies{}).(chi.Routes)
	require.True(t, isRouter)

	var servedRoutes []string
	err := chi.Walk(router, func(method, pattern string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
		servedRoutes = append(servedRoutes, method+" "+pattern)
		return nil
	})

	require.NoError(t, err)
	assert.ElementsMatch(t, slices.Collect(maps.Keys(expectedAccess)), servedRoutes)
}

func TestAccessTableHasExactlyTheDocumentedRoutes(t *testing.T) {
	t.Parallel()
	var documentedRoutes []string
	for pattern, pathItem := range apitest.LoadContract(t).Paths.Map() {
		for method := range pathItem.Operations() {
			documentedRoutes = append(documentedRoutes, method+" "+pattern)
		}
	}

	assert.ElementsMatch(t, slices.Collect(maps.Keys(expectedAccess)), documentedRoutes)
}
