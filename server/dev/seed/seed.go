// Package seed creates the sample hospital of the dev server. It uses the real store with a moved
// clock, so the data obeys every rule.
package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"wardwell/server/dev/oidcprovider"
	"wardwell/server/internal/app"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/media"
	"wardwell/server/internal/postgres"
)

// Config says where the data goes and how its people sign in.
type Config struct {
	DatabaseURL    string
	MediaDirectory string
	Provider       *oidcprovider.Provider
	// Accounts supplies the names of the test logins.
	Accounts []oidcprovider.Account
}

type seeder struct {
	config       Config
	store        *postgres.Store
	mediaService *media.Service
	random       *rand.Rand
	// currentTime is the store's clock. It never passes endTime.
	currentTime time.Time
	endTime     time.Time

	hospitalID      uuid.UUID
	areaIDsByName   map[string]uuid.UUID
	accountsByEmail map[string]domain.Account
	illustrations   map[illustrationKey][]byte
}

// CreateSampleHospital fills an empty, migrated database with a month of activity that ends now.
func CreateSampleHospital(ctx context.Context, config Config) error {
	s := &seeder{
		config:          config,
		random:          rand.New(rand.NewPCG(1, 2)),
		currentTime:     time.Now().Add(-2 * historyDayCount * day),
		endTime:         time.Now(),
		areaIDsByName:   map[string]uuid.UUID{},
		accountsByEmail: map[string]domain.Account{},
		illustrations:   map[illustrationKey][]byte{},
	}
	var err error
	if s.store, err = postgres.Open(ctx, config.DatabaseURL, func() time.Time { return s.currentTime }); err != nil {
		return err
	}
	defer s.store.Close()
	if s.mediaService, err = media.NewService(config.MediaDirectory, s.store); err != nil {
		return fmt.Errorf("open MEDIA_DIRECTORY: %w", err)
	}
	for _, runStep := range []func(context.Context) error{
		s.createHospital, s.createStaff, s.signInPeople, s.createIssues, s.applyFinalStaffPatches, s.discardNotifications,
	} {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) createHospital(ctx context.Context) error {
	hospital, err := app.CreateHospital(ctx, s.store, app.HospitalRequest{
		Name: hospitalName, TimeZone: hospitalTimeZone, AdminEmail: admin, AdminName: s.getLoginName(admin),
	})
	if err != nil {
		return fmt.Errorf("create hospital: %w", err)
	}
	s.hospitalID = hospital.ID
	for floor, names := range areasByFloor {
		for _, name := range names {
			area := domain.NewArea(hospital.ID, name, floor)
			if err := s.store.CreateArea(ctx, area); err != nil {
				return fmt.Errorf("create area %q: %w", name, err)
			}
			s.areaIDsByName[name] = area.ID
		}
	}
	return nil
}

func (s *seeder) createStaff(ctx context.Context) error {
	for _, member := range staffMembers {
		record := domain.NewStaffRecord(s.hospitalID, domain.StaffPatch{
			Email: &member.email, DisplayName: &member.name, Department: &member.department, Skills: &member.skills,
		})
		if err := s.store.CreateStaffMember(ctx, record); err != nil {
			return fmt.Errorf("create staff record %s: %w", member.email, err)
		}
	}
	return nil
}

func (s *seeder) signInPeople(ctx context.Context) error {
	emails := []string{admin, patient}
	for index := range guestCount {
		emails = append(emails, formatGuestEmail(index))
	}
	for _, member := range staffMembers {
		if member.email != staffWithoutSignIn {
			emails = append(emails, member.email)
		}
	}
	for _, email := range emails {
		account, err := s.store.ResolveAccount(ctx, s.config.Provider.BuildIdentity(email, s.getLoginName(email)))
		if err != nil {
			return fmt.Errorf("sign in %s: %w", email, err)
		}
		s.accountsByEmail[email] = account
	}
	return nil
}

func (s *seeder) getLoginName(email string) string {
	for _, account := range s.config.Accounts {
		if account.Email == email {
			return account.Name
		}
	}
	return "Guest"
}

func (s *seeder) createIssues(ctx context.Context) error {
	for _, planned := range listScenarios(s.random) {
		if err := s.createIssue(ctx, planned); err != nil {
			return fmt.Errorf("create issue %q: %w", planned.problem.description, err)
		}
	}
	s.currentTime = s.endTime
	return nil
}

func (s *seeder) applyFinalStaffPatches(ctx context.Context) error {
	for email, patch := range finalStaffPatches {
		if _, err := s.store.UpdateStaffMember(ctx, s.hospitalID, s.accountsByEmail[email].ID, patch); err != nil {
			return fmt.Errorf("update staff record %s: %w", email, err)
		}
	}
	return nil
}

// discardNotifications deletes what the seeded activity would have sent, including the alerts for
// issues that are already overdue.
func (s *seeder) discardNotifications(ctx context.Context) error {
	if err := s.store.CreateOverdueNotifications(ctx); err != nil {
		return err
	}
	if _, err := s.store.Pool().Exec(ctx, `TRUNCATE notifications, river_job`); err != nil {
		return fmt.Errorf("discard notifications and jobs: %w", err)
	}
	return nil
}
