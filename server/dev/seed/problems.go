package seed

import "wardwell/server/internal/domain"

// problem is the text of a report and of the staff's notes about it.
type problem struct {
	category    domain.Category
	description string
	// progressNote and illustration are optional.
	progressNote string
	illustration string
	workDoneNote string
	// areaNames lists where the problem is plausible.
	areaNames []string
}

var problems = []problem{
	leakingSink, brokenLight, coldRoom, brokenLock, stuckBlind, looseChair,
	fullBin, spilledDrink, dirtyToilet, missingSoap, unclearedTrays, stainedCurtain, emptyDispenser, muddyFloor,
	bangingDoor, loudTelevision, loudVisitors, squeakyTrolley,
	unattendedDesk, missingPorter,
}

var (
	leakingSink = problem{
		category:     maintenance,
		description:  "The sink is leaking and the floor is wet.",
		progressNote: "The seal under the basin has worn. Fetching a new one.",
		workDoneNote: "Tightened the pipe and dried the floor.",
		areaNames:    toiletAreas,
		illustration: "sink.svg",
	}
	brokenLight = problem{
		category:     maintenance,
		description:  "The ceiling light flickers and keeps going out.",
		progressNote: "The fitting is sound. A new tube is on its way from stores.",
		workDoneNote: "Replaced the tube and tested the light.",
		areaNames:    waitingAreas,
		illustration: "light.svg",
	}
	coldRoom = problem{
		category:     maintenance,
		description:  "The room is very cold and the radiator does not warm up.",
		progressNote: "There is air in the radiator. Bleeding it now.",
		workDoneNote: "The radiator is warm again.",
		areaNames:    bedAreas,
	}
	brokenLock = problem{
		category:     maintenance,
		description:  "The lock on the second cubicle does not close.",
		workDoneNote: "Fitted a new bolt.",
		areaNames:    toiletAreas,
	}
	stuckBlind = problem{
		category:     maintenance,
		description:  "The window blind is stuck and the sun shines on the bed all afternoon.",
		progressNote: "The cord has snapped. I have ordered a new one.",
		workDoneNote: "Fitted a new cord. The blind closes fully.",
		areaNames:    bedAreas,
	}
	looseChair = problem{
		category:     maintenance,
		description:  "One of the chairs has a loose leg.",
		workDoneNote: "Swapped the chair and checked the others.",
		areaNames:    waitingAreas,
	}
	fullBin = problem{
		category:     cleaning,
		description:  "The bins have not been emptied.",
		workDoneNote: "Emptied the bins and fitted new bags.",
		areaNames:    []string{mainEntrance, cafeteria, maternityLounge, ward3Toilets},
		illustration: "bin.svg",
	}
	spilledDrink = problem{
		category:     cleaning,
		description:  "There is a spill near the lifts.",
		progressNote: "Put out a warning sign. Fetching a mop.",
		workDoneNote: "Mopped the floor. The sign stays until it is dry.",
		areaNames:    []string{mainEntrance},
		illustration: "spill.svg",
	}
	dirtyToilet = problem{
		category:     cleaning,
		description:  "The toilet needs cleaning.",
		progressNote: "Closed for ten minutes while I clean.",
		workDoneNote: "Cleaned and disinfected every cubicle.",
		areaNames:    toiletAreas,
	}
	missingSoap = problem{
		category:     cleaning,
		description:  "There is no soap and there are no paper towels.",
		workDoneNote: "Refilled the soap and the towels.",
		areaNames:    []string{ward3Toilets},
	}
	unclearedTrays = problem{
		category:     cleaning,
		description:  "Lunch trays are still on the tables and it is starting to smell.",
		workDoneNote: "Cleared the trays and wiped the tables.",
		areaNames:    []string{cafeteria, ward3DayRoom},
	}
	stainedCurtain = problem{
		category:     cleaning,
		description:  "The curtain around the bed is stained.",
		progressNote: "Asked the laundry for a clean one.",
		workDoneNote: "Hung a clean curtain.",
		areaNames:    bedAreas,
	}
	emptyDispenser = problem{
		category:     cleaning,
		description:  "The hand gel dispenser by the door is empty.",
		workDoneNote: "Refilled the dispenser.",
		areaNames:    []string{mainEntrance, outpatientsDesk, icuWaiting},
	}
	muddyFloor = problem{
		category:     cleaning,
		description:  "The floor by the doors is muddy and slippery after the rain.",
		workDoneNote: "Mopped and laid an extra mat.",
		areaNames:    []string{mainEntrance},
	}
	bangingDoor = problem{
		category:     noise,
		description:  "A door keeps banging.",
		progressNote: "The door closer needs adjusting.",
		workDoneNote: "Adjusted the closer. The door now shuts softly.",
		areaNames:    []string{icuWaiting, ward3Corridor, ward5Bay},
	}
	loudTelevision = problem{
		category:     noise,
		description:  "The television is very loud at night.",
		workDoneNote: "Limited the volume and set it to switch off at 10 pm.",
		areaNames:    []string{ward3DayRoom, maternityLounge},
	}
	loudVisitors = problem{
		category:     noise,
		description:  "Visitors are talking loudly on the phone and nobody can rest.",
		workDoneNote: "Spoke to the visitors and showed them the family room.",
		areaNames:    bedAreas,
	}
	squeakyTrolley = problem{
		category:     noise,
		description:  "A trolley squeaks every time it goes past.",
		workDoneNote: "Oiled the wheels.",
		areaNames:    bedAreas,
	}
	unattendedDesk = problem{
		category:     staffShortage,
		description:  "Nobody is at the desk.",
		progressNote: "Finding someone to cover the break.",
		workDoneNote: "The desk is covered for the rest of the shift.",
		areaNames:    []string{outpatientsDesk, radiologyWaiting},
	}
	missingPorter = problem{
		category:     staffShortage,
		description:  "We have been waiting a long time for a porter with a wheelchair.",
		progressNote: "Called the porters' office.",
		workDoneNote: "A porter has arrived. Sorry for the wait.",
		areaNames:    []string{mainEntrance, radiologyWaiting, ward5Bay},
	}
)
