package seed

import "wardwell/server/internal/domain"

const (
	hospitalName     = "Riverside General"
	hospitalTimeZone = "Europe/London"
)

const (
	mainEntrance     = "Main Entrance"
	outpatientsDesk  = "Outpatients Desk"
	radiologyWaiting = "Radiology Waiting Area"
	cafeteria        = "Cafeteria"
	icuWaiting       = "ICU Waiting Room"
	maternityLounge  = "Maternity Lounge"
	childrensWard    = "Children's Ward"
	ward3Corridor    = "Ward 3 Corridor"
	ward3DayRoom     = "Ward 3 Day Room"
	ward3Toilets     = "Ward 3 Toilets"
	ward5Bay         = "Ward 5 Bay A"
	ward5Toilets     = "Ward 5 Toilets"
)

var areasByFloor = map[string][]string{
	"Ground floor": {mainEntrance, outpatientsDesk, radiologyWaiting, cafeteria},
	"1":            {icuWaiting, maternityLounge, childrensWard},
	"2":            {ward3Corridor, ward3DayRoom, ward3Toilets},
	"3":            {ward5Bay, ward5Toilets},
}

var (
	bedAreas     = []string{ward3Corridor, ward5Bay, childrensWard}
	toiletAreas  = []string{ward3Toilets, ward5Toilets}
	waitingAreas = []string{radiologyWaiting, icuWaiting, maternityLounge, ward3DayRoom}
)

// People are identified by e-mail address.
const (
	admin   = "admin@riverside.example"
	patient = "patient@riverside.example"
	maya    = "maya.rao@riverside.example"
	omar    = "omar.haddad@riverside.example"
	lena    = "lena.novak@riverside.example"
	sam     = "sam.okoro@riverside.example"
	nora    = "nora.silva@riverside.example"
	ben     = "ben.carter@riverside.example"
	grace   = "grace.mensah@riverside.example"
	daniel  = "daniel.kim@riverside.example"
	rosa    = "rosa.alvarez@riverside.example"
	arjun   = "arjun.mehta@riverside.example"
)

const (
	cleaning      = domain.CategoryCleaning
	noise         = domain.CategoryNoise
	maintenance   = domain.CategoryMaintenance
	staffShortage = domain.CategoryStaffShortage
)

type staffMember struct {
	email      string
	name       string
	department string
	skills     []domain.Category
}

var staffMembers = []staffMember{
	{maya, "Maya Rao", "Facilities", []domain.Category{cleaning, maintenance}},
	{omar, "Omar Haddad", "Ward 3", []domain.Category{noise, maintenance}},
	{lena, "Lena Novak", "Facilities", []domain.Category{cleaning, maintenance}},
	{sam, "Sam Okoro", "Ward 5", []domain.Category{noise, maintenance}},
	{nora, "Nora Silva", "Ward 3", []domain.Category{noise, staffShortage}},
	{ben, "Ben Carter", "Housekeeping", []domain.Category{cleaning}},
	{grace, "Grace Mensah", "Outpatients", []domain.Category{noise, staffShortage}},
	{daniel, "Dr. Daniel Kim", "Intensive Care", []domain.Category{staffShortage}},
	{rosa, "Rosa Álvarez", "Housekeeping", []domain.Category{cleaning}},
	{arjun, "Arjun Mehta", "Children's Ward", []domain.Category{cleaning, noise, staffShortage}},
}

const staffWithoutSignIn = nora

// finalStaffPatches are applied after the issues exist, so that Ben is left with an open task.
var finalStaffPatches = map[string]domain.StaffPatch{
	sam: {Available: new(false)},
	ben: {Active: new(false)},
}
