package api

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"wardwell/server/internal/csvimport"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgres"
)

// importFile is a parsed CSV file whose rows describe records of type T.
type importFile[T any] interface {
	PlanImport(hospitalID uuid.UUID, existing []T) csvimport.Plan[T]
}

func (s *server) importAreas(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	return importRecords(w, r, caller.HospitalID, csvimport.ReadAreas, s.Store.ImportAreas)
}

func (s *server) importStaff(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	readFile := func(content []byte) (csvimport.StaffFile, error) {
		return csvimport.ReadStaff(content, caller.Locale)
	}
	return importRecords(w, r, caller.HospitalID, readFile, s.Store.ImportStaff)
}

// importRecords plans a preview and an import in the same way, so the two cannot disagree.
func importRecords[T any, File importFile[T]](
	w http.ResponseWriter, r *http.Request, hospitalID uuid.UUID,
	readFile func(content []byte) (File, error),
	saveRecords func(context.Context, uuid.UUID, postgres.ImportPlanner[T]) error,
) error {
	query := newQueryParser(r)
	isDryRun := getOrZero(query.parseBoolean("dryRun"))
	if err := query.getError(); err != nil {
		return err
	}
	content, err := readBody(w, r, csvimport.MaxBytes)
	if err != nil {
		return err
	}
	file, err := readFile(content)
	if err != nil {
		return err
	}
	var plan csvimport.Plan[T]
	err = saveRecords(r.Context(), hospitalID, func(existing []T) (added, changed []T, err error) {
		plan = file.PlanImport(hospitalID, existing)
		if isDryRun {
			return nil, nil, nil
		}
		return plan.Added, plan.Changed, plan.CheckRows()
	})
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, plan.Result)
}
