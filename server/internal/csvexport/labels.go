package csvexport

import "wardwell/server/internal/domain"

// labels holds the words of an export in one language, as the app shows them.
type labels struct {
	// headings is in the order of Writer.formatRow.
	headings   []string
	statuses   map[domain.Status]string
	categories map[domain.Category]string
	booleans   map[bool]string
}

var labelsByLocale = map[domain.Locale]labels{
	domain.LocaleEnglish: {
		headings: []string{
			"Number", "Status", "Category", "Area", "Floor", "Room or bed", "Description", "Assigned to", "Department",
			"Reported", "Assigned", "Work done", "Resolved", "Time zone", "Overdue", "Ever overdue", "Reason for rejection",
		},
		statuses: map[domain.Status]string{
			domain.StatusNew:        "New",
			domain.StatusAssigned:   "Assigned",
			domain.StatusInProgress: "In progress",
			domain.StatusWorkDone:   "Work done",
			domain.StatusResolved:   "Resolved",
			domain.StatusRejected:   "Rejected",
			domain.StatusCancelled:  "Cancelled",
		},
		categories: map[domain.Category]string{
			domain.CategoryCleaning:      "Cleaning",
			domain.CategoryNoise:         "Noise",
			domain.CategoryMaintenance:   "Maintenance",
			domain.CategoryStaffShortage: "Staff shortage",
		},
		booleans: map[bool]string{true: "Yes", false: "No"},
	},
	domain.LocaleSpanish: {
		headings: []string{
			"Número", "Estado", "Categoría", "Zona", "Planta", "Habitación o cama", "Descripción", "Asignado a",
			"Departamento", "Recibido", "Asignado", "Trabajo hecho", "Resuelto", "Zona horaria", "Atrasado",
			"Atrasado alguna vez", "Motivo del rechazo",
		},
		statuses: map[domain.Status]string{
			domain.StatusNew:        "Nuevo",
			domain.StatusAssigned:   "Asignado",
			domain.StatusInProgress: "En curso",
			domain.StatusWorkDone:   "Trabajo hecho",
			domain.StatusResolved:   "Resuelto",
			domain.StatusRejected:   "Rechazado",
			domain.StatusCancelled:  "Cancelado",
		},
		categories: map[domain.Category]string{
			domain.CategoryCleaning:      "Limpieza",
			domain.CategoryNoise:         "Ruido",
			domain.CategoryMaintenance:   "Mantenimiento",
			domain.CategoryStaffShortage: "Falta de personal",
		},
		booleans: map[bool]string{true: "Sí", false: "No"},
	},
	domain.LocaleHindi: {
		headings: []string{
			"नंबर", "स्थिति", "श्रेणी", "जगह", "मंज़िल", "कमरा या बेड", "विवरण", "किसे सौंपी गई", "विभाग",
			"दर्ज हुई", "सौंपी गई", "काम पूरा", "हल हो गई", "समय क्षेत्र", "देरी", "कभी देरी हुई", "नामंज़ूरी का कारण",
		},
		statuses: map[domain.Status]string{
			domain.StatusNew:        "नई",
			domain.StatusAssigned:   "सौंपी गई",
			domain.StatusInProgress: "काम जारी",
			domain.StatusWorkDone:   "काम पूरा",
			domain.StatusResolved:   "हल हो गई",
			domain.StatusRejected:   "नामंज़ूर",
			domain.StatusCancelled:  "रद्द",
		},
		categories: map[domain.Category]string{
			domain.CategoryCleaning:      "सफ़ाई",
			domain.CategoryNoise:         "शोर",
			domain.CategoryMaintenance:   "मरम्मत",
			domain.CategoryStaffShortage: "स्टाफ़ की कमी",
		},
		booleans: map[bool]string{true: "हाँ", false: "नहीं"},
	},
}
