package domain

// AccountPatch holds changes to the caller's own settings. A nil field keeps its value.
type AccountPatch struct {
	NotificationsEnabled *bool
	PushID               *string
	Locale               *Locale
	Available            *bool
}
