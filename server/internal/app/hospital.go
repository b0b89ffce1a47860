package app

import (
	"context"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgres"
)

const maxHospitalNameLength = 80

// HospitalRequest describes a new hospital and its first admin.
type HospitalRequest struct {
	Name       string `json:"name"`
	TimeZone   string `json:"timeZone"`
	AdminEmail string `json:"adminEmail"`
	AdminName  string `json:"adminName"`
}

// CreateHospital creates a hospital and its first admin record. A validation error names the flags
// of the create-hospital command.
func CreateHospital(ctx context.Context, store *postgres.Store, request HospitalRequest) (domain.Hospital, error) {
	hospital := domain.Hospital{ID: uuid.New(), Name: contract.TrimText(request.Name), TimeZone: request.TimeZone}
	admin := domain.NewStaffRecord(hospital.ID, domain.StaffPatch{
		Email:       new(contract.TrimText(request.AdminEmail)),
		DisplayName: new(contract.TrimText(request.AdminName)),
		Role:        new(domain.RoleAdmin),
	})
	if err := validateHospital(hospital, admin); err != nil {
		return domain.Hospital{}, err
	}
	return hospital, store.CreateHospital(ctx, hospital, admin)
}

func validateHospital(hospital domain.Hospital, admin domain.Account) error {
	reasons := map[string]string{}
	if nameLength := utf8.RuneCountInString(hospital.Name); nameLength == 0 || nameLength > maxHospitalNameLength {
		reasons["--name"] = fmt.Sprintf("must have 1 to %d characters", maxHospitalNameLength)
	}
	// LoadLocation also accepts "" and "Local", which are not IANA names.
	_, err := time.LoadLocation(hospital.TimeZone)
	if err != nil || hospital.TimeZone == "" || hospital.TimeZone == "Local" {
		reasons["--time-zone"] = "must be an IANA name, such as Europe/London"
	}
	flagsByField := map[string]string{"email": "--admin-email", "displayName": "--admin-name"}
	staffRequest := contract.StaffRequest{Email: admin.Email, DisplayName: admin.DisplayName, Role: admin.Role}
	for _, violation := range contract.ValidateRequest(&staffRequest) {
		reasons[flagsByField[violation.Field]] = violation.Reason
	}
	return domain.NewValidationError(reasons)
}
