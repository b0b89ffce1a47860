package main

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPushRecorderForwardsToTheWrappedSender(t *testing.T) {
	t.Parallel()
	var forwarded []recordedPush
	sender := new(pushRecorder).wrapSender(pushSenderFunc(func(push recordedPush) { forwarded = append(forwarded, push) }))
	expected := recordedPush{PushID: "device", Title: "New issue", Body: "#1 Noise", IssueID: uuid.New()}

	require.NoError(t, sender.Send(t.Context(), expected.PushID, expected.Title, expected.Body, expected.IssueID))

	assert.Equal(t, []recordedPush{expected}, forwarded)
}

type pushSenderFunc func(recordedPush)

func (handlePush pushSenderFunc) Send(_ context.Context, pushID, title, body string, issueID uuid.UUID) error {
	handlePush(recordedPush{PushID: pushID, Title: title, Body: body, IssueID: issueID})
	return nil
}
