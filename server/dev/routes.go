package main

import (
	"encoding/json"
	"errors"
	"net/http"
	"net/netip"

	"github.com/go-chi/cors"

	"wardwell/server/dev/oidcprovider"
	"wardwell/server/internal/domain"
)

// newDevHandler adds the stand-in provider, the control routes, and CORS for the app's browser
// build. The control routes get no CORS headers, so that no web page can use them.
func newDevHandler(apiHandler http.Handler, control *controller) http.Handler {
	addCORSHeaders := cors.Handler(cors.Options{
		AllowedOrigins: []string{"*"},
		AllowedMethods: []string{http.MethodHead, http.MethodGet, http.MethodPost, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Date", "Retry-After", "Content-Disposition"},
		MaxAge:         600,
	})
	router := http.NewServeMux()
	router.Handle("/", addCORSHeaders(apiHandler))
	router.Handle(providerPath+"/", http.StripPrefix(providerPath, control.provider))
	router.Handle("POST /dev/hospitals", serveControlRoute(control.createHospital))
	router.Handle("POST /dev/sessions", serveControlRoute(control.createSession))
	router.Handle("POST /dev/issues/{id}/backdate", serveControlRoute(control.backdateIssue))
	router.Handle("GET /dev/pushes", serveControlRoute(control.listPushes))
	router.Handle("GET /dev/mail", serveControlRoute(control.listMail))
	return router
}

// serveControlRoute writes the result of handleRequest as JSON, for callers on loopback only.
func serveControlRoute(handleRequest func(*http.Request) (jsonObject, error)) http.Handler {
	return http.NewCrossOriginProtection().Handler(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if address, err := netip.ParseAddrPort(r.RemoteAddr); err != nil || !address.Addr().IsLoopback() {
			http.Error(w, "control routes accept loopback callers only", http.StatusForbidden)
			return
		}
		result, err := handleRequest(r)
		_, isRefusal := errors.AsType[*domain.Error](err)
		switch {
		case isRefusal:
			http.Error(w, err.Error(), http.StatusBadRequest)
		case err != nil:
			http.Error(w, err.Error(), http.StatusInternalServerError)
		default:
			oidcprovider.WriteJSON(w, http.StatusOK, result)
		}
	}))
}

func decodeControlBody(r *http.Request, body any) error {
	decoder := json.NewDecoder(r.Body)
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(body); err != nil {
		return domain.NewError(domain.CodeMalformedRequest, "decode body: %v", err)
	}
	return nil
}
