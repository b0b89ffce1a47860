package postgrestest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgres"
)

// Tenant is a hospital with an area and an account of each role. Staff has every skill.
type Tenant struct {
	Hospital domain.Hospital
	Admin    domain.Account
	Staff    domain.Account
	Reporter domain.Account
	Area     domain.Area
}

// Fixture is a store on a database of its own, with one hospital in UTC. Its methods create data in
// that hospital and fail the test on an error.
type Fixture struct {
	Tenant

	Store       *postgres.Store
	Clock       *Clock
	DatabaseURL string

	t testing.TB
}

// NewFixture returns a Fixture that is removed after the test.
func NewFixture(t testing.TB) *Fixture {
	t.Helper()
	fixture := &Fixture{Clock: NewClock(), DatabaseURL: CreateDatabase(t), t: t}
	store, err := postgres.Open(t.Context(), fixture.DatabaseURL, fixture.Clock.Now)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	fixture.Store = store
	fixture.Tenant = fixture.CreateHospital("UTC")
	return fixture
}

// UseTenant returns a copy of the fixture whose methods create data in another hospital.
func (f *Fixture) UseTenant(tenant Tenant) *Fixture {
	other := *f
	other.Tenant = tenant
	return &other
}

// CreateHospital creates another hospital.
func (f *Fixture) CreateHospital(timeZone string) Tenant {
	f.t.Helper()
	hospital := domain.Hospital{ID: uuid.New(), Name: "Riverside Hospital", TimeZone: timeZone}
	f.ExecSQL(`INSERT INTO hospitals (id, name, time_zone, created_at) VALUES ($1, $2, $3, $4)`,
		hospital.ID, hospital.Name, hospital.TimeZone, f.Clock.Now())
	other := f.UseTenant(Tenant{Hospital: hospital})
	return Tenant{
		Hospital: hospital,
		Admin:    other.CreateStaff(domain.StaffPatch{DisplayName: new("Anita Desai"), Role: new(domain.RoleAdmin)}),
		Staff:    other.CreateStaff(domain.StaffPatch{DisplayName: new("Dr. Maya Rao"), Department: new("Ward 3")}),
		Reporter: f.insertAccount(newUser(hospital.ID)),
		Area:     other.CreateArea("Ward 3 Corridor"),
	}
}

// CreateUser creates a user who is not linked to a hospital.
func (f *Fixture) CreateUser() domain.Account {
	f.t.Helper()
	return f.insertAccount(newUser(uuid.Nil))
}

// CreateStaff creates an account that has signed in. By default it is staff with every skill.
func (f *Fixture) CreateStaff(fields domain.StaffPatch) domain.Account {
	f.t.Helper()
	record := domain.NewStaffRecord(f.Hospital.ID, domain.StaffPatch{
		Email:       new(uuid.NewString() + "@hospital.example"),
		DisplayName: new("Omar Haddad"),
		Skills:      &domain.Categories,
	})
	return f.insertAccount(domain.ApplyStaffPatch(record, fields))
}

// CreateArea creates an active area without a floor.
func (f *Fixture) CreateArea(name string) domain.Area {
	f.t.Helper()
	area := domain.NewArea(f.Hospital.ID, name, "")
	f.ExecSQL(`INSERT INTO areas (id, hospital_id, name, qr_token) VALUES ($1, $2, $3, $4)`,
		area.ID, area.HospitalID, area.Name, area.QRToken)
	return area
}

// ExecSQL runs a statement.
func (f *Fixture) ExecSQL(statement string, arguments ...any) {
	f.t.Helper()
	_, err := f.Store.Pool().Exec(f.t.Context(), statement, arguments...)
	require.NoError(f.t, err)
}

// CountRows counts the rows of a table expression such as "updates WHERE issue_id = $1".
func (f *Fixture) CountRows(tableExpression string, arguments ...any) int {
	f.t.Helper()
	var rowCount int
	row := f.Store.Pool().QueryRow(f.t.Context(), "SELECT count(*) FROM "+tableExpression, arguments...)
	require.NoError(f.t, row.Scan(&rowCount))
	return rowCount
}

func newUser(hospitalID uuid.UUID) domain.Account {
	return domain.Account{
		ID:          uuid.New(),
		HospitalID:  hospitalID,
		Email:       uuid.NewString() + "@patient.example",
		DisplayName: "Priya Nair",
		Role:        domain.RoleUser,
		Skills:      []domain.Category{},
		Available:   true,
		Active:      true,
	}
}

// insertAccount bypasses the store, so that preparing a test sends no mail or event.
func (f *Fixture) insertAccount(account domain.Account) domain.Account {
	f.t.Helper()
	hospitalID := uuid.NullUUID{UUID: account.HospitalID, Valid: account.HospitalID != uuid.Nil}
	f.ExecSQL(`
		INSERT INTO accounts (id, hospital_id, auth_subject, email, display_name, role, department, skills,
			available, active, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
		account.ID, hospitalID, "fixture "+account.ID.String(), account.Email, account.DisplayName, account.Role,
		account.Department, account.Skills, account.Available, account.Active, f.Clock.Now())
	stored, err := f.Store.GetAccount(f.t.Context(), account.ID)
	require.NoError(f.t, err)
	return stored
}
