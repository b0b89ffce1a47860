package contract

// IssueDetail is the schema of that name. It is declared here in order to embed Issue; the
// generator would copy Issue's fields, and every conversion would have to be written twice.
type IssueDetail struct {
	Issue

	CanChangeCategory bool     `json:"canChangeCategory"`
	Updates           []Update `json:"updates"`
	Media             []Media  `json:"media"`
}
