package seed

import (
	"cmp"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"wardwell/server/internal/domain"
)

const (
	day              = 24 * time.Hour
	historyDayCount  = 30
	minReportsPerDay = 8
	maxReportsPerDay = 13
	guestCount       = 40
)

// scenario is one issue: who reports what, how long ago, and the actions that follow.
type scenario struct {
	problem   problem
	areaName  string
	roomLabel string
	age       time.Duration
	reporter  string
	assignee  string
	actions   []domain.Action
}

// The actions that lead to each outcome.
var (
	assigned          = []domain.Action{domain.ActionAssign}
	inProgress        = extendActions(assigned, domain.ActionStart, domain.ActionNote)
	workDone          = extendActions(inProgress, domain.ActionWorkDone)
	sentBack          = extendActions(workDone, domain.ActionSendBack)
	resolved          = extendActions(workDone, domain.ActionResolve)
	resolvedAfterRedo = extendActions(sentBack, domain.ActionWorkDone, domain.ActionResolve)
	rejected          = []domain.Action{domain.ActionReject}
	cancelled         = []domain.Action{domain.ActionCancel}
)

var guest = formatGuestEmail(0)

// currentScenarios are the open issues and the reports of the test login "patient".
var currentScenarios = []scenario{
	{leakingSink, ward5Toilets, "", 145 * time.Minute, guest, "", nil},
	{bangingDoor, icuWaiting, "", 80 * time.Minute, guest, "", nil},
	{fullBin, cafeteria, "", 45 * time.Minute, guest, "", nil},
	{unattendedDesk, outpatientsDesk, "", 20 * time.Minute, guest, "", nil},
	{missingSoap, ward3Toilets, "", 6 * time.Minute, patient, "", nil},

	{fullBin, maternityLounge, "", 5 * time.Hour, guest, ben, assigned},
	{brokenLight, radiologyWaiting, "", 28 * time.Hour, guest, lena, assigned},
	{loudTelevision, ward3DayRoom, "", 9 * time.Hour, patient, omar, assigned},
	{spilledDrink, mainEntrance, "", 55 * time.Minute, guest, maya, assigned},
	{coldRoom, ward5Bay, "Bed 4", 22 * time.Hour, guest, maya, assigned},
	{looseChair, icuWaiting, "", 7 * time.Hour, guest, lena, assigned},
	{squeakyTrolley, ward3Corridor, "", 13 * time.Hour, guest, omar, assigned},
	{brokenLock, ward3Toilets, "", 6 * time.Hour, guest, omar, assigned},

	{leakingSink, ward3Corridor, "Bed 12", 3 * time.Hour, patient, maya, inProgress},
	{stuckBlind, childrensWard, "Bed 7", 31 * time.Hour, guest, omar, inProgress},
	{stainedCurtain, ward5Bay, "Bed 2", 4 * time.Hour, guest, lena, inProgress},
	{missingPorter, radiologyWaiting, "", 70 * time.Minute, guest, grace, inProgress},
	{brokenLock, ward5Toilets, "", 11 * time.Hour, guest, lena, sentBack},
	{dirtyToilet, ward3Toilets, "", 8 * time.Hour, guest, rosa, sentBack},

	{leakingSink, ward3Toilets, "", 210 * time.Minute, guest, maya, workDone},
	{brokenLight, ward3DayRoom, "", 10 * time.Hour, patient, maya, workDone},
	{fullBin, mainEntrance, "", 160 * time.Minute, guest, rosa, workDone},
	{loudVisitors, childrensWard, "Bed 3", 330 * time.Minute, guest, arjun, workDone},

	{spilledDrink, mainEntrance, "", 3 * day, patient, lena, resolved},
	{coldRoom, ward3Corridor, "Bed 12", 4 * day, patient, maya, resolvedAfterRedo},
	{unclearedTrays, cafeteria, "", 5 * day, patient, "", rejected},
	{bangingDoor, ward3Corridor, "Bed 12", 6 * day, patient, "", cancelled},
}

// listScenarios returns currentScenarios and a month of finished issues, oldest first.
func listScenarios(random *rand.Rand) []scenario {
	scenarios := slices.Clone(currentScenarios)
	for dayIndex := range historyDayCount {
		for range minReportsPerDay + random.IntN(maxReportsPerDay-minReportsPerDay+1) {
			age := time.Duration(dayIndex)*day + pickDuration(random, 14*time.Hour, 38*time.Hour)
			scenarios = append(scenarios, generateFinishedScenario(random, age))
		}
	}
	slices.SortFunc(scenarios, func(first, second scenario) int { return cmp.Compare(second.age, first.age) })
	return scenarios
}

func generateFinishedScenario(random *rand.Rand, age time.Duration) scenario {
	reported := pickItem(random, problems)
	candidates := slices.DeleteFunc(slices.Clone(staffMembers), func(member staffMember) bool {
		return member.email == staffWithoutSignIn || !slices.Contains(member.skills, reported.category)
	})
	generated := scenario{
		problem:  reported,
		areaName: pickItem(random, reported.areaNames),
		age:      age,
		reporter: formatGuestEmail(random.IntN(guestCount)),
		assignee: pickItem(random, candidates).email,
		actions:  resolved,
	}
	if slices.Contains(bedAreas, generated.areaName) {
		generated.roomLabel = fmt.Sprintf("Bed %d", 1+random.IntN(18))
	}
	if random.IntN(7) == 0 {
		generated.actions = pickItem(random, [][]domain.Action{resolvedAfterRedo, rejected, cancelled})
	}
	return generated
}

func extendActions(prefix []domain.Action, actions ...domain.Action) []domain.Action {
	return slices.Concat(prefix, actions)
}

func formatGuestEmail(index int) string {
	return fmt.Sprintf("guest%d@riverside.example", index)
}

func pickItem[T any](random *rand.Rand, items []T) T {
	return items[random.IntN(len(items))]
}

func pickDuration(random *rand.Rand, minimum, maximum time.Duration) time.Duration {
	return minimum + time.Duration(random.Int64N(int64(maximum-minimum)))
}
