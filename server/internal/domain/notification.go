package domain

import (
	"time"

	"github.com/google/uuid"
)

const (
	// FallbackMailDelay is how long a notification stays unacknowledged before it is e-mailed.
	FallbackMailDelay = 2 * time.Minute
	// NotificationLifetime is how long a notification is stored.
	NotificationLifetime = 30 * 24 * time.Hour
)

// NotificationKind selects a notification's text.
type NotificationKind string

// The notification kinds. "report" kinds address the reporter, and "task" kinds the assignee.
const (
	NotificationReportAssigned NotificationKind = "report_assigned"
	NotificationReportStarted  NotificationKind = "report_started"
	NotificationReportWorkDone NotificationKind = "report_work_done"
	NotificationReportSentBack NotificationKind = "report_sent_back"
	NotificationReportResolved NotificationKind = "report_resolved"
	NotificationReportRejected NotificationKind = "report_rejected"
	NotificationTaskAssigned   NotificationKind = "task_assigned"
	NotificationTaskSentBack   NotificationKind = "task_sent_back"
	NotificationIssueReported  NotificationKind = "issue_reported"
	NotificationIssueWorkDone  NotificationKind = "issue_work_done"
	NotificationIssueOverdue   NotificationKind = "issue_overdue"
	NotificationOverdueSummary NotificationKind = "overdue_summary"
)

// NotificationKinds lists every notification kind.
var NotificationKinds = []NotificationKind{
	NotificationReportAssigned, NotificationReportStarted, NotificationReportWorkDone,
	NotificationReportSentBack, NotificationReportResolved, NotificationReportRejected,
	NotificationTaskAssigned, NotificationTaskSentBack,
	NotificationIssueReported, NotificationIssueWorkDone, NotificationIssueOverdue, NotificationOverdueSummary,
}

// Notification is a stored message for one account. It has no field for the description, room
// label or notes, so no push or e-mail can contain them.
type Notification struct {
	ID        uuid.UUID
	Kind      NotificationKind
	CreatedAt time.Time
	// IssueCount is above 1 only for an overdue summary, whose remaining fields are zero.
	IssueCount  int
	IssueID     uuid.UUID
	IssueNumber int
	Category    Category
	AreaName    string
}

// Push is a notification with its recipient's device and language.
type Push struct {
	Notification

	PushID string
	Locale Locale
}

// NotificationRequest asks for a notification to one account, or to each admin of a hospital.
// Exactly one of AccountID and AdminHospitalID is set.
type NotificationRequest struct {
	AccountID       uuid.UUID
	AdminHospitalID uuid.UUID
	Kind            NotificationKind
	// IssueID is uuid.Nil for an overdue summary.
	IssueID    uuid.UUID
	IssueCount int
}

// notificationRule holds the kind that each party receives. An empty kind notifies nobody.
type notificationRule struct {
	reporter, assignee, admins NotificationKind
}

// notificationRules never names the party that writes the update, so the actor is not notified.
var notificationRules = map[UpdateKind]notificationRule{
	UpdateCreated:  {admins: NotificationIssueReported},
	UpdateAssigned: {reporter: NotificationReportAssigned, assignee: NotificationTaskAssigned},
	UpdateStarted:  {reporter: NotificationReportStarted},
	UpdateWorkDone: {reporter: NotificationReportWorkDone, admins: NotificationIssueWorkDone},
	UpdateSentBack: {reporter: NotificationReportSentBack, assignee: NotificationTaskSentBack},
	UpdateResolved: {reporter: NotificationReportResolved},
	UpdateRejected: {reporter: NotificationReportRejected},
}

// PlanChangeNotifications returns the notifications that change causes.
func PlanChangeNotifications(change IssueChange) []NotificationRequest {
	issue, rule := change.Issue, notificationRules[change.Update.Kind]

	var requests []NotificationRequest
	addRequest := func(request NotificationRequest) {
		request.IssueID, request.IssueCount = issue.ID, 1
		requests = append(requests, request)
	}
	if rule.reporter != "" && issue.Status != change.PreviousStatus {
		addRequest(NotificationRequest{Kind: rule.reporter, AccountID: issue.ReporterID})
	}
	// An assignee who was promoted to admin may be the actor.
	if rule.assignee != "" && issue.AssigneeIsActiveStaff {
		addRequest(NotificationRequest{Kind: rule.assignee, AccountID: *issue.AssigneeID})
	}
	if rule.admins != "" {
		addRequest(NotificationRequest{Kind: rule.admins, AdminHospitalID: issue.HospitalID})
	}
	return requests
}

// PlanOverdueNotifications returns one notification for each assignee and each hospital's admins.
// It is a summary if more than one of issues concerns them.
func PlanOverdueNotifications(issues []Issue) []NotificationRequest {
	issueIDsByRecipient := map[NotificationRequest][]uuid.UUID{}
	for _, issue := range issues {
		admins := NotificationRequest{AdminHospitalID: issue.HospitalID}
		issueIDsByRecipient[admins] = append(issueIDsByRecipient[admins], issue.ID)
		// An assignee who was promoted to admin must not be alerted twice.
		if issue.AssigneeIsActiveStaff {
			assignee := NotificationRequest{AccountID: *issue.AssigneeID}
			issueIDsByRecipient[assignee] = append(issueIDsByRecipient[assignee], issue.ID)
		}
	}

	var requests []NotificationRequest
	for request, issueIDs := range issueIDsByRecipient {
		request.Kind, request.IssueCount = NotificationOverdueSummary, len(issueIDs)
		if len(issueIDs) == 1 {
			request.Kind, request.IssueID = NotificationIssueOverdue, issueIDs[0]
		}
		requests = append(requests, request)
	}
	return requests
}
